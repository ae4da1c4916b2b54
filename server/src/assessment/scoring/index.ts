import { type Findings, NO_FINDINGS } from '@mcg/core';

import type { QuestionSet } from '../content/questionSet';
import { describeAim } from './aim';
import { type Fit, computeScores } from './formula';
import { findCaveats, findFailure } from './guards';
import { describeReason } from './reasons';
import { tallyAnswers } from './tally';

const CLOSE_CALL_POINTS = 7;
const NEXT_STEP =
  'Talk to residents in these departments and spend a day in each before you fill in your choices.';
const DISCLAIMER =
  'This reflects the interests you reported. It has not been validated against real careers and does not measure ability or your chance of a seat.';

const nameList = new Intl.ListFormat('en-GB');

function closeCallNotes(best: Fit, leaders: Fit[]): string[] {
  const close = leaders
    .filter(({ shownScore }) => best.shownScore - shownScore <= CLOSE_CALL_POINTS)
    .map(({ specialty }) => specialty.name);
  return close.length > 1
    ? [`${nameList.format(close)} scored close together. Explore them equally.`]
    : [];
}

/** `answers` maps question ids to option keys. Scoring failed when `failureReason` is not null. */
export function scoreAssessment(set: QuestionSet, answers: ReadonlyMap<string, string>): Findings {
  const tally = tallyAnswers(set, answers);
  const scores = computeScores(set, tally);
  const failureReason = findFailure(tally, scores);
  if (failureReason !== null) return { ...NO_FINDINGS, failureReason };

  const leaders = scores.ranking.slice(0, 3);
  const [best] = leaders;
  if (!best) throw new Error('The question set has no specialties');

  const caveats = findCaveats(tally, scores);
  const topThree = leaders.map((fit) => {
    const { name, courseNames } = fit.specialty;
    const reason = describeReason(set, tally, scores.dimensionMeans, fit);
    return { specialty: name, line: `${name}: ${reason}`, reason, courseNames };
  });
  return {
    aim: describeAim(set.goals, tally.duels, best.specialty.name),
    specialtyRanks: scores.ranking.map(({ specialty, shownScore }, index) => ({
      specialty: specialty.name,
      score: shownScore,
      rank: index + 1,
    })),
    suggestions: [
      ...caveats,
      ...closeCallNotes(best, leaders),
      ...topThree.map(({ line }) => line),
      NEXT_STEP,
      DISCLAIMER,
    ],
    caveats,
    topThree,
    failureReason: null,
  };
}
