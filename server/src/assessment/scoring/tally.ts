import { optionKeyAt, optionTexts } from '../content/options';
import { type QuestionSet, SCALE_POINTS, allQuestions } from '../content/questionSet';

/** The answer to a goal pair, as goal ids. */
interface GoalChoice {
  chosen: string;
  passedOver: string;
}

/** A student's answers, sorted by what they measure. */
export interface Tally {
  /** Of all questions, attention checks included, as the student saw them counted. */
  total: number;
  answered: number;
  /** Every five-point answer as it was picked, before reverse-keying. */
  points: number[];
  /** By dimension id, after reverse-keying. */
  statements: Map<string, number[]>;
  /** By specialty name. */
  situations: Map<string, number[]>;
  goalPairs: number;
  goalChoices: GoalChoice[];
  missedCheck: boolean;
}

function append(groups: Map<string, number[]>, name: string, value: number) {
  const group = groups.get(name);
  if (group) group.push(value);
  else groups.set(name, [value]);
}

/** An answer that names no question or option of the set counts as blank. */
export function tallyAnswers(set: QuestionSet, answers: ReadonlyMap<string, string>): Tally {
  const questions = allQuestions(set);
  const picks = questions.map(({ id, key }) => {
    const picked = answers.get(id);
    const index = Number(picked) - 1;
    return index in optionTexts(set.scales, key) && optionKeyAt(index) === picked ? index + 1 : 0;
  });
  const tally: Tally = {
    total: questions.length,
    answered: picks.filter((point) => point > 0).length,
    points: [],
    statements: new Map(),
    situations: new Map(),
    goalPairs: 0,
    goalChoices: [],
    missedCheck: false,
  };

  for (const [index, { key }] of questions.entries()) {
    const point = picks[index] ?? 0;
    if (key.type === 'attentionCheck') {
      // A blank check counts only between two answers, which show that the student came to it.
      const seen = point > 0 || Boolean(picks[index - 1] && picks[index + 1]);
      tally.missedCheck ||= seen && point !== key.expected;
    } else if (key.type === 'goalPair') {
      tally.goalPairs += 1;
      if (point === 0) continue;
      const [first, second] = key.options;
      const [chosen, passedOver] = point === 1 ? [first, second] : [second, first];
      tally.goalChoices.push({ chosen: chosen.goal, passedOver: passedOver.goal });
    } else if (point > 0) {
      tally.points.push(point);
      if (key.type === 'situation') append(tally.situations, key.specialty, point);
      else append(tally.statements, key.dimension, key.reversed ? SCALE_POINTS + 1 - point : point);
    }
  }
  return tally;
}
