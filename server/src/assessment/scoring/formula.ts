import type { QuestionSet, Specialty } from '../content/questionSet';
import { correlation, mean, standardiseColumns } from './statistics';
import type { Tally } from './tally';

const PROFILE_WEIGHT = 0.6;
const SITUATION_WEIGHT = 0.4;
const MIDPOINT = 3;
const MILLION = 1e6;

export interface Fit {
  specialty: Specialty;
  /** The specialty's ratings, standardised over all specialties. */
  z: number[];
  /** How well the student's dimension means follow `z`, from -1 to 1. */
  r: number;
  /** How far the specialty's situations were rated above the student's average, from -1 to 1. */
  c: number;
  /** The score in whole millionths, so that rounding noise cannot decide a rank. */
  millionths: number;
  shownScore: number;
}

export interface Scores {
  /** One for each dimension, in the set's order. */
  dimensionMeans: number[];
  /** Best first. Equal scores keep the key's order. */
  ranking: Fit[];
}

function meansByDimension({ dimensions }: QuestionSet, { statements }: Tally): number[] {
  const means = dimensions.map(({ id }) => {
    const values = statements.get(id);
    return values ? mean(values) : null;
  });
  const known = means.filter((value) => value !== null);
  const filler = known.length > 0 ? mean(known) : MIDPOINT;
  return means.map((value) => value ?? filler);
}

const standardisedKeys = new WeakMap<QuestionSet, number[][]>();

/** The same for every student, so it is computed once for each set. */
function standardisedKey(set: QuestionSet): number[][] {
  const rows =
    standardisedKeys.get(set) ?? standardiseColumns(set.specialties.map(({ ratings }) => ratings));
  standardisedKeys.set(set, rows);
  return rows;
}

/** Score = 50 + 50 × (0.6 r + 0.4 c), with none of the guards. */
export function computeScores(set: QuestionSet, tally: Tally): Scores {
  const dimensionMeans = meansByDimension(set, tally);
  const zRows = standardisedKey(set);
  const situationMean = mean([...tally.situations.values()].flat());

  const fits = set.specialties.map((specialty, index): Fit => {
    const z = zRows[index] ?? [];
    const r = correlation(dimensionMeans, z);
    const own = tally.situations.get(specialty.name);
    const c = own ? Math.max(-1, Math.min(1, (mean(own) - situationMean) / 2)) : 0;
    const score = 50 + 50 * (PROFILE_WEIGHT * r + SITUATION_WEIGHT * c);
    const millionths = Math.round(score * MILLION);
    return { specialty, z, r, c, millionths, shownScore: Math.round(millionths / MILLION) };
  });
  return { dimensionMeans, ranking: fits.sort((a, b) => b.millionths - a.millionths) };
}
