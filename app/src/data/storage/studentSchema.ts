/** The student database's migrations. A released step never changes; a change is a new step. */
export const STUDENT_MIGRATIONS = [
  `CREATE TABLE snapshots (
     user_id TEXT NOT NULL,
     name TEXT NOT NULL,
     json TEXT NOT NULL,
     PRIMARY KEY (user_id, name)
   ) WITHOUT ROWID`,

  `CREATE TABLE queued_answers (
     id INTEGER PRIMARY KEY AUTOINCREMENT,
     user_id TEXT NOT NULL,
     attempt_id TEXT NOT NULL,
     question_id TEXT NOT NULL,
     option_key TEXT NOT NULL,
     saved_at TEXT NOT NULL,
     -- The server's code, once it has refused the answer. The row waits for the student to be told.
     refusal TEXT
   );
   CREATE TABLE queued_submits (
     user_id TEXT NOT NULL,
     attempt_id TEXT NOT NULL,
     PRIMARY KEY (user_id, attempt_id)
   ) WITHOUT ROWID`,

  `ALTER TABLE queued_submits ADD COLUMN times_reopened INTEGER NOT NULL DEFAULT 0`,

  `CREATE TABLE queued_choice_edits (
     number INTEGER PRIMARY KEY AUTOINCREMENT,
     user_id TEXT NOT NULL,
     json TEXT NOT NULL
   )`,
];
