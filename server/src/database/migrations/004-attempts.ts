import type { Kysely } from 'kysely';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  const attempts = schema.alterTable('attempts');
  await attempts.addColumn('startKey', 'text').execute();
  for (const count of ['startTry', 'timesReopened']) {
    await attempts.addColumn(count, 'integer', (column) => column.notNull().defaultTo(0)).execute();
  }
}
