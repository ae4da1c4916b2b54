import { weakMapMemoize } from '@reduxjs/toolkit';
import pLimit from 'p-limit';

import { type Database, type SqlValue, inTransaction } from '~/data/storage/Database';

/** A piece of SQL with the values of its placeholders, in order. */
export interface Sql {
  text: string;
  params: SqlValue[];
}

type Part = Sql | SqlValue | readonly SqlValue[];

function toSql(part: Part): Sql {
  if (part === null || typeof part !== 'object') return { text: '?', params: [part] };
  return 'text' in part ? part : { text: `(${part.map(() => '?').join()})`, params: [...part] };
}

/** In this template a value becomes a placeholder, and a list becomes `(?, ?, …)`. */
export function sql(texts: TemplateStringsArray, ...parts: Part[]): Sql {
  const pieces = parts.map(toSql);
  return {
    text: texts.map((text, index) => text + (pieces[index]?.text ?? '')).join(''),
    params: pieces.flatMap(({ params }) => params),
  };
}

/** Reads and downloads share one connection. They take turns, so no read sees half a download. */
const turnsOn = weakMapMemoize((_db: Database) => pLimit(1));

/**
 * Runs a query whose one row has one column, `json`. Null when there is no row.
 * One JSON value crosses from SQLite to JavaScript far faster than many rows do.
 */
export async function readJson<T>(
  db: Database,
  query: Sql,
  signal?: AbortSignal
): Promise<T | null> {
  const row = await turnsOn(db)(() => {
    if (signal?.aborted) throw new Error('The read was no longer needed when its turn came');
    return db.getFirstAsync<{ json: string }>(query.text, query.params);
  });
  return row ? (JSON.parse(row.json) as T) : null;
}

/** Runs all of the statements, or none. */
export const transact = (db: Database, statements: readonly Sql[]): Promise<void> =>
  turnsOn(db)(inTransaction, db, async () => {
    for (const { text, params } of statements) await db.runAsync(text, params);
  });
