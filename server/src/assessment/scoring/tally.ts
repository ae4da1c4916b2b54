import { optionKeyAt, optionTexts } from '../content/options';
import { type QuestionSet, SCALE_POINTS, allQuestions } from '../content/questionSet';

export interface Duel {
  winner: string;
  loser: string;
}

/** A student's answers, sorted by what they measure. Attention checks count in no total. */
export interface Tally {
  total: number;
  answered: number;
  /** Every five-point answer as it was picked, before reverse-keying. */
  points: number[];
  /** By dimension id, after reverse-keying. */
  statements: Map<string, number[]>;
  /** By specialty name. */
  situations: Map<string, number[]>;
  duels: Duel[];
  missedCheck: boolean;
}

function append(groups: Map<string, number[]>, name: string, value: number) {
  groups.set(name, [...(groups.get(name) ?? []), value]);
}

/** An answer that names no question or option of the set counts as blank. */
export function tallyAnswers(set: QuestionSet, answers: ReadonlyMap<string, string>): Tally {
  const tally: Tally = {
    total: 0,
    answered: 0,
    points: [],
    statements: new Map(),
    situations: new Map(),
    duels: [],
    missedCheck: false,
  };

  for (const { id, key } of allQuestions(set)) {
    const picked = answers.get(id);
    const point = optionTexts(set.scales, key).findIndex((_, at) => optionKeyAt(at) === picked) + 1;
    if (key.type === 'attentionCheck') {
      tally.missedCheck ||= point !== key.expected;
      continue;
    }
    tally.total += 1;
    if (point === 0) continue;
    tally.answered += 1;

    if (key.type === 'goalPair') {
      const [first, second] = key.options;
      const [winner, loser] = point === 1 ? [first, second] : [second, first];
      tally.duels.push({ winner: winner.goal, loser: loser.goal });
      continue;
    }
    tally.points.push(point);
    if (key.type === 'situation') append(tally.situations, key.specialty, point);
    else append(tally.statements, key.dimension, key.reversed ? SCALE_POINTS + 1 - point : point);
  }
  return tally;
}
