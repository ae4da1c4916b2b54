import { builtInQuestionSet } from '../../../src/assessment/content';
import { allQuestions } from '../../../src/assessment/content/questionSet';

export const set = builtInQuestionSet;
export const questions = allQuestions(set);

export const ratingsOf = (specialty) => {
  const { ratings } = set.specialties.find(({ name }) => name === specialty);
  return Object.fromEntries(set.dimensions.map(({ id }, index) => [id, ratings[index]]));
};

const blank = () => null;

/**
 * Answers the built-in set by what each question measures. Statement values are given after
 * reverse-keying, `goal` returns the winner, and null or undefined leaves a question blank.
 */
export function answerSheet({
  statement = blank,
  situation = blank,
  goal = blank,
  check = (expected) => expected,
}) {
  const pick = (key) => {
    if (key.type === 'situation') return situation(key.specialty);
    if (key.type === 'attentionCheck') return check(key.expected);
    if (key.type === 'goalPair') {
      const goals = key.options.map((option) => option.goal);
      return goals.indexOf(goal(...goals)) + 1;
    }
    const value = statement(key.dimension, key.reversed);
    return value && (key.reversed ? 6 - value : value);
  };
  const answers = new Map();
  for (const { id, key } of questions) {
    const point = pick(key);
    if (point) answers.set(id, String(point));
  }
  return answers;
}

/** Matches the General Surgery row, and likes its situations alone. */
export const surgeon = {
  statement: (dimension) => ratingsOf('General Surgery')[dimension],
  situation: (specialty) => (specialty === 'General Surgery' ? 5 : 3),
  goal: (first, second) => [first, second].sort()[0],
};
