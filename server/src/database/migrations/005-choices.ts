import type { Kysely } from 'kysely';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('choiceLists')
    .addColumn('studentId', 'text', (column) =>
      column.notNull().primaryKey().references('students.id').onDelete('cascade')
    )
    .addColumn('version', 'text', (column) => column.notNull())
    .addColumn('items', 'text', (column) => column.notNull())
    .addColumn('editIds', 'text', (column) => column.notNull())
    .execute();
}
