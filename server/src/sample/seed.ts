import type { Database } from '../database/tables';
import { markDirectoryChanged } from '../directory/changes';
import { LAYOUTS } from '../directory/edit/layouts';
import { upserts } from '../directory/edit/statements';
import { newAccount } from '../import/students/accounts';
import { SAMPLE_ACCOUNTS, type SampleSignIn } from './accounts';
import { takeSampleAssessment } from './assessment';
import { generateSampleDirectory } from './directory';

type Role = keyof typeof SAMPLE_ACCOUNTS;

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

/** Puts the invented colleges and the sample accounts into an empty database, all or nothing. */
export async function seedSample(db: Database): Promise<Record<Role, SampleSignIn>> {
  const directory = generateSampleDirectory();
  const queries = (
    ['colleges', 'courses', 'seats', 'cutoffs', 'aliases', 'costs'] as const
  ).flatMap((table) => {
    const columns = [...LAYOUTS[table].key, ...LAYOUTS[table].facts];
    const rows: Record<string, unknown>[] = directory[table];
    return upserts(
      db,
      table,
      rows.map((row) => columns.map((column) => row[column]))
    );
  });
  const accounts = await Promise.all(
    Object.entries(SAMPLE_ACCOUNTS).map(async ([role, account]) => ({
      role,
      shows: account.shows,
      ...(await newAccount(account)),
    }))
  );
  const signIns = Object.fromEntries(
    accounts.map(({ role, shows, row: { id, email }, password }) => [
      role,
      { id, email, password, shows },
    ])
  ) as Record<Role, SampleSignIn>;

  await db.transaction().execute(async (trx) => {
    await trx.selectFrom('directory').select('id').forUpdate().execute();
    if (!(await acceptsSample(trx)))
      throw new Error('The sample goes only into a new, empty database.');
    for (const query of queries) await trx.executeQuery(query);
    await markDirectoryChanged(trx, {
      years: directory.cutoffs.map(({ year }) => year),
      sample: true,
    });
    await trx
      .insertInto('students')
      .values(accounts.map(({ row }) => ({ ...row, sample: 1 as const })))
      .execute();
    await takeSampleAssessment(trx, signIns.withResult.id);
  });
  return signIns;
}
