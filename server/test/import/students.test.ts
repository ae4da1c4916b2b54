import { existsSync, readFileSync, readdirSync, statSync } from 'node:fs';
import { dirname } from 'node:path';

import { sql } from 'kysely';
import { expect, it } from 'vitest';

import { verifyPassword } from '../../src/auth/passwords';
import { summarise } from '../../src/import/summary';
import { takeSampleAssessment } from '../../src/sample/assessment';
import { describeOnBothDatabases } from '../support/databases';
import { openOffice, readCsv, studentsFile } from './office';

const passwordsOf = (report) => /passwords are in (.*)\. Hand/.exec(summarise(report))[1];

it('leaves no passwords behind when the commit fails', async () => {
  const office = await openOffice('sqlite', { empty: true });
  await sql`create table trap (id text references colleges (id) deferrable initially deferred)`.execute(
    office.db
  );
  await sql`create trigger spring after insert on students begin insert into trap values ('none'); end`.execute(
    office.db
  );
  const passwordsFile = `${office.folder}/passwords.csv`;
  await expect(
    office.load(studentsFile('one@example.com,One,1'), { passwords: passwordsFile })
  ).rejects.toThrow(/FOREIGN KEY/);
  expect(await office.students()).toEqual([]);
  expect(existsSync(passwordsFile)).toBe(false);
});

