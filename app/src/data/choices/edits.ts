import { nanoid } from '@reduxjs/toolkit';

import {
  type Choice,
  type ChoiceEdit,
  type CollegeFacts,
  type Course,
  MAX_CHOICES,
  MAX_CHOICE_BATCH,
  MAX_KEY_LENGTH,
  type NamedSeat,
  type Seat,
  formatNumber,
} from '@mcg/core';

import { courseLabel } from '~/data/directory/labels';

/** What one tap does to the list, and how to take it back. */
export interface Change {
  edits: ChoiceEdit[];
  /** Left out for a move, which the student takes back by moving again. */
  undo?: { message: string; edits: ChoiceEdit[] };
}

const seatOf = ({ collegeId, courseCode, quota }: Seat): Seat => ({ collegeId, courseCode, quota });

export const namedSeat = (
  seat: Seat & { college: Pick<CollegeFacts, 'name'>; course: Pick<Course, 'name' | 'degree'> }
): NamedSeat => ({
  ...seatOf(seat),
  collegeName: seat.college.name.slice(0, MAX_KEY_LENGTH),
  courseName: courseLabel(seat.course).slice(0, MAX_KEY_LENGTH),
});

export const tooMany = (what: string): Error =>
  new Error(`${what}, and a list holds up to ${formatNumber(MAX_CHOICES)}. Nothing was added.`);

/** `seats` are not in the list yet. They go to its end, all of them or none. */
export function adding(choices: readonly Choice[], seats: readonly NamedSeat[]): Change {
  const total = choices.length + seats.length;
  if (seats.length > 0 && total > MAX_CHOICES) {
    throw tooMany(`That would make ${formatNumber(total)} choices`);
  }
  const batches = [];
  for (let start = 0; start < seats.length; start += MAX_CHOICE_BATCH) {
    batches.push({ id: nanoid(), seats: seats.slice(start, start + MAX_CHOICE_BATCH) });
  }
  const first = seats.length > 1 ? `${formatNumber(choices.length + 1)} to ` : '';
  return {
    edits: batches.map(({ id, seats }) => ({ type: 'add', id, seats })),
    undo: {
      message:
        seats.length > 0
          ? `Added as no. ${first}${formatNumber(total)}`
          : 'Already in your choices',
      edits: batches.map(({ id, seats }) => ({
        type: 'remove',
        id: nanoid(),
        seats: seats.map(seatOf),
        addedBy: [id],
      })),
    },
  };
}

export const moving = (choice: Choice, index: number): Change => ({
  edits: [{ type: 'move', id: nanoid(), seat: seatOf(choice), index }],
});

export const removing = (choice: Choice, index: number): Change => ({
  edits: [{ type: 'remove', id: nanoid(), seats: [seatOf(choice)], addedBy: choice.addedBy }],
  undo: {
    message: `Removed no. ${formatNumber(index + 1)}`,
    edits: [{ type: 'add', id: nanoid(), seats: [choice], index }],
  },
});
