import { readKeyTable, writeKeyTable } from './keyTable';
import type { Frame, QuestionSet } from './questionSet';
import { readQuestionTable, writeQuestionTable } from './questionTable';
import type { Report, Table, TableProblem } from './table';

export type Tables = Record<TableProblem['table'], Table>;

export const toTables = (set: QuestionSet): Tables => ({
  questions: writeQuestionTable(set),
  key: writeKeyTable(set),
});

/**
 * Builds a set from edited tables. Durations, scales and the wording of dimensions and goals come
 * from `frame`, which any question set can serve as.
 */
export function fromTables(
  frame: Frame,
  tables: Tables
): { ok: true; set: QuestionSet } | { ok: false; problems: TableProblem[] } {
  const problems: TableProblem[] = [];
  const reportIn =
    (table: TableProblem['table']): Report =>
    (row, column, cause) =>
      problems.push({ table, row, column, cause });

  const specialties = readKeyTable(frame, tables.key, reportIn('key'));
  // Questions are checked against the key, so a faulty key would put the blame on sound rows.
  if (problems.length > 0) return { ok: false, problems };

  const names = specialties.map(({ name }) => name);
  const parts = readQuestionTable(frame, names, tables.questions, reportIn('questions'));
  if (problems.length > 0) return { ok: false, problems };

  const { scales, dimensions, goals } = frame;
  return { ok: true, set: { format: 1, parts, scales, dimensions, goals, specialties } };
}
