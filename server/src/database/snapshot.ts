import type { Database } from './tables';

/** A transaction whose reads all see the database as it was at one instant. */
export const snapshot = (db: Database) =>
  db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only');
