import { type PartProgress, progressOf } from '~/data/assessment/progress';
import type { Sitting } from '~/data/assessment/sitting';

import { type Pick, type Scene, lastPicks, roundOf } from './diary';
import type { Handset } from './handset';
import { sleep } from './world';

const TYPING_MS = 2000;
const ignore = () => undefined;

function pick({ chance, diary }: Scene, handset: Handset, sitting: Sitting, open: PartProgress) {
  const question = chance.oneOf(open.part.questions);
  for (let taps = chance.oneOf([1, 1, 1, 2, 3]); taps > 0; taps -= 1) {
    const before = sitting.read().writing.length;
    const done = sitting.pick(open.part.id, question.id, chance.oneOf(question.options).key);
    const answer = sitting.read().writing[before];
    if (!answer) return;
    const entry: Pick = { ...answer, handset, outcome: 'unsure' };
    diary.picks.push(entry);
    void done.then(() => {
      entry.outcome = sitting.read().unwritten.includes(answer) ? 'failed' : 'saved';
    });
  }
}

/** On a student's only phone, what was called saved is on the screen at every moment. */
function checkScreen({ diary, handsets }: Scene, parts: PartProgress[]) {
  for (const { attempt, part, picks } of parts) {
    if (!attempt) continue;
    for (const { id } of handsets.length === 1 ? part.questions : []) {
      const expected = lastPicks(diary.picks.filter(({ questionId }) => questionId === id));
      if (!expected.includes(picks.get(id))) diary.complaints.push(`${id} showed another option`);
    }
  }
}

function takeStep(scene: Scene, handset: Handset, sitting: Sitting) {
  const { chance, diary } = scene;
  const parts = progressOf(sitting.read());
  if (!parts || chance.happens(0.1)) return void sitting.refresh().catch(ignore);
  checkScreen(scene, parts);

  const ready = parts.find(({ phase }) => phase === 'ready');
  const open = parts.find(({ phase }) => phase === 'open');
  if (ready) handset.tapStart(ready.part.id);
  if (!open?.attempt) return;
  if (chance.happens(0.05)) {
    // Puts the phone's clock a moment before the end.
    const left = Date.parse(open.attempt.endsAt) - handset.app().clock.now();
    handset.moveClock(left - chance.between(1, 3));
  }
  pick(scene, handset, sitting, open);
  if (chance.happens(0.06)) {
    diary.submitted.add(roundOf(open.attempt));
    sitting.submit(open.part.id).catch(ignore);
  }
}

async function sufferMishap({ world, chance, account }: Scene, handset: Handset) {
  const tokens = world.server.db.deleteFrom('tokens').where('studentId', '=', account.id);
  const killAndLaunch = async () => {
    await sleep(chance.between(0, 120));
    handset.kill();
    await sleep(chance.between(1, 8000));
    await handset.launch();
  };
  await chance.oneOf<() => unknown>([
    killAndLaunch,
    killAndLaunch,
    () => handset.loseSignal(chance.between(1000, 50_000)),
    () => handset.moveClock(chance.oneOf([-3_600_000, -20_000, -1500, 1500, 20_000, 7_200_000])),
    () => handset.doze(chance.between(1000, 20_000)).then(() => handset.student()?.sitting.wake()),
    () => (chance.happens(0.3) ? world.atOnce(() => tokens.execute()) : undefined),
    () => (chance.happens(0.3) ? handset.app().sessions.signOut() : undefined),
  ])();
}

/** Takes the assessment on one phone until the given time, waiting for the network only to sign in. */
export async function sit(scene: Scene, handset: Handset, until: number): Promise<void> {
  await handset.launch();
  while (Date.now() < until) {
    const sitting = handset.student()?.sitting;
    if (sitting) takeStep(scene, handset, sitting);
    else
      await sleep(TYPING_MS).then(() => handset.app().sessions.signIn(scene.account).catch(ignore));
    if (scene.chance.happens(0.2)) await sufferMishap(scene, handset);
    await sleep(scene.chance.between(1, 6000 * scene.handsets.length));
  }
}
