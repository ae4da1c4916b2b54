import type { ColumnDefinitionBuilder as Column, Kysely } from 'kysely';

const required = (column: Column) => column.notNull();
const key = (column: Column) => column.notNull().primaryKey();
const ofCollege = (column: Column) =>
  column.notNull().references('colleges.id').onDelete('cascade');

async function createCollegeFacts({ schema }: Kysely<unknown>) {
  await schema
    .createTable('aliases')
    .addColumn('collegeId', 'text', ofCollege)
    .addColumn('alias', 'text', required)
    .addPrimaryKeyConstraint('aliasesKey', ['collegeId', 'alias'])
    .execute();
  await schema
    .createTable('costs')
    .addColumn('collegeId', 'text', ofCollege)
    .addColumn('courseCode', 'text', required)
    .addColumn('quota', 'text', required)
    .addColumn('item', 'text', required)
    .addColumn('low', 'integer', required)
    .addColumn('high', 'integer', required)
    .addColumn('unit', 'text', required)
    .addColumn('declaredOn', 'text')
    .addPrimaryKeyConstraint('costsKey', ['collegeId', 'courseCode', 'quota', 'item'])
    .execute();
}

async function createMatching({ schema }: Kysely<unknown>) {
  await schema
    .createTable('listedInstitutes')
    .addColumn('code', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('key', 'text', required)
    .addColumn('text', 'text', required)
    .addColumn('latest', 'integer', required)
    .addPrimaryKeyConstraint('listedInstitutesKey', ['code', 'id'])
    .execute();
  await schema
    .createTable('instituteTexts')
    .addColumn('id', 'text', key)
    .addColumn('key', 'text', required)
    .addColumn('text', 'text', required)
    .execute();
  await schema
    .createTable('allottedRanks')
    .addColumn('textId', 'text', required)
    .addColumn('courseCode', 'text', required)
    .addColumn('year', 'integer', required)
    .addColumn('round', 'integer', required)
    .addColumn('quota', 'text', required)
    .addColumn('category', 'text', required)
    .addColumn('closingRank', 'integer', required)
    .addColumn('collegeId', 'text', required)
    .addPrimaryKeyConstraint('allottedRanksKey', [
      'textId',
      'courseCode',
      'year',
      'round',
      'quota',
      'category',
    ])
    .execute();
  await schema
    .createTable('inferredColleges')
    .addColumn('id', 'text', key)
    .addColumn('name', 'text')
    .addColumn('state', 'text')
    .addColumn('city', 'text')
    .addColumn('management', 'text')
    .execute();
}

async function createDecisions({ schema }: Kysely<unknown>) {
  await schema
    .createTable('mergedColleges')
    .addColumn('formerId', 'text', key)
    .addColumn('collegeId', 'text', required)
    .addColumn('byStaff', 'integer', required)
    .execute();
  await schema
    .createTable('distinctColleges')
    .addColumn('collegeId', 'text', required)
    .addColumn('otherId', 'text', required)
    .addPrimaryKeyConstraint('distinctCollegesKey', ['collegeId', 'otherId'])
    .execute();
  await schema
    .createTable('courseLabels')
    .addColumn('label', 'text', key)
    .addColumn('degree', 'text', required)
    .addColumn('name', 'text', required)
    .execute();
  await schema
    .createTable('lastChange')
    .addColumn('id', 'integer', key)
    .addColumn('description', 'text', required)
    .addColumn('madeAt', 'bigint', required)
    .addColumn('reversal', 'text', required)
    .execute();
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await createCollegeFacts(db);
  await createMatching(db);
  await createDecisions(db);
}
