import { optionTexts } from './options';
import type { Frame, QuestionKey } from './questionSet';
import type { Row } from './table';

const TYPES = [
  'statement',
  'reversed statement',
  'situation',
  'goal pair',
  'attention check',
] as const;

interface KeyCells {
  type: (typeof TYPES)[number];
  key: string;
  firstOption?: string;
  secondOption?: string;
}

export function writeKeyCells(frame: Frame, key: QuestionKey): KeyCells {
  switch (key.type) {
    case 'statement':
      return { type: key.reversed ? 'reversed statement' : 'statement', key: key.dimension };
    case 'situation':
      return { type: 'situation', key: key.specialty };
    case 'goalPair': {
      const [first, second] = key.options;
      return {
        type: 'goal pair',
        key: `${first.goal} or ${second.goal}`,
        firstOption: first.text,
        secondOption: second.text,
      };
    }
    case 'attentionCheck':
      return {
        type: 'attention check',
        key: optionTexts(frame.scales, key)[key.expected - 1] ?? '',
      };
  }
}

function readGoalPair(frame: Frame, row: Row): QuestionKey | undefined {
  const names = row.optional('key').split(/ or /i);
  if (names.length !== 2) {
    row.refuse('key', 'Name two goals, as in "mastery or balance"');
    return undefined;
  }
  const goals = frame.goals.map(({ id }) => id);
  const [first, second] = names.map((name) => row.oneOf('key', goals, name));
  if (first === undefined || second === undefined) return undefined;
  if (first === second) row.refuse('key', 'The two goals must differ');
  return {
    type: 'goalPair',
    options: [
      { goal: first, text: row.required('firstOption') },
      { goal: second, text: row.required('secondOption') },
    ],
  };
}

function readAttentionCheck({ scales }: Frame, row: Row): QuestionKey | undefined {
  const label = row.oneOf('key', [...scales.agreement, ...scales.enjoyment]);
  if (label === undefined) return undefined;
  if (!new RegExp(`\\b${label.replace(/\W+/g, '\\W+')}\\b`, 'i').test(row.optional('text'))) {
    row.refuse('text', `An attention check must name the option to pick, "${label}"`);
  }
  const scale = scales.agreement.includes(label) ? 'agreement' : 'enjoyment';
  return { type: 'attentionCheck', scale, expected: scales[scale].indexOf(label) + 1 };
}

export function readKeyCells(
  frame: Frame,
  specialties: readonly string[],
  row: Row
): QuestionKey | undefined {
  const type = row.oneOf('type', TYPES);
  if (type === undefined) return undefined;
  if (type === 'goal pair') return readGoalPair(frame, row);

  for (const column of ['firstOption', 'secondOption']) {
    if (row.optional(column) !== '') row.refuse(column, 'Only a goal pair has options of its own');
  }
  if (type === 'attention check') return readAttentionCheck(frame, row);
  if (type === 'situation') {
    const specialty = row.oneOf('key', specialties);
    return specialty === undefined ? undefined : { type, specialty };
  }
  const dimensions = frame.dimensions.map(({ id }) => id);
  const dimension = row.oneOf('key', dimensions);
  if (dimension === undefined) return undefined;
  return { type: 'statement', dimension, reversed: type === 'reversed statement' };
}
