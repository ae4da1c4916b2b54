import { snapshot } from '../../database/snapshot';
import type { Database, Tables } from '../../database/tables';
import { EDITED_TABLES, type EditedTable, LAYOUTS, type Layout } from './layouts';

export interface RowChange<Row> {
  before: Row | undefined;
  after: Row | undefined;
}

/** A table in memory, which remembers what each row was before it was changed. */
export class DraftTable<Row> {
  private readonly rows = new Map<string, RowChange<Row>>();

  constructor(
    readonly layout: Layout<Row>,
    stored: Iterable<Row> = []
  ) {
    for (const row of stored) this.rows.set(this.keyOf(row), { before: row, after: row });
  }

  keyOf(row: Partial<Row>): string {
    return this.layout.key.map((column) => row[column]).join('\n');
  }

  /** Making a key is most of a large import's work, so a caller that has it may pass it. */
  get(row: Partial<Row>, key = this.keyOf(row)): Row | undefined {
    return this.rows.get(key)?.after;
  }

  put(row: Row, key = this.keyOf(row)): void {
    const entry = this.rows.get(key);
    if (entry) entry.after = row;
    else this.rows.set(key, { before: undefined, after: row });
  }

  delete(row: Partial<Row>): void {
    const entry = this.rows.get(this.keyOf(row));
    if (entry) entry.after = undefined;
  }

  all(fits: (row: Row, key: string) => boolean = () => true): Row[] {
    const found: Row[] = [];
    this.rows.forEach(({ after }, key) => after && fits(after, key) && found.push(after));
    return found;
  }

  /** In the order of their keys, which is the same on both databases. */
  sorted(): Row[] {
    return [...this.rows.keys()].sort().flatMap((key) => this.rows.get(key)?.after ?? []);
  }

  /** Gives the rows that went. */
  deleteWhere(goes: (row: Row) => boolean): Row[] {
    const gone = this.all(goes);
    for (const row of gone) this.delete(row);
    return gone;
  }

  changes(): RowChange<Row>[] {
    return [...this.rows.values()].filter(({ before, after }) => !this.areSame(before, after));
  }

  areSame(one: Row | undefined, other: Row | undefined): boolean {
    if (one === other) return true;
    return !!one && !!other && this.layout.facts.every((fact) => one[fact] === other[fact]);
  }
}

export type DraftTables = { [T in EditedTable]: DraftTable<Tables[T]> };

/**
 * The whole directory in memory. A command works on it for as long as it needs, while students'
 * answers go on being saved; only writing the difference takes a transaction.
 */
export type Draft = DraftTables & { version: string };

/** What stays when the sample is removed. */
export const SETTING_TABLES: readonly EditedTable[] = ['quotas', 'courseLabels'];

/** Tables that are not among `tables` start empty. */
export function readDraft(db: Database, tables = EDITED_TABLES as readonly EditedTable[]) {
  return snapshot(db).execute(async (trx) => {
    const draft: Record<string, unknown> = await trx
      .selectFrom('directory')
      .select('version')
      .executeTakeFirstOrThrow();
    for (const table of EDITED_TABLES) {
      const stored = tables.includes(table)
        ? await trx.selectFrom(table).selectAll().execute()
        : [];
      draft[table] = new DraftTable(LAYOUTS[table] as Layout<object>, stored);
    }
    return draft as Draft;
  });
}
