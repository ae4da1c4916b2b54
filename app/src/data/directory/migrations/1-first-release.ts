/** Release 1.0.0's layout, which the next step replaces. Today's tables are in that step. */
export const FIRST_RELEASE = `CREATE TABLE directory (
     etag TEXT,
     updated_at TEXT NOT NULL,
     sample INTEGER NOT NULL,
     quotas TEXT NOT NULL
   );
   CREATE TABLE colleges (
     id TEXT PRIMARY KEY,
     name TEXT NOT NULL,
     state TEXT NOT NULL,
     city TEXT,
     management TEXT,
     established INTEGER
   ) WITHOUT ROWID;
   CREATE TABLE courses (code TEXT PRIMARY KEY, name TEXT NOT NULL, degree TEXT NOT NULL) WITHOUT ROWID;
   CREATE TABLE college_courses (
     college_id TEXT NOT NULL,
     course_code TEXT NOT NULL,
     seats INTEGER,
     PRIMARY KEY (college_id, course_code)
   ) WITHOUT ROWID;

   -- An edition is one downloaded version of one year's cutoffs. Reads see only the live ones.
   CREATE TABLE editions (
     id INTEGER PRIMARY KEY AUTOINCREMENT,
     year INTEGER NOT NULL,
     version TEXT NOT NULL,
     live INTEGER NOT NULL DEFAULT 0,
     -- For each course code, the rounds that have a cutoff at any college.
     rounds TEXT NOT NULL,
     UNIQUE (year, version)
   );
   -- Each category has the score of its best cutoff in the regular rounds, and in all rounds.
   -- Rows lie in the order of their ceiling, the largest closing rank of any category and round,
   -- so an estimate starts at its rank and passes over the seats that closed before it.
   CREATE TABLE seats (
     edition INTEGER NOT NULL,
     college_id TEXT NOT NULL,
     course_code TEXT NOT NULL,
     quota TEXT NOT NULL,
     open INTEGER, open_all INTEGER, ews INTEGER, ews_all INTEGER, obc INTEGER, obc_all INTEGER,
     sc INTEGER, sc_all INTEGER, st INTEGER, st_all INTEGER,
     open_pwd INTEGER, open_pwd_all INTEGER, ews_pwd INTEGER, ews_pwd_all INTEGER,
     obc_pwd INTEGER, obc_pwd_all INTEGER, sc_pwd INTEGER, sc_pwd_all INTEGER,
     st_pwd INTEGER, st_pwd_all INTEGER,
     cutoffs TEXT NOT NULL,
     ceiling INTEGER NOT NULL,
     PRIMARY KEY (edition, ceiling, college_id, course_code, quota)
   ) WITHOUT ROWID;
   CREATE UNIQUE INDEX seats_by_college ON seats (edition, college_id, course_code, quota);
   CREATE INDEX seats_by_course ON seats (edition, course_code, quota);
   -- Fixed statistics. Without any, the planner scans a whole year rather than use those indexes.
   ANALYZE sqlite_schema;
   INSERT INTO sqlite_stat1 VALUES
     ('seats', 'seats', '20000 10000 1 1 1 1'), ('seats', 'seats_by_college', '20000 10000 6 2 1'),
     ('seats', 'seats_by_course', '20000 10000 100 50');
   ANALYZE sqlite_schema;
   CREATE TRIGGER drop_edition AFTER DELETE ON editions BEGIN
     DELETE FROM seats WHERE edition = OLD.id;
   END;

   CREATE VIEW incoming_edition (year, version, rounds, seats) AS SELECT NULL, NULL, NULL, NULL;
   CREATE TRIGGER stage_edition INSTEAD OF INSERT ON incoming_edition BEGIN
     DELETE FROM editions WHERE year = NEW.year AND NOT live;
     INSERT INTO editions (year, version, rounds) VALUES (NEW.year, NEW.version, NEW.rounds);
     INSERT INTO seats
     SELECT (SELECT max(id) FROM editions), value ->> 0, value ->> 1, value ->> 2,
       value ->> 3, value ->> 4, value ->> 5, value ->> 6, value ->> 7, value ->> 8, value ->> 9,
       value ->> 10, value ->> 11, value ->> 12, value ->> 13, value ->> 14, value ->> 15,
       value ->> 16, value ->> 17, value ->> 18, value ->> 19, value ->> 20, value ->> 21,
       value ->> 22, value ->> 23, value ->> 24
     FROM json_each(NEW.seats);
   END;

   CREATE VIEW incoming_directory (etag, updated_at, sample, quotas, years, colleges, courses, seats)
   AS SELECT NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL;
   CREATE TRIGGER replace_directory INSTEAD OF INSERT ON incoming_directory BEGIN
     DELETE FROM directory;
     DELETE FROM colleges;
     DELETE FROM courses;
     DELETE FROM college_courses;
     INSERT INTO directory VALUES (NEW.etag, NEW.updated_at, NEW.sample, NEW.quotas);
     INSERT INTO colleges
     SELECT value ->> 'id', value ->> 'name', value ->> 'state', value ->> 'city',
       value ->> 'management', value ->> 'established'
     FROM json_each(NEW.colleges);
     INSERT INTO courses
     SELECT value ->> 'code', value ->> 'name', value ->> 'degree' FROM json_each(NEW.courses);
     INSERT INTO college_courses
     SELECT value ->> 'collegeId', value ->> 'courseCode', value ->> 'seats' FROM json_each(NEW.seats);
     DELETE FROM editions WHERE (year, version) NOT IN
       (SELECT value ->> 'year', value ->> 'version' FROM json_each(NEW.years));
     UPDATE editions SET live = 1;
   END`;
