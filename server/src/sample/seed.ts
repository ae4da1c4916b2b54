import type { Database, DatabaseTransaction } from '../database/tables';
import { markDirectoryChanged } from '../directory/changes';
import { LAYOUTS } from '../directory/edit/layouts';
import { upserts } from '../directory/edit/statements';
import { insertStudents, newAccount } from '../import/students/accounts';
import { SAMPLE_ACCOUNTS } from './accounts';
import { takeSampleAssessment } from './assessment';
import { YEARS, generateSampleDirectory } from './directory';

/** True for a database that is empty, and has never had an import or a production server. */
export async function acceptsSample(db: Database): Promise<boolean> {
  const { sampleRetired } = await db
    .selectFrom('directory')
    .select('sampleRetired')
    .executeTakeFirstOrThrow();
  const college = await db.selectFrom('colleges').select('id').limit(1).executeTakeFirst();
  const student = await db.selectFrom('students').select('id').limit(1).executeTakeFirst();
  return !sampleRetired && !college && !student;
}

async function addDirectory(trx: DatabaseTransaction) {
  const directory = generateSampleDirectory();
  for (const table of ['colleges', 'courses', 'seats', 'cutoffs', 'aliases', 'costs'] as const) {
    const columns = [...LAYOUTS[table].key, ...LAYOUTS[table].facts];
    const rows: Record<string, unknown>[] = directory[table];
    const values = rows.map((row) => columns.map((column) => row[column]));
    for (const query of upserts(trx, table, values)) await trx.executeQuery(query);
  }
  await markDirectoryChanged(trx, { years: YEARS, sample: true });
}

/** Puts the invented colleges and the sample accounts into an empty database, all or nothing. */
export function seedSample(db: Database) {
  return db.transaction().execute(async (trx) => {
    await trx.selectFrom('directory').select('id').forUpdate().execute();
    if (!(await acceptsSample(trx)))
      throw new Error('The sample goes only into a new, empty database.');
    await addDirectory(trx);

    async function add(role: keyof typeof SAMPLE_ACCOUNTS) {
      const { row, password } = await newAccount(SAMPLE_ACCOUNTS[role]);
      await insertStudents(trx, [{ ...row, sample: 1 }]);
      return { id: row.id, email: row.email, password };
    }
    const signIns = {
      everything: await add('everything'),
      collegesOnly: await add('collegesOnly'),
      withResult: await add('withResult'),
      disabled: await add('disabled'),
    };
    await takeSampleAssessment(trx, signIns.withResult.id);
    return signIns;
  });
}
