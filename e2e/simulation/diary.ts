import type { Answer, Attempt } from '@mcg/core';

import type { Chance } from './chance';
import type { Handset } from './handset';
import type { Account, World } from './world';

export interface Pick extends Answer {
  handset: Handset;
  /** `unsure` when the app was killed before it said either. */
  outcome: 'saved' | 'failed' | 'unsure';
}

/** What the student and the staff did and saw, which is all that the verdict may know of the app. */
export const newDiary = () => ({
  picks: [] as Pick[],
  /** The rounds in which the student asked to submit. */
  submitted: new Set<string>(),
  /** Every running attempt that a phone held, and so could show. */
  timersSeen: new Set<Attempt>(),
  reopenings: [] as { id: string; endsAt: string | undefined }[],
  clockSteps: 0,
  complaints: [] as string[],
});

/** An attempt from one opening to the next. */
export const roundOf = ({ id, timesReopened }: Attempt) => `${id} ${timesReopened}`;

export interface Scene {
  world: World;
  chance: Chance;
  account: Account;
  diary: ReturnType<typeof newDiary>;
  handsets: Handset[];
}

/** The options that may stand for a question, given one phone's picks in the order they were made. */
export function lastPicks(picks: Pick[]): (string | undefined)[] {
  const lastSaved = picks.findLastIndex(({ outcome }) => outcome === 'saved');
  const unsure = picks.slice(lastSaved + 1).filter(({ outcome }) => outcome === 'unsure');
  return [picks[lastSaved], ...unsure].map((pick) => pick?.optionKey);
}
