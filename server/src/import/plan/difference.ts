import { type Place, type Problems, describePlace } from '../problems';

export interface Change<Stored> {
  before: Stored;
  after: Stored;
}

interface Difference<Stored> {
  added: Stored[];
  changed: Change<Stored>[];
  unchanged: Stored[];
  /** Stored rows that the files do not list. */
  leftOut: Stored[];
}

interface Layout<Stored> {
  key: (keyof Stored & string)[];
  facts: (keyof Stored & string)[];
}

/** A row may come twice, but may not say two things. */
export function distinctRows<Row extends Place>(
  lists: readonly Row[][],
  keyOf: (row: Row) => string,
  facts: readonly (keyof Row & string)[],
  problems: Problems
): Map<string, Row> {
  const rows = new Map<string, Row>();
  for (const list of lists) {
    for (const row of list) {
      const key = keyOf(row);
      const first = rows.get(key);
      if (!first) {
        rows.set(key, row);
        continue;
      }
      const said = facts.filter((fact) => row[fact] !== undefined);
      const clash = said.find(
        (fact) => first[fact] !== undefined && String(first[fact]) !== String(row[fact])
      );
      if (clash) {
        problems.inCell(
          row,
          clash,
          `the same row is in ${describePlace(first)} with another ${clash}`
        );
      }
      for (const fact of said) first[fact] ??= row[fact];
    }
  }
  return rows;
}

/** A fact for which a file has no column keeps its stored value, or is not known. */
export function compare<Stored extends object>(
  stored: readonly Stored[],
  lists: readonly (Place & Partial<Stored>)[][],
  { key, facts }: Layout<Stored>,
  problems: Problems
): Difference<Stored> {
  const keyOf = (row: Partial<Stored>) => key.map((column) => row[column]).join('\n');
  const given = distinctRows(lists, keyOf, facts, problems);
  function completed(row: Partial<Stored>, before?: Stored) {
    const unsaid = facts.filter((fact) => row[fact] === undefined);
    if (unsaid.length === 0) return row as Stored;
    return {
      ...row,
      ...Object.fromEntries(unsaid.map((fact) => [fact, before?.[fact] ?? null])),
    } as Stored;
  }

  const difference: Difference<Stored> = { added: [], changed: [], unchanged: [], leftOut: [] };
  for (const before of stored) {
    const rowKey = keyOf(before);
    const row = given.get(rowKey);
    given.delete(rowKey);
    const after = row && completed(row, before);
    if (!after) difference.leftOut.push(before);
    else if (facts.every((fact) => before[fact] === after[fact])) difference.unchanged.push(before);
    else difference.changed.push({ before, after });
  }
  for (const row of given.values()) difference.added.push(completed(row));
  return difference;
}