describeOnBothDatabases('importing students', (kind) => {
  const open = () => openOffice(kind, { empty: true });

  it('makes exactly one student of a roster with semicolons, a byte-order mark and a blank last line', async () => {
    const office = await open();
    const { notes } = await office.load(
      '\ufeffemail;name;enrollmentId\r\nOne@Example.com;Student One;E-1\r\n\r\n',
      { entitlements: [] }
    );
    expect(await office.students()).toMatchObject([
      {
        email: 'one@example.com',
        name: 'Student One',
        enrollmentId: 'E-1',
        active: 1,
        entitlements: '',
      },
    ]);
    expect(notes[0]).toMatch(/locked for 1 new student/);
  });

  it("keeps an ID's leading zeros, and reports the shortened ID as a conflict", async () => {
    const office = await open();
    const file = studentsFile('one@example.com,One,001234,colleges,,');
    await office.load(file);
    const first = await office.students();
    expect(first).toMatchObject([{ enrollmentId: '001234' }]);
    expect(summarise(await office.load(file))).toContain(
      '0 added, 0 changed, 0 removed, 1 unchanged'
    );

    for (const row of [
      'one@example.com,One,1234',
      'uno@example.com,One,1234',
      'uno@example.com,One,001234',
    ]) {
      await expect(office.load(studentsFile(row))).rejects.toThrow(
        /line 2, column enrollmentId: .* conflicts with "001234" for one@example\.com/
      );
    }
    expect(await office.students()).toEqual(first);
  });

  it('refuses two new students with one ID', async () => {
    const file = studentsFile('one@example.com,One,7', 'two@example.com,Two,007');
    await expect((await open()).load(file)).rejects.toThrow(/line 3, column enrollmentId/);
  });

  it('writes generated passwords, and only those, to a private file of their own', async () => {
    const office = await open();
    const first = await office.load(
      studentsFile('one@example.com,=1+1,1,all,,', 'two@example.com,Two,2,all,,chosen by staff')
    );
    const second = await office.load(studentsFile('three@example.com,Three,3,all,,'));
    const [one, , two] = await office.students();

    const [row, ...others] = readCsv(passwordsOf(first));
    expect(others).toEqual([]);
    expect(row).toMatchObject({ email: 'one@example.com', name: "'=1+1" });
    expect(await verifyPassword(one.passwordHash, row.password)).toBe(true);
    expect(await verifyPassword(two.passwordHash, 'chosen by staff')).toBe(true);
    expect(statSync(passwordsOf(first)).mode & 0o777).toBe(0o600);
    expect(dirname(passwordsOf(first))).toBe(office.folder);
    expect(summarise(first)).not.toContain(row.password);
    expect(readCsv(passwordsOf(second))).toMatchObject([{ email: 'three@example.com' }]);
  });

  it('makes no account when the passwords cannot be written, and overwrites no file', async () => {
    const office = await open();
    const passwordsFile = office.write('passwords.csv', 'earlier passwords');
    await expect(
      office.load(studentsFile('one@example.com,One,1'), { passwords: passwordsFile })
    ).rejects.toThrow(/exists already/);
    expect(await office.students()).toEqual([]);
    expect(readFileSync(passwordsFile, 'utf8')).toBe('earlier passwords');
  });

  it('corrects a student without touching the password, the attempts or a disabled account', async () => {
    const office = await open();
    await office.load(studentsFile('one@example.com,One,1,all,no,first password'));
    const [before] = await office.students();
    await office.db.transaction().execute((trx) => takeSampleAssessment(trx, before.id));

    const report = await office.load(
      studentsFile('one@example.com,Uno,1,colleges,,second password')
    );
    expect(await office.students()).toEqual([{ ...before, name: 'Uno', entitlements: 'colleges' }]);
    expect(await office.db.selectFrom('answers').selectAll().execute()).toHaveLength(142);
    expect(summarise(report)).toContain(
      'name One → Uno, entitlements colleges rankScope assessment → colleges'
    );
    expect(summarise(report)).toContain('The password in the file was not used for 1 student');

    await office.load('email,name,enrollmentId\none@example.com,One,1\n');
    expect(await office.students()).toEqual([{ ...before, entitlements: 'colleges' }]);
    expect(readdirSync(office.dataDir).filter((name) => name.startsWith('passwords'))).toEqual([]);
  });

  it('passes over its own passwords when their folder is imported, and says to delete them', async () => {
    const office = await open();
    const first = await office.load(studentsFile('one@example.com,One,1,all'));
    office.write('file.csv', studentsFile('one@example.com,Uno,1,all'));
    expect(summarise(await office.loadPaths([office.folder]))).toContain(
      `${passwordsOf(first)} still holds passwords`
    );
    expect(await office.students()).toMatchObject([{ name: 'Uno' }]);
  });

  it("takes an institute's own headings, and asks which features to give", async () => {
    const office = await open();
    await office.load(
      'email,name,enrollmentId,Roll No,features\none@example.com,One,E1,77,assessment\n'
    );
    const file =
      'Our batch\nS.No,Roll No,Student Name,Email ID\n1,E1,One,one@example.com\n2,E2,Two,two@example.com\n';
    await expect(office.load(file)).rejects.toThrow(/no column of features.*--features all/);
    expect(await office.students()).toHaveLength(1);

    await office.load(file, { entitlements: ['colleges'] });
    expect(await office.students()).toMatchObject([
      { enrollmentId: 'E1', entitlements: 'assessment' },
      { enrollmentId: 'E2', entitlements: 'colleges' },
    ]);
  });

  it('keeps the features for a blank cell, removes them for "none", and cleans a stored ID', async () => {
    const office = await open();
    await office.load(studentsFile('one@example.com,One,B1,all'));
    await office.db.updateTable('students').set({ enrollmentId: '\u202aB1\u202c' }).execute();
    await office.load(studentsFile('one@example.com,Uno,\u202aB1\u202c,'));
    expect(await office.students()).toMatchObject([
      { name: 'Uno', enrollmentId: 'B1', entitlements: 'colleges rankScope assessment' },
    ]);
    await office.load(studentsFile('one@example.com,Uno,B1,none'));
    expect(await office.students()).toMatchObject([{ entitlements: '' }]);
  });

  it('enables a disabled student only when staff say so', async () => {
    const office = await open();
    const file = studentsFile('one@example.com,One,1,all,yes', 'two@example.com,Two,2,all,no');
    await office.load(file);
    await office.db.updateTable('students').set({ active: 0 }).execute();

    expect(summarise(await office.load(file))).toMatch(
      /Still disabled: 1 student .*\(one@example\.com\).*--enable/
    );
    expect(await office.students()).toMatchObject([{ active: 0 }, { active: 0 }]);
    await office.load(file, { enable: true });
    expect(await office.students()).toMatchObject([{ active: 1 }, { active: 0 }]);
  });

  it('gives repeaters their new IDs in one step, also IDs that others give up', async () => {
    const office = await open();
    await office.load(
      studentsFile('a@example.com,A,01', 'b@example.com,B,02', 'c@example.com,C,03')
    );
    const before = await office.students();
    const next = studentsFile('a@example.com,A,02', 'd@example.com,D,01', 'b@example.com,B,04');
    await expect(office.load(next)).rejects.toThrow(/Mend 2 problems[^]*add --new-ids/);
    for (const wrong of ['a@example.com,A,03', 'a@example.com,A,1']) {
      await expect(office.load(studentsFile(wrong), { newIds: true })).rejects.toThrow(
        /conflicts with/
      );
    }
    expect(await office.students()).toEqual(before);

    expect(summarise(await office.load(next, { newIds: true }))).toContain(
      'a@example.com: enrollmentId 01 → 02'
    );
    expect(await office.students()).toMatchObject([
      { ...before[0], enrollmentId: '02' },
      { ...before[1], enrollmentId: '04' },
      before[2],
      { enrollmentId: '01' },
    ]);
  });

  it.each([
    ['the same list', 'one@example.com,One,7,all'],
    ['a list with a like ID', 'two@example.com,Two,007,all'],
  ])('says so plainly when %s is imported at the same time', async (_, row) => {
    const office = await open();
    const paths = ['one@example.com,One,7,all', row].map((line, at) =>
      office.write(`${at}.csv`, studentsFile(line))
    );
    const runs = await Promise.allSettled(paths.map((path) => office.loadPaths([path])));
    expect(runs.flatMap(({ reason }) => reason?.message ?? [])).toEqual([
      expect.stringMatching(/^Nothing was imported: another command changed .* meanwhile/),
    ]);
    expect(await office.students()).toHaveLength(1);
    expect(readdirSync(office.folder).filter((name) => name.startsWith('passwords'))).toHaveLength(
      1
    );
  });

  it('refuses a short password without repeating it', async () => {
    const message = await (
      await open()
    )
      .load(studentsFile('one@example.com,One,1,all,,qzx7'))
      .catch((error) => error.message);
    expect(message).toMatch(/line 2, column password: Use at least 8/);
    expect(message).not.toContain('qzx7');
  });
});
