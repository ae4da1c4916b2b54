import type { Frame, KeyCareer } from './questionSet';
import { type Row, joinList, splitList } from './table';

/** A career as cells of the key, by column. Each goal has a column that is named after it. */
export const writeCareerCells = (frame: Frame, career?: KeyCareer): Record<string, string> => ({
  residency: career?.residency ?? '',
  degrees: joinList(career?.degrees),
  routes: joinList(career?.routes),
  practice: joinList(career?.practice),
  ...Object.fromEntries(frame.goals.map(({ id }) => [id, career?.goals[id] ?? ''])),
  conflicts: joinList(career?.conflicts),
});

export const careerColumns = (frame: Frame): string[] => Object.keys(writeCareerCells(frame));

/** A column that the sheet lacks keeps the text of `inUse`. A blank cell removes it. */
export function readCareerCells(frame: Frame, row: Row, inUse?: KeyCareer): KeyCareer {
  const kept = writeCareerCells(frame, inUse);
  const cell = (column: string) => (row.has(column) ? row.optional(column) : (kept[column] ?? ''));
  const goalIds = frame.goals.map(({ id }) => id);
  const conflicts = splitList(cell('conflicts')).flatMap(
    (name) => row.oneOf('conflicts', goalIds, name) ?? []
  );
  for (const id of conflicts.filter((goal) => cell(goal) === '')) {
    row.refuse(id, 'This goal is among the conflicts, so say why');
  }
  return {
    residency: cell('residency'),
    degrees: splitList(cell('degrees')),
    routes: splitList(cell('routes')),
    practice: splitList(cell('practice')),
    goals: Object.fromEntries(goalIds.map((id) => [id, cell(id)])),
    conflicts,
  };
}
