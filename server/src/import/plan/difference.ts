import { type Place, type Problems, describePlace } from '../problems';

export interface Change<Stored> {
  before: Stored;
  after: Stored;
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
