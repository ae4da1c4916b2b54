/** The student database's migrations. A released step never changes; a change is a new step. */
export const STUDENT_MIGRATIONS = [
  `CREATE TABLE snapshots (
     user_id TEXT NOT NULL,
     name TEXT NOT NULL,
     json TEXT NOT NULL,
     PRIMARY KEY (user_id, name)
   ) WITHOUT ROWID`,
];
