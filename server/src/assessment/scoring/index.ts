import { CAREER_NOTE, type Findings, NO_FINDINGS, SUBJECTS, specialtyOf } from '@mcg/core';

import type { QuestionSet, Specialty } from '../content/questionSet';
import { describeAim, findGoal } from './aim';
import { describeCareer } from './careers';
import { type Fit, computeScores } from './formula';
import { findCaveats, findFailure } from './guards';
import { listPreferences, listReasons } from './reasons';
import { tallyAnswers } from './tally';

export { withGuides } from './careers';

const CLOSE_CALL_POINTS = 7;
const ADVICE = [
  'Talk to residents in these departments and spend a day in each before you fill in your choices.',
  'This reflects the interests you reported. It has not been validated against real careers and does not measure ability or your chance of a seat.',
];

const nameList = new Intl.ListFormat('en-GB');

function describeCloseCall(best: Fit, leaders: Fit[]): string | null {
  const close = leaders
    .filter(({ shownScore }) => best.shownScore - shownScore <= CLOSE_CALL_POINTS)
    .map(({ specialty }) => specialty.name);
  return close.length > 1
    ? `${nameList.format(close)} scored close together. Explore them equally.`
    : null;
}

function allCourseNames(specialty: Specialty): string[] {
  const known = specialtyOf(specialty);
  const subjects = SUBJECTS.filter((subject) => subject.specialty === known);
  return [...new Set([...subjects.map(({ name }) => name), ...specialty.courseNames])];
}

/** `answers` maps question ids to option keys. Scoring failed when `failureReason` is not null. */
export function scoreAssessment(set: QuestionSet, answers: ReadonlyMap<string, string>): Findings {
  const tally = tallyAnswers(set, answers);
  const scores = computeScores(set, tally);
  const failureReason = findFailure(tally, scores);
  if (failureReason !== null) return { ...NO_FINDINGS, failureReason };

  const { ranking, dimensionMeans } = scores;
  const [best, ...others] = ranking;
  if (!best) throw new Error('The question set has no specialties');

  const leaders = ranking.slice(0, 3);
  const goal = findGoal(set.goals, tally);
  const caveats = findCaveats(tally, scores);
  const explanation = {
    goal: goal?.id ?? null,
    closeCall: describeCloseCall(best, leaders),
    preferences: listPreferences(set, tally, dimensionMeans),
    reasons: ranking.map((fit) => listReasons(set, tally, dimensionMeans, fit)),
    advice: ADVICE,
  };
  const topThree = leaders.map(({ specialty }, index) => {
    const sentences = explanation.reasons[index]?.join(' ') ?? '';
    const reason = sentences.charAt(0).toLowerCase() + sentences.slice(1);
    const { name } = specialty;
    const courseNames = allCourseNames(specialty);
    return { specialty: name, line: `${name}: ${reason}`, reason, courseNames };
  });
  const careers = leaders.flatMap(({ specialty }) => describeCareer(specialty, explanation.goal));

  return {
    aim: describeAim(goal, tally, [best.specialty, ...others.map(({ specialty }) => specialty)]),
    specialtyRanks: ranking.map(({ specialty, shownScore }, index) => ({
      specialty: specialty.name,
      score: shownScore,
      rank: index + 1,
    })),
    suggestions: [
      ...caveats,
      ...(explanation.closeCall === null ? [] : [explanation.closeCall]),
      ...topThree.map(({ line }) => line),
      ...(careers.length > 0 ? [...careers, CAREER_NOTE] : []),
      ...ADVICE,
    ],
    caveats,
    topThree,
    explanation,
    failureReason: null,
  };
}
