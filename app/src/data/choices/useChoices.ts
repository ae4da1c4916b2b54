import { weakMapMemoize } from '@reduxjs/toolkit';
import { useEffect, useSyncExternalStore } from 'react';

import {
  type Choice,
  MAX_CHOICES,
  type NamedSeat,
  type Seat,
  formatNumber,
  seatKey,
} from '@mcg/core';

import { useEntitled, useStudent } from '~/data/account/useStudent';
import type { CachedDirectory } from '~/data/directory/directory';
import { useDirectory } from '~/data/directory/useDirectory';
import { onWakeUp } from '~/platform/wakeUps';

import type { ChoicesState } from './choiceStore';
import { adding, moving, removing, tooMany } from './edits';

type Merges = CachedDirectory['mergedColleges'] | undefined;

/** A choice is stored under the id that it was added with, so it also follows a merge's undoing. */
export const presentSeat = (seat: Seat, merges: Merges): Seat => ({
  collegeId: merges?.[seat.collegeId] ?? seat.collegeId,
  courseCode: seat.courseCode,
  quota: seat.quota,
});

/** Where each seat first stands. Made once for a list, however many rows ask. */
export const indexesOf = weakMapMemoize((choices: readonly Choice[], merges: Merges) => {
  const entries = choices.map((choice, index) => [seatKey(presentSeat(choice, merges)), index]);
  return new Map(entries.reverse() as [string, number][]);
});

/** Draws again only when what `select` gives has changed. */
export function useChoices<T>(select: (state: ChoicesState) => T): T {
  const { choices } = useStudent();
  return useSyncExternalStore(choices.subscribe, () => select(choices.read()));
}

/** The seat's number in the list, if it is there. */
export function useChoiceNumber(seat: Seat): number | undefined {
  const merges = useDirectory().data?.mergedColleges;
  const index = useChoices(({ choices }) => indexesOf(choices, merges).get(seatKey(seat)));
  return index === undefined ? undefined : index + 1;
}

export function useChoiceEdits() {
  const { edit } = useStudent().choices;
  const merges = useDirectory().data?.mergedColleges;
  const editAt = (seat: Seat, plan: typeof removing) =>
    void edit((choices) => {
      // The seat as it is stored comes first, since a merge can make two choices the same seat.
      const key = seatKey(seat);
      const index =
        indexesOf(choices, undefined).get(key) ?? indexesOf(choices, merges).get(key) ?? -1;
      return choices[index] && plan(choices[index], index);
    });
  const addUnlisted = (choices: readonly Choice[], seats: readonly NamedSeat[]) => {
    const listed = indexesOf(choices, merges);
    return adding(
      choices,
      seats.filter((seat) => !listed.has(seatKey(seat)))
    );
  };
  return {
    add: (seat: NamedSeat) => void edit((choices) => addUnlisted(choices, [seat])),
    /** Too many are refused by their `count`, before they are read. */
    addMany: (count: number, read: () => Promise<NamedSeat[]>) =>
      void edit(async (choices) => {
        if (count > MAX_CHOICES) throw tooMany(`These are ${formatNumber(count)} rows`);
        return addUnlisted(choices, await read());
      }),
    remove: (seat: Seat) => editAt(seat, removing),
    move: (seat: Seat, index: number) => editAt(seat, (choice) => moving(choice, index)),
  };
}

/** Keeps the list in step with the server. Mounted once, for the signed-in student. */
export function useChoiceUpkeep(): void {
  const { choices } = useStudent();
  const entitled = useEntitled('rankScope');
  useEffect(() => (entitled ? choices.run() : undefined), [choices, entitled]);
  useEffect(() => onWakeUp(choices.refresh), [choices]);
}
