import { Problems } from '../../import/problems';
import { sheetOf } from '../../import/read/sheet';
import { readTable } from '../../import/read/table';
import { careerColumns } from './careerCells';
import { keyColumns, readKeyTable, writeKeyTable } from './keyTable';
import type { Frame, QuestionSet } from './questionSet';
import { QUESTION_COLUMNS, readQuestionTable, writeQuestionTable } from './questionTable';
import { type Cells, Rows, type Table, textColumns } from './table';

export type TableName = 'questions' | 'key';
export type Tables = Record<TableName, Table>;

export const toTables = (set: QuestionSet): Tables => ({
  questions: writeQuestionTable(set),
  key: writeKeyTable(set),
});

/** The two kinds of sheet, for the reader of files. */
export const sheetKinds = (frame: Frame) => ({
  questions: textColumns(QUESTION_COLUMNS),
  key: textColumns(keyColumns(frame), careerColumns(frame)),
});

/** Reads a table that is in memory by the same rules as one in a file. */
export function cellsOf(frame: Frame, name: TableName, { header, rows }: Table): Cells[] {
  const problems = new Problems();
  const sheet = sheetOf(`The ${name} in use`, [header, ...rows]);
  const table = readTable(sheet, { [name]: sheetKinds(frame)[name] }, {}, problems);
  problems.throwIfAny();
  return table?.rows ?? [];
}

/**
 * Builds a set from edited sheets, or throws one error that lists their problems. Durations, scales
 * and the wording of dimensions and goals come from `frame`, which any question set can serve as.
 */
export function fromCells(frame: Frame, sheets: Record<TableName, Cells[]>): QuestionSet {
  const problems = new Problems();
  const specialties = readKeyTable(frame, new Rows(sheets.key, problems));
  // Questions are checked against the key, so a faulty key would put the blame on sound rows.
  problems.throwIfAny();

  const names = specialties.map(({ name }) => name);
  const parts = readQuestionTable(frame, names, new Rows(sheets.questions, problems));
  problems.throwIfAny();

  const { scales, dimensions, goals } = frame;
  return { format: 1, parts, scales, dimensions, goals, specialties };
}

export const fromTables = (frame: Frame, tables: Tables): QuestionSet =>
  fromCells(frame, {
    questions: cellsOf(frame, 'questions', tables.questions),
    key: cellsOf(frame, 'key', tables.key),
  });
