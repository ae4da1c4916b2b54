import axios from 'axios';

import { PART_IDS } from '@mcg/core';

import { closeOverdue } from '../../server/src/assessment/closing';
import { scorePending } from '../../server/src/assessment/results';
import { createChance } from './chance';
import { type Handset, type Sabotage, createHandset } from './handset';
import { CALM_LATENCY_MS, type Network, createNetwork } from './network';
import { type Scene, sit } from './student';
import { judge } from './verdict';
import { PART_MS, type World, sleep } from './world';

/** Longer than the longest outage, a timeout and the slowest retry together. */
const RECOVERY_MS = 90_000;

function settleServer({ server: { db, clock, app }, atOnce }: World) {
  return atOnce(async () => {
    await closeOverdue({ db, now: clock.now });
    await scorePending({ db, now: clock.now }, app.log);
  });
}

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
    const records = handset.student()?.sitting.read();
    const waiting = records ? [...records.queued, ...records.submits, ...records.overdue] : [];
    if (waiting.length > 0) diary.complaints.push('a sender gave up');
    await signedIn(scene, handset);
  }
  const sitting = await signedIn(scene, handsets[0] as Handset);
  for (const partId of PART_IDS) {
    await sitting.start(partId);
    if (sitting.read().attempts?.some(({ state }) => state !== 'submitted')) await sleep(PART_MS);
  }
  await sleep(RECOVERY_MS);
  for (const handset of handsets) {
    await (await signedIn(scene, handset)).refresh();
    const error = Math.abs(handset.app().clock.now() - Date.now());
    if (error > 2 * CALM_LATENCY_MS) diary.complaints.push('a clock stayed wrong after contact');
  }
}

/** One student's whole assessment, with every mishap drawn from `seed`. */
export async function simulate(world: World, seed: number, sabotage: Sabotage = (same) => same) {
  const chance = createChance(seed);
  const network = createNetwork(world, chance);
  const scene: Scene = {
    world,
    chance,
    account: await world.addStudent(),
    diary: { picks: [], submitted: new Set(), attemptsSeen: new Set(), complaints: [] },
    handsets: Array.from({ length: chance.oneOf([1, 1, 2]) }, () =>
      createHandset(network, chance, sabotage)
    ),
  };

  async function story() {
    // The server scores as things happen, so that late answers have a result to overturn.
    const keepSettling = () =>
      void settleServer(world).then(() => setTimeout(keepSettling, 20_000));
    keepSettling();
    const until = Date.now() + 2.5 * PART_MS;
    await Promise.all(scene.handsets.map((handset) => sit(scene, handset, until)));
    await recover(scene, network);
    await settleServer(world);
    return world.atOnce(() => judge(scene, network));
  }

  const real = { adapter: axios.defaults.adapter, random: Math.random };
  axios.defaults.adapter = network.adapter;
  Math.random = chance.next;
  try {
    const verdict = await world.play(story());
    return { ...verdict, picks: scene.diary.picks.length, phones: scene.handsets.length };
  } finally {
    axios.defaults.adapter = real.adapter;
    Math.random = real.random;
  }
}
