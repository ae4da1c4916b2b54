import { randomUUID } from 'node:crypto';

import { type ColumnDefinitionBuilder as Column, type Kysely, sql } from 'kysely';

const required = (column: Column) => column.notNull();
const key = (column: Column) => column.notNull().primaryKey();
const unique = (column: Column) => column.notNull().unique();
const partOf = (owner: string) => (column: Column) =>
  column.notNull().references(owner).onDelete('cascade');
const onlyRow = (column: Column) => key(column).check(sql`id = 1`);
const ofStudent = partOf('students.id');

async function createAccounts({ schema }: Kysely<unknown>) {
  await schema
    .createTable('students')
    .addColumn('id', 'text', key)
    .addColumn('email', 'text', unique)
    .addColumn('name', 'text', required)
    .addColumn('enrollmentId', 'text', unique)
    .addColumn('entitlements', 'text', required)
    .addColumn('active', 'integer', required)
    .addColumn('sample', 'integer', (column) => column.notNull().defaultTo(0))
    .addColumn('passwordHash', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await schema
    .createTable('tokens')
    .addColumn('hash', 'text', key)
    .addColumn('studentId', 'text', ofStudent)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await schema.createIndex('tokensByStudent').on('tokens').column('studentId').execute();
  await schema
    .createTable('resetCodes')
    .addColumn('studentId', 'text', (column) => ofStudent(column).primaryKey())
    .addColumn('codeHash', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await schema
    .createTable('throttles')
    .addColumn('key', 'text', key)
    .addColumn('tries', 'integer', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await schema
    .createTable('institute')
    .addColumn('id', 'integer', onlyRow)
    .addColumn('name', 'text')
    .addColumn('contact', 'text')
    .addColumn('noticesUrl', 'text')
    .execute();
  await schema
    .createTable('savedSearches')
    .addColumn('id', 'text', key)
    .addColumn('studentId', 'text', ofStudent)
    .addColumn('name', 'text', required)
    .addColumn('search', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await schema.createIndex('searchesByStudent').on('savedSearches').column('studentId').execute();
}

async function createDirectory({ schema }: Kysely<unknown>) {
  await schema
    .createTable('colleges')
    .addColumn('id', 'text', key)
    .addColumn('name', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('city', 'text')
    .addColumn('management', 'text')
    .addColumn('established', 'integer')
    .execute();
  await schema
    .createTable('courses')
    .addColumn('code', 'text', key)
    .addColumn('name', 'text', required)
    .addColumn('degree', 'text', required)
    .execute();
  await schema
    .createTable('seats')
    .addColumn('collegeId', 'text', partOf('colleges.id'))
    .addColumn('courseCode', 'text', partOf('courses.code'))
    .addColumn('seats', 'integer')
    .addPrimaryKeyConstraint('seatsKey', ['collegeId', 'courseCode'])
    .execute();
  await schema
    .createTable('cutoffs')
    .addColumn('collegeId', 'text', partOf('colleges.id'))
    .addColumn('courseCode', 'text', partOf('courses.code'))
    .addColumn('year', 'integer', required)
    .addColumn('round', 'integer', required)
    .addColumn('quota', 'text', required)
    .addColumn('category', 'text', required)
    .addColumn('closingRank', 'integer', required)
    .addPrimaryKeyConstraint('cutoffsKey', [
      'collegeId',
      'courseCode',
      'year',
      'round',
      'quota',
      'category',
    ])
    .execute();
  await schema.createTable('quotas').addColumn('name', 'text', key).execute();
  await schema
    .createTable('cutoffYears')
    .addColumn('year', 'integer', key)
    .addColumn('version', 'text', required)
    .addColumn('updatedAt', 'bigint', required)
    .execute();
  await schema
    .createTable('directory')
    .addColumn('id', 'integer', onlyRow)
    .addColumn('version', 'text', required)
    .addColumn('updatedAt', 'bigint', required)
    .addColumn('sample', 'integer', required)
    .addColumn('sampleRetired', 'integer', required)
    .execute();
}

async function createAssessment({ schema }: Kysely<unknown>) {
  await schema
    .createTable('questionSets')
    .addColumn('id', 'text', key)
    .addColumn('position', 'integer', required)
    .addColumn('content', 'text', required)
    .execute();
  await schema
    .createTable('attempts')
    .addColumn('id', 'text', key)
    .addColumn('studentId', 'text', ofStudent)
    .addColumn('partId', 'text', required)
    .addColumn('questionSetId', 'text', (column) => column.notNull().references('questionSets.id'))
    .addColumn('startedAt', 'bigint', required)
    .addColumn('endsAt', 'bigint', required)
    .addColumn('submittedAt', 'bigint')
    .addUniqueConstraint('oneAttemptForEachPart', ['studentId', 'partId'])
    .execute();
  await schema
    .createIndex('openAttempts')
    .on('attempts')
    .column('endsAt')
    .where(sql.ref('submittedAt'), 'is', null)
    .execute();
  await schema
    .createTable('answers')
    .addColumn('attemptId', 'text', partOf('attempts.id'))
    .addColumn('questionId', 'text', required)
    .addColumn('optionKey', 'text', required)
    .addColumn('savedAt', 'bigint', required)
    .addPrimaryKeyConstraint('answersKey', ['attemptId', 'questionId'])
    .execute();
  await schema
    .createTable('results')
    .addColumn('studentId', 'text', (column) => ofStudent(column).primaryKey())
    .addColumn('state', 'text', required)
    .addColumn('findings', 'text')
    .addColumn('readyAt', 'bigint')
    .execute();
  await schema.createIndex('resultsByState').on('results').column('state').execute();
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await createAccounts(db);
  await createDirectory(db);
  await createAssessment(db);
  await sql`insert into institute (id) values (1)`.execute(db);
  await sql`insert into directory values (1, ${randomUUID()}, ${Date.now()}, 0, 0)`.execute(db);
}
