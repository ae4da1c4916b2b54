import type { Change } from './difference';

/** What an import does to one kind of row. Rows are described only when they are shown. */
export interface Outcome {
  added: number;
  unchanged: number;
  changed: (() => string)[];
  removed: (() => string)[];
  /** Stored rows that stay, though the files leave them out of their list. */
  kept: (() => string)[];
}

/** Rows for staff to read, of which the summary shows only the first few unless asked. */
export interface Listing {
  heading: string;
  rows: (() => string)[];
  closing?: string;
}

const shown = (value: unknown) =>
  typeof value === 'number' || (typeof value === 'string' && value !== '') ? value : '(blank)';

export function describeChange<Row>(
  { before, after }: Change<Row>,
  facts: readonly (keyof Row & string)[]
): string {
  return facts
    .filter((fact) => before[fact] !== after[fact])
    .map((fact) => `${fact} ${shown(before[fact])} → ${shown(after[fact])}`)
    .join(', ');
}
