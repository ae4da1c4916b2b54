import { type Place, type Problems, describePlace } from '../problems';

/** The rows by their keys. A row may come twice, but may not say two things. */
export function distinctRows<Row extends Place>(
  given: readonly Row[],
  keyOf: (row: Row) => string,
  facts: readonly (keyof Row & string)[],
  problems: Problems
): Map<string, Row> {
  const rows = new Map<string, Row>();
  for (const row of given) {
    const key = keyOf(row);
    const first = rows.get(key);
    if (!first) {
      rows.set(key, row);
      continue;
    }
    const said = facts.filter((fact) => row[fact] !== undefined);
    for (const fact of said) if (first[fact] === undefined) first[fact] = row[fact];
    const clash = said.find((fact) => String(first[fact]) !== String(row[fact]));
    if (!clash) continue;
    problems.inCell(row, clash, `the same row is in ${describePlace(first)} with another ${clash}`);
  }
  return rows;
}

const shown = (value: unknown) =>
  typeof value === 'number' || (typeof value === 'string' && value !== '') ? value : '(blank)';

export function describeChange<Row>(
  before: Row,
  after: Row,
  facts: readonly (keyof Row & string)[]
): string {
  return facts
    .filter((fact) => before[fact] !== after[fact])
    .map((fact) => `${fact} ${shown(before[fact])} → ${shown(after[fact])}`)
    .join(', ');
}
