import axios from 'axios';

import { PART_IDS } from '@mcg/core';

import { attemptOf, runningAttempts } from '~/data/assessment/records';

import { createChance } from './chance';
import { type Scene, newDiary, roundOf } from './diary';
import { type Handset, type Sabotage, createHandset } from './handset';
import { runInstitute } from './institute';
import { CALM_LATENCY_MS, LONGEST_OUTAGE_MS, type Network, createNetwork } from './network';
import { sit } from './student';
import { judge } from './verdict';
import { PART_MS, type World, sleep } from './world';

/** Longer than the longest outage, a timeout and the slowest retry together. */
const RECOVERY_MS = LONGEST_OUTAGE_MS + 40_000;

async function signedIn({ account }: Scene, handset: Handset) {
  // A revoked token shows itself at the next call.
  await handset
    .student()
    ?.api.refresh()
    .catch(() => undefined);
  if (!handset.student()) await handset.app().sessions.signIn(account);
  return (handset.student() as NonNullable<ReturnType<Handset['student']>>).sitting;
}

/** The network recovers. Nobody wakes the senders, so their own retries must empty the queues. */
async function recover(scene: Scene, network: Network) {
  const { handsets, diary } = scene;
  network.roughness = 0;
  await sleep(RECOVERY_MS);
  for (const handset of handsets) {
    const sitting = handset.student()?.sitting;
    // A part that has only just ended has its call still under way.
    const isLongOver = ({ endsAt }) => Date.parse(endsAt) < Date.now() - 2000;
    const longOver = () => (sitting ? runningAttempts(sitting.read()).filter(isLongOver) : []);
    // A phone that restarted while the server's clock was behind cannot know that its part is over.
    // An assessment screen learns that at its periodic check, and no screen is open here.
    if (longOver().length > 0 && handset.app().clock.now() < Date.now() - 2000) {
      sitting?.checkForChanges();
      await sleep(1000);
    }
    const { queued = [], submits = [] } = sitting?.read() ?? {};
    const waiting = [...queued, ...submits, ...longOver()];
    if (waiting.length > 0) diary.complaints.push('a sender gave up');
    await signedIn(scene, handset);
  }
  const sitting = await signedIn(scene, handsets[0] as Handset);
  for (const partId of PART_IDS) {
    await sitting.refresh();
    await sitting.start(partId);
    const attempt = attemptOf(sitting.read(), partId);
    if (attempt?.state !== 'in_progress') continue;
    // A part that began while the server's clock was ahead ends that much later.
    if (Date.parse(attempt.endsAt) > Date.now() + PART_MS) {
      diary.submitted.add(roundOf(attempt));
      await sitting.submit(partId);
    }
    await sleep(PART_MS);
  }
  await sleep(PART_MS / 2);
  for (const handset of handsets) {
    await (await signedIn(scene, handset)).refresh();
    const error = Math.abs(handset.app().clock.now() - Date.now());
    if (error > 2 * CALM_LATENCY_MS) diary.complaints.push('a clock stayed wrong after contact');
  }
}

/** One student's whole assessment, with every mishap drawn from `seed`. */
export async function simulate(world: World, seed: number, sabotage: Sabotage = (same) => same) {
  const chance = createChance(seed);
  const phones = chance.oneOf([1, 1, 2]);
  const network = createNetwork(world, chance, phones > 1);
  const diary = newDiary();
  const noteTimers = (records) =>
    runningAttempts(records).forEach((one) => diary.timersSeen.add(one));
  const scene: Scene = {
    world,
    chance,
    account: await world.addStudent(),
    diary,
    handsets: Array.from({ length: phones }, () =>
      createHandset(network, chance, sabotage, noteTimers)
    ),
  };

  async function story() {
    // The server scores as things happen, so that late answers have a result to overturn.
    const keepScoring = () =>
      void world.closeAndScore().then(() => setTimeout(keepScoring, 30_000));
    keepScoring();
    const until = Date.now() + 2.5 * PART_MS;
    await Promise.all([
      runInstitute(scene, until),
      ...scene.handsets.map((handset) => sit(scene, handset, until)),
    ]);
    await recover(scene, network);
    await world.closeAndScore();
    return world.atOnce(() => judge(scene, network));
  }

  const real = { adapter: axios.defaults.adapter, random: Math.random };
  axios.defaults.adapter = network.adapter;
  Math.random = chance.next;
  try {
    const verdict = await world.play(story());
    const { complaints, ...outcomes } = verdict;
    const counts = {
      ...outcomes,
      picks: diary.picks.length,
      withTwoPhones: phones - 1,
      lostStarts: network.lostStarts,
      reopenings: diary.reopenings.length,
      clockSteps: diary.clockSteps,
    };
    return { complaints, counts };
  } finally {
    axios.defaults.adapter = real.adapter;
    Math.random = real.random;
  }
}
