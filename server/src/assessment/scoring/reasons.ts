import type { Preference } from '@mcg/core';

import type { QuestionSet } from '../content/questionSet';
import type { Fit } from './formula';
import { EPSILON, deviations, products } from './statistics';
import type { Tally } from './tally';

const MAX_PREFERENCES = 2;
const LIKED_SITUATIONS = 0.25;

type Dimension = QuestionSet['dimensions'][number];

/** The end of a dimension at which both the student and the specialty clearly stand. */
function sharedEnd({ high, low }: Dimension, mean = NaN, rating = NaN): string | null {
  if (mean >= 3.5 && rating >= 4) return high;
  if (mean <= 2.5 && rating <= 2) return low;
  return null;
}

/** What draws the student to a specialty, one sentence for each reason. */
export function listReasons(set: QuestionSet, tally: Tally, means: number[], fit: Fit): string[] {
  const contributions = products(deviations(means), deviations(fit.z));
  const preferences = set.dimensions
    .map((dimension, index) => ({
      wording: tally.statements.has(dimension.id)
        ? sharedEnd(dimension, means[index], fit.specialty.ratings[index])
        : null,
      // In whole steps, so that rounding noise neither makes a reason nor breaks a tie.
      weight: Math.round((contributions[index] ?? 0) / EPSILON),
    }))
    .filter(({ wording, weight }) => wording !== null && weight > 0)
    .sort((a, b) => b.weight - a.weight)
    .slice(0, MAX_PREFERENCES)
    .map(({ wording }) => `You prefer ${wording}.`);

  return [
    ...(preferences.length > 0 ? preferences : ['No single preference stood out.']),
    ...(fit.c >= LIKED_SITUATIONS ? ['You rated its work situations above your average.'] : []),
  ];
}

export const listPreferences = (set: QuestionSet, tally: Tally, means: number[]): Preference[] =>
  set.dimensions.map(({ id, label = id }, index) => ({
    label,
    mean: tally.statements.has(id) ? Math.round((means[index] ?? NaN) * 10) / 10 : null,
  }));
