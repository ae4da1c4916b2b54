export type SqlValue = string | number | null;

/** The part of expo-sqlite that works on phones and on the web alike. */
export interface Database {
  execAsync: (sql: string) => Promise<void>;
  runAsync: (
    sql: string,
    params: SqlValue[]
  ) => Promise<{ changes: number; lastInsertRowId: number }>;
  getFirstAsync: <Row>(sql: string, params: SqlValue[]) => Promise<Row | null>;
  getAllAsync: <Row>(sql: string, params: SqlValue[]) => Promise<Row[]>;
}

export async function inTransaction(db: Database, work: () => Promise<void>): Promise<void> {
  await db.execAsync('BEGIN');
  try {
    await work();
    await db.execAsync('COMMIT');
  } catch (error) {
    // SQLite has already rolled back after some failures, and then refuses a second rollback.
    await db.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** Runs the steps that this database has not had yet, each whole or not at all. */
export async function migrate(db: Database, steps: readonly string[]): Promise<void> {
  const [row] = await db.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > steps.length) {
    throw new Error('The data on this phone is from a newer version of the app. Update the app.');
  }
  for (const [index, step] of steps.entries()) {
    if (index < version) continue;
    await inTransaction(db, () => db.execAsync(`${step}; PRAGMA user_version = ${index + 1}`));
  }
}
