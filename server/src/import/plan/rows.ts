import type { Tables } from '../../database/tables';
import type { Draft, DraftTable } from '../../directory/edit/draft';
import type { Place, Problems } from '../problems';
import { describeChange, distinctRows } from './difference';
import type { Outcome } from './outcome';

type ImportedTable = 'colleges' | 'courses' | 'seats' | 'cutoffs' | 'costs';

export const LABELS: { [T in ImportedTable]: (row: Tables[T]) => string } = {
  colleges: ({ id, name }) => `${id} ${name}`,
  courses: ({ code }) => code,
  seats: ({ collegeId, courseCode }) => `${collegeId} ${courseCode}`,
  cutoffs: ({ collegeId, courseCode, year, round, quota, category }) =>
    `${collegeId} ${courseCode}, ${year} round ${round}, ${quota}, ${category}`,
  costs: ({ collegeId, courseCode, quota, item }) =>
    [collegeId, courseCode, quota, item].filter(Boolean).join(' '),
};

const tableOf = <T extends ImportedTable>(draft: Draft, name: T) =>
  draft[name] as unknown as DraftTable<Tables[T]>;

/** A file's rows by their keys. A row may come twice, but may not say two things. */
export function distinctIn<T extends ImportedTable, Row extends Place & Partial<Tables[T]>>(
  draft: Draft,
  name: T,
  rows: Row[],
  problems: Problems
): Map<string, Row> {
  const table = tableOf(draft, name);
  return distinctRows<Row>(rows, (row) => table.keyOf(row), table.layout.facts, problems);
}

/** Adds or corrects a row. A fact that it does not give keeps its stored value, or is not known. */
export function putGiven<Row extends object>(
  table: DraftTable<Row>,
  given: Partial<Row>,
  key?: string
) {
  const before = table.get(given, key);
  const unsaid = table.layout.facts.filter((fact) => given[fact] === undefined);
  const kept = unsaid.map((fact) => [fact, before?.[fact] ?? null]);
  const after = (unsaid.length > 0 ? { ...given, ...Object.fromEntries(kept) } : given) as Row;
  table.put(after, key);
  return { before, after };
}

export function outcomeOf<T extends ImportedTable>(
  draft: Draft,
  name: T,
  rows: Iterable<{ before: Tables[T] | undefined; after: Tables[T] }>
): Outcome {
  const table = tableOf(draft, name);
  const label: (row: Tables[T]) => string = LABELS[name];
  const { facts } = table.layout;
  const outcome: Outcome = { added: 0, unchanged: 0, changed: [], removed: [], kept: [] };
  for (const { before, after } of rows) {
    if (!before) outcome.added += 1;
    else if (table.areSame(before, after)) outcome.unchanged += 1;
    else outcome.changed.push(`${label(before)}: ${describeChange(before, after, facts)}`);
  }
  return outcome;
}

interface Lists<Row> {
  /** The list that a row is part of. The files never touch a list for which they have no row. */
  listOf: (row: Row) => string;
  replace: boolean;
  remove?: (isLeftOut: (row: Row) => boolean) => Row[];
}

/** Adds and corrects the rows. What they leave out of their lists goes only with `replace`. */
export function applyRows<T extends ImportedTable>(
  draft: Draft,
  name: T,
  given: ReadonlyMap<string, Partial<Tables[T]>>,
  { listOf, replace, remove }: Lists<Tables[T]>
): Outcome {
  const table = tableOf(draft, name);
  const rows = Array.from(given, ([key, row]) => putGiven(table, row, key));
  const lists = new Set(rows.map(({ after }) => listOf(after)));
  const isLeftOut = (row: Tables[T], key = table.keyOf(row)) =>
    !given.has(key) && lists.has(listOf(row));

  const label: (row: Tables[T]) => string = LABELS[name];
  const describe = (row: Tables[T]) =>
    `${label(row)}: ${table.layout.facts.map((fact) => `${fact} ${String(row[fact] ?? '(blank)')}`).join(', ')}`;
  const goes = (row: Tables[T]) => isLeftOut(row);
  const removed = replace ? (remove?.(goes) ?? table.deleteWhere(goes)) : [];
  const kept = table.all(isLeftOut);
  return {
    ...outcomeOf(draft, name, rows),
    removed: removed.map(describe),
    kept: kept.map(describe),
  };
}
