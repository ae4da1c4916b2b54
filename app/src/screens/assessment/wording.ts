import { type PartId, formatCount } from '@mcg/core';

import type { PartProgress } from '~/data/assessment/progress';
import type { QueuedAnswer } from '~/data/assessment/queueTables';
import { countQuestions } from '~/data/assessment/records';

export const PART_NAMES: Record<PartId, string> = { P1: 'Part 1', P2: 'Part 2' };

/** `19:05`. Minutes run past 59, since a part has no need of hours. */
export const formatSeconds = (seconds: number): string =>
  [Math.floor(seconds / 60), seconds % 60].map((n) => String(n).padStart(2, '0')).join(':');

export const formatDuration = (seconds: number): string =>
  seconds % 60 === 0 ? formatCount(seconds / 60, 'minute') : formatCount(seconds, 'second');

export const describeProgress = ({ picks, part }: PartProgress): string =>
  `${picks.size}/${part.questions.length} answered`;

/** What is not yet sent or confirmed for a part, or null if nothing is. */
export function describeWaiting({ phase, unsent }: PartProgress): string | null {
  const waiting = [
    ...(unsent > 0 ? [formatCount(unsent, 'answer')] : []),
    ...(phase === 'submitting' ? ['your submission'] : []),
  ];
  if (waiting.length > 0) {
    return `Saved on device and waiting to be sent: ${waiting.join(' and ')}.`;
  }
  return phase === 'timeUp' ? 'Waiting for the server to confirm that the time is up.' : null;
}

const REASONS: Partial<Record<string, string>> = {
  answer_too_late: 'The part had already closed.',
  not_found: 'Your institute has reset your assessment.',
};

export function describeRefused(refused: QueuedAnswer[]): string {
  const reasons = new Set(refused.flatMap(({ refusal }) => REASONS[refusal ?? ''] ?? []));
  const count = formatCount(countQuestions(refused), 'answer');
  return [`${count} did not count.`, ...reasons].join(' ');
}
