export const PLAIN_ROWS = `
  CREATE TABLE years (year INTEGER PRIMARY KEY, version TEXT NOT NULL);
  CREATE TABLE cutoffs (
    year INTEGER NOT NULL,
    college_id TEXT NOT NULL,
    course_code TEXT NOT NULL,
    quota TEXT NOT NULL,
    round INTEGER NOT NULL,
    category TEXT NOT NULL,
    closing_rank INTEGER NOT NULL,
    PRIMARY KEY (year, college_id, course_code, quota, round, category)
  ) WITHOUT ROWID;
  -- At how many colleges a course has a cutoff in each round.
  CREATE TABLE course_rounds (
    year INTEGER NOT NULL,
    course_code TEXT NOT NULL,
    round INTEGER NOT NULL,
    colleges INTEGER NOT NULL,
    PRIMARY KEY (year, course_code, round)
  ) WITHOUT ROWID;
  CREATE TABLE costs (
    college_id TEXT NOT NULL,
    course_code TEXT,
    quota TEXT,
    item TEXT NOT NULL,
    low INTEGER NOT NULL,
    high INTEGER NOT NULL,
    unit TEXT NOT NULL,
    declared_on TEXT
  );
  CREATE INDEX costs_by_college ON costs (college_id);
  CREATE TABLE merged_colleges (old_id TEXT PRIMARY KEY, college_id TEXT NOT NULL) WITHOUT ROWID;
  ALTER TABLE colleges ADD COLUMN aliases TEXT NOT NULL DEFAULT '[]';
  -- 0 during a first download, which stores the colleges before their cutoffs arrive.
  ALTER TABLE directory ADD COLUMN complete INTEGER NOT NULL DEFAULT 1;

  INSERT INTO years SELECT year, version FROM editions WHERE live;
  INSERT INTO cutoffs
  SELECT year, college_id, course_code, quota, value ->> 0, value ->> 1, value ->> 2
  FROM editions JOIN seats ON edition = editions.id, json_each(seats.cutoffs) WHERE live
  ORDER BY year, college_id, course_code, quota;
  CREATE INDEX cutoffs_by_rank ON cutoffs (year, closing_rank);
  INSERT INTO course_rounds
  SELECT year, course_code, round, count(DISTINCT college_id) FROM cutoffs GROUP BY 1, 2, 3;
  -- Without an ETag the next check fetches the directory again, and with it the new fields.
  UPDATE directory SET etag = NULL;

  DROP VIEW incoming_edition;
  DROP VIEW incoming_directory;
  DROP TABLE editions;
  DROP TABLE seats;
  DROP TABLE sqlite_stat1`;
