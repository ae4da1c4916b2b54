import { constants, gunzipSync, gzipSync } from 'node:zlib';

import type { Database, DatabaseTransaction } from '../../database/tables';
import { markDirectoryChanged } from '../changes';
import { type Draft, type DraftTable, type RowChange, readDraft } from './draft';
import { EDITED_TABLES, type EditedTable, LAYOUTS, columnsOf } from './layouts';
import { type Values, deletions, upserts } from './statements';

/** The rows to write and the keys to delete, for each table in the order of `EDITED_TABLES`. */
type Edit = { table: EditedTable; put: Values[]; deleted: Values[] }[];

type AnyRow = Record<string, unknown>;

/** The edit that makes the draft's changes, and the one that takes them back. */
function editsOf(draft: Draft): { forward: Edit; back: Edit } {
  const [forward, back]: [Edit, Edit] = [[], []];
  for (const table of EDITED_TABLES) {
    const rows = draft[table] as unknown as DraftTable<AnyRow>;
    const changes = rows.changes();
    const columns = columnsOf(rows.layout);
    function edit(from: keyof RowChange<AnyRow>, to: keyof RowChange<AnyRow>) {
      const [put, deleted]: [Values[], Values[]] = [[], []];
      for (const { [from]: old, [to]: row } of changes) {
        if (row) put.push(columns.map((column) => row[column]));
        else deleted.push(rows.layout.key.map((column) => old?.[column]));
      }
      return { table, put, deleted };
    }
    if (changes.length === 0) continue;
    forward.push(edit('before', 'after'));
    back.push(edit('after', 'before'));
  }
  return { forward, back };
}

const pack = (edit: Edit) =>
  gzipSync(JSON.stringify(edit), { level: constants.Z_BEST_SPEED }).toString('base64');
const unpack = (text: string) =>
  JSON.parse(gunzipSync(Buffer.from(text, 'base64')).toString()) as Edit;

/** Builds the statements ahead, since students' answers wait while the transaction is open. */
function prepare(db: Database, edit: Edit) {
  const queries = [
    ...edit.toReversed().flatMap(({ table, deleted }) => deletions(db, table, deleted)),
    ...edit.flatMap(({ table, put }) => upserts(db, table, put)),
  ];
  const cutoffs = edit.find(({ table }) => table === 'cutoffs');
  const yearAt = LAYOUTS.cutoffs.key.indexOf('year');
  const years = new Set(cutoffs?.put.concat(cutoffs.deleted).map((row) => Number(row[yearAt])));
  return async (trx: DatabaseTransaction) => {
    for (const query of queries) await trx.executeQuery(query);
    await markDirectoryChanged(trx, { years });
    await trx.deleteFrom('lastChange').execute();
  };
}

/** Keeps other commands out until the transaction ends. */
export async function lockDirectory(trx: DatabaseTransaction, version: string): Promise<void> {
  const now = await trx.selectFrom('directory').select('version').forUpdate().execute();
  if (now[0]?.version === version) return;
  throw new Error('Nothing was saved: another command changed the data meanwhile. Run it again.');
}

/**
 * Gives what writes the draft's changes and lets `undo` take them back, or nothing if there are
 * none. Call it after `lockDirectory`.
 */
export function prepareSave(db: Database, draft: Draft, description: string) {
  const { forward, back } = editsOf(draft);
  if (forward.length === 0) return undefined;
  const write = prepare(db, forward);
  const lastChange = { id: 1, description, madeAt: Date.now(), reversal: pack(back) } as const;
  return async (trx: DatabaseTransaction) => {
    await write(trx);
    await trx.insertInto('lastChange').values(lastChange).execute();
  };
}

export async function saveDraft(db: Database, draft: Draft, description: string): Promise<void> {
  const save = prepareSave(db, draft, description);
  await db.transaction().execute(async (trx) => {
    await lockDirectory(trx, draft.version);
    await save?.(trx);
  });
}

/** The last change of the directory, unless it has been taken back already. */
export async function findLastChange(db: Database) {
  const { version } = await readDraft(db, []);
  const change = await db.selectFrom('lastChange').selectAll().executeTakeFirst();
  if (!change) return undefined;
  async function undo(reversal: string) {
    const write = prepare(db, unpack(reversal));
    await db.transaction().execute(async (trx) => {
      await lockDirectory(trx, version);
      await write(trx);
    });
  }
  const { description, madeAt, reversal } = change;
  return { description, madeAt, undo: () => undo(reversal) };
}
