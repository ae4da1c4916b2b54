import { formatNumber } from '@mcg/core';

import { blankOrTextUpTo } from '../../import/cells';
import { Problems } from '../../import/problems';
import { column, optional } from '../../import/read/columns';
import type { UntypedRow } from '../../import/read/rows';
import { readTable } from '../../import/read/table';
import { careerColumns } from './careerCells';
import { keyColumns, readKeyTable, writeKeyTable } from './keyTable';
import type { Frame, QuestionSet } from './questionSet';
import { QUESTION_COLUMNS, readQuestionTable, writeQuestionTable } from './questionTable';
import { Row, type Rows, type Table } from './table';

export const TABLE_NAMES = ['questions', 'key'] as const;
type TableName = (typeof TABLE_NAMES)[number];

const MAX_ROWS = 1000;
const CELL = blankOrTextUpTo(500);

export const toTables = (set: QuestionSet): Record<TableName, Table> => ({
  questions: writeQuestionTable(set),
  key: writeKeyTable(set),
});

const textColumns = (required: readonly string[], others: readonly string[] = []) => ({
  ...Object.fromEntries(required.map((name) => [name, column(CELL)])),
  ...Object.fromEntries(others.map((name) => [name, optional(CELL)])),
});

/** The two kinds of sheet, for the reader of files. */
export const sheetKinds = (frame: Frame) => ({
  questions: textColumns(QUESTION_COLUMNS),
  key: textColumns(keyColumns(frame), careerColumns(frame)),
});

/** Reads a table that is in memory by the same rules as one in a file. */
function readInMemory(frame: Frame, name: TableName, { header, rows }: Table, problems: Problems) {
  const numbered = [header, ...rows].map((cells, at) => ({ line: at + 1, cells }));
  const sheet = { source: `The ${name} in use`, rows: numbered };
  return readTable(sheet, { [name]: sheetKinds(frame)[name] }, {}, problems)?.rows ?? [];
}

/**
 * Builds a set from two tables, each in memory or as rows read from a file, or throws one error that
 * lists their problems. Durations, scales and the wording of dimensions and goals come from `frame`,
 * which any question set can serve as.
 */
export function fromTables(
  frame: Frame,
  tables: Record<TableName, Table | UntypedRow[]>
): QuestionSet {
  const problems = new Problems();
  function rowsOf(name: TableName): Rows {
    const table = tables[name];
    const rows = Array.isArray(table) ? table : readInMemory(frame, name, table, problems);
    const source = rows[0]?.source ?? 'An empty table';
    if (rows.length > MAX_ROWS)
      problems.inFile(source, `A table holds at most ${formatNumber(MAX_ROWS)} rows`);
    problems.throwIfAny();
    return {
      all: rows.map((row) => new Row(row, problems)),
      refuse: (heading, cause) => problems.inFile(`${source}, column ${heading}`, cause),
    };
  }

  const specialties = readKeyTable(frame, rowsOf('key'));
  // Questions are checked against the key, so a faulty key would put the blame on sound rows.
  problems.throwIfAny();

  const names = specialties.map(({ name }) => name);
  const parts = readQuestionTable(frame, names, rowsOf('questions'));
  problems.throwIfAny();

  const { scales, dimensions, goals } = frame;
  return { format: 1, parts, scales, dimensions, goals, specialties };
}
