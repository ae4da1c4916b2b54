import { execFile } from 'node:child_process';
import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { sql } from 'kysely';
import { expect, it } from 'vitest';

import { issueResetCode } from '../../src/auth/resetCodes';
import { reachEndOfPartTwo } from '../api/assessment';
import { clientOf, signedIn } from '../api/client';
import { studentsFile } from '../import/office';
import { contentsOf } from '../support/contents';
import { describeOnBothDatabases } from '../support/databases';
import { openDesk } from './desk';

/** The bytes of SQLite's file and WAL, or of PostgreSQL's files for our tables and their indexes. */
async function storedBytes({ db, dataDir, databaseUrl }) {
  if (!databaseUrl) {
    // Reading the files in this process would drop the locks that its server holds on them.
    const files = readdirSync(dataDir).map((name) => join(dataDir, name));
    return (await promisify(execFile)('cat', files, { encoding: 'latin1', maxBuffer: 1e8 })).stdout;
  }
  await sql`checkpoint`.execute(db);
  const { rows } = await sql`select pg_read_binary_file(pg_relation_filepath(oid)) as bytes
    from pg_class where relnamespace = 'public'::regnamespace`.execute(db);
  return rows.map(({ bytes }) => bytes?.toString('latin1')).join();
}

describeOnBothDatabases('students delete', (database) => {
  it('takes back a wrong class list, and spares a student whom a row only half fits', async () => {
    const { server, staff, write } = await openDesk(database);
    const [byId, spared] = [await server.addStudent(), await server.addStudent()];
    const rows = [
      'one@example.com,One,001,all,,a password',
      'two@example.com,Two,002,all,,a password',
    ];
    await staff('import', write('wrong.csv', studentsFile(...rows)));
    const list = write('list.csv', studentsFile(...rows, `${spared.email},Other,003,all`));

    await expect(staff('students', 'delete', '--file', list)).rejects.toThrow(
      /Left out .*4.*erases 2 students/s
    );
    expect(await staff('students', 'delete', '--file', list, '--yes')).toMatch(
      /^Erased 2 students/
    );
    await expect(staff('students', 'delete', '--file', list, '--yes')).rejects.toThrow(
      /names none/
    );
    await staff(
      'students',
      'delete',
      '--file',
      write('ids.csv', `Roll No\n${byId.enrollmentId}`),
      '--yes'
    );
    expect(await server.db.selectFrom('students').select('id').execute()).toEqual([
      { id: spared.id },
    ]);
  });

  it("leaves no byte of the student's, and all of a classmate's, while the server runs", async () => {
    const { server, staff, folder } = await openDesk(database);
    const classmate = await signedIn(server);
    await classmate.start('P1');
    const before = await contentsOf(server.db);

    const student = await signedIn(server, { name: 'Earlier Name' });
    await student.post('/saved-searches', { name: 'Private plan', rank: 4321, year: 2024 });
    const seat = { collegeId: 'C', courseCode: 'MD', quota: 'DNB', courseName: 'MD' };
    const seats = [{ ...seat, collegeName: 'Private plan' }];
    await student.post('/choices/edits', { edits: [{ type: 'add', id: '1', seats }] });
    const { first, second } = await reachEndOfPartTwo(student);
    await student.submit(second);
    await student.scoredResult();
    await issueResetCode(server.db, student);
    await clientOf(server).post('/auth/login', { email: student.email, password: 'wrong' });
    await staff('students', 'edit', student.email, '--name', 'A Later And Longer Name');
    const { id, email, enrollmentId } = student;
    const traces = [
      id,
      email,
      enrollmentId,
      first.id,
      second.id,
      'Earlier Name',
      'Longer Name',
      'Private plan',
    ];
    const foundIn = (bytes) => traces.filter((trace) => bytes.includes(trace));
    expect(foundIn(await storedBytes(server))).toEqual(expect.arrayContaining([email, first.id]));

    await expect(staff('students', 'delete', email)).rejects.toThrow(/erases 1 student.*Add --yes/);
    await expect(staff('students', 'delete', email, 'nobody', '--yes')).rejects.toThrow(
      /No student has/
    );
    expect((await student.get('/result')).status).toBe(200);
    // PostgreSQL keeps deleted rows for as long as an older transaction runs.
    const older =
      database === 'postgres' && sql`select pg_current_xact_id(), pg_sleep(2)`.execute(server.db);
    expect(await staff('students', 'delete', email, enrollmentId, '--yes')).toMatch(
      /^Erased 1 student\./
    );
    await older;

    expect((await student.get('/result')).status).toBe(401);
    expect(await contentsOf(server.db)).toEqual(before);
    expect(foundIn(await storedBytes(server))).toEqual([]);
    expect(await classmate.attempts()).toHaveLength(1);
    if (database === 'postgres') return;
    await staff('backup', join(folder, 'later.db'));
    expect(foundIn(readFileSync(join(folder, 'later.db'), 'latin1'))).toEqual([]);
  });
});
