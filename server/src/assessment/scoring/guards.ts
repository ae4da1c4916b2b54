import { MIN_ANSWERED_SHARE } from '@mcg/core';

import type { Scores } from './formula';
import { isFlat } from './statistics';
import type { Tally } from './tally';

const SAME_OPTION_SHARE = 0.9;
const FULL_RESULT_SHARE = 0.8;

function sameOptionShare(points: number[]): number {
  const counts = [...new Set(points)].map((point) => points.filter((p) => p === point).length);
  return Math.max(...counts) / points.length;
}

/** Why these answers can give no result, or null when they can. */
export function findFailure(tally: Tally, { ranking }: Scores): string | null {
  const { answered, total, points } = tally;
  const needed = Math.ceil(total * MIN_ANSWERED_SHARE);
  if (answered < needed) {
    return `You answered ${answered} of ${total} questions, and a result needs at least ${needed}.`;
  }
  if (sameOptionShare(points) >= SAME_OPTION_SHARE) {
    return 'Nearly all your answers were the same option, so they do not show what you prefer.';
  }
  if (new Set(ranking.map(({ millionths }) => millionths)).size === 1) {
    return 'Your answers gave every specialty the same score, so they cannot be ranked.';
  }
  return null;
}

export function findCaveats(tally: Tally, { dimensionMeans }: Scores): string[] {
  const { answered, total, missedCheck, situations } = tally;
  const caveats: string[] = [];
  if (answered / total < FULL_RESULT_SHARE) {
    caveats.push(
      `You answered ${answered} of ${total} questions, so treat this result as a rough guide.`
    );
  }
  if (missedCheck) {
    caveats.push('A reading check was missed, so this result may not reflect your preferences.');
  }
  if (isFlat(dimensionMeans) || situations.size === 0) {
    caveats.push('This result rests mostly on one part of the assessment.');
  }
  return caveats;
}
