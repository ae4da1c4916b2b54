import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { expect, it } from 'vitest';

import { takeSampleAssessment } from '../../src/sample/assessment';
import { signedIn } from '../api/client';
import { readCsv } from '../import/office';
import { describeOnBothDatabases } from '../support/databases';
import { openDesk } from './desk';

const firstQuestion = async (student) =>
  (await student.get('/assessment/parts')).body.parts[0].questions[0];

describeOnBothDatabases('staff and the assessment', (database) => {
  it('lets a student start again who was reset with answers still queued', async () => {
    const { server, staff } = await openDesk(database);
    const student = await signedIn(server);
    const { id } = await firstQuestion(student);
    const first = await student.start('P1');
    await student.answer(first, id, '1');
    await expect(staff('students', 'reset-assessment', student.email)).rejects.toThrow(/Add --yes/);
    expect(await student.attempts()).toHaveLength(1);

    await staff('students', 'reset-assessment', student.email, '--yes');
    const second = await student.start('P1');
    expect((await student.answer(first, id, '2')).status).toBe(404);
    expect(await student.attempts()).toMatchObject([{ id: second.id, answers: [] }]);
    await student.answer(second, id, '3');
    expect(await student.attempts()).toMatchObject([{ answers: [{ optionKey: '3' }] }]);
  });

  it('exports progress and results, with no cell that a spreadsheet would run', async () => {
    const { server, staff, folder } = await openDesk(database);
    const names = ['=1+1', '+1', '-1', '@SUM(A1)'];
    const [finished, begun] = await Promise.all(names.map((name) => signedIn(server, { name })));
    await server.db.transaction().execute((trx) => takeSampleAssessment(trx, finished.id));
    await begun.answer(await begun.start('P1'), (await firstQuestion(begun)).id, '1');

    const file = join(folder, 'results.csv');
    await staff('results', 'export', file);
    const byName = Object.fromEntries(readCsv(file).map((row) => [row.name, row]));
    expect(Object.keys(byName).sort()).toEqual(names.map((name) => `'${name}`).sort());
    const { aim, specialtyRanks } = (await finished.get('/result')).body;
    expect(byName["'=1+1"]).toMatchObject({
      part2: 'submitted',
      part2Answered: '71',
      result: 'ready',
      aim,
      specialty3: specialtyRanks[2].specialty,
      score3: String(specialtyRanks[2].score),
    });
    expect(byName["'+1"]).toMatchObject({
      part1: 'in progress',
      part1Answered: '1',
      part2: 'not started',
      result: '',
      score1: '',
    });
    expect(statSync(file).mode & 0o777).toBe(0o600);
    await expect(staff('results', 'export', file)).rejects.toThrow(/exists already/);

    await staff('students', 'reopen-part', finished.email, '1', '--minutes', '5');
    await staff('results', 'export', join(folder, 'reopened.csv'));
    expect(
      readCsv(join(folder, 'reopened.csv')).find(({ name }) => name === "'=1+1")
    ).toMatchObject({
      part1: 'in progress',
      part2: 'submitted',
      result: '',
      aim: '',
    });
  });

  it('loads edited questions for those who have not begun', async () => {
    const { server, staff, folder, write } = await openDesk(database);
    const [early, late] = await Promise.all([signedIn(server), signedIn(server)]);
    const original = await firstQuestion(early);
    await early.start('P1');
    await staff('questions', 'export', join(folder, 'out'));
    expect(await staff('questions', 'load', join(folder, 'out'))).toMatch(
      /142 questions and 30 specialties are in use already/
    );

    const rows = parse(readFileSync(join(folder, 'out/questions.csv')), { bom: true });
    rows[1][rows[0].indexOf('text')] = '- I like lists; long ones.';
    const edited = write('edited.csv', `Our questions\n${stringify(rows, { delimiter: ';' })}`);
    await staff('questions', 'load', edited, '--dry-run');
    expect(await firstQuestion(late)).toEqual(original);
    await staff('questions', 'load', edited);
    expect((await firstQuestion(late)).text).toBe('- I like lists; long ones.');
    expect(await firstQuestion(early)).toEqual(original);

    await expect(staff('questions', 'export', join(folder, 'out'))).rejects.toThrow(
      /exists already/
    );
    await staff('questions', 'export', join(folder, 'again'));
    expect(readCsv(join(folder, 'again/questions.csv'))[0].text).toBe(
      "'- I like lists; long ones."
    );
    expect(await staff('questions', 'load', join(folder, 'again'))).toMatch(/in use already/);
  });

  it('names the line and column of a fault in the key', async () => {
    const { staff, folder, write } = await openDesk(database);
    await staff('questions', 'export', folder);
    const rows = parse(readFileSync(join(folder, 'key.csv')), { bom: true });
    rows[2][1] = '9';
    await expect(
      staff('questions', 'load', write('bad/key.csv', `Title\n\n${stringify(rows)}`))
    ).rejects.toThrow(/key\.csv, line 5, column operating: "9" is not a whole number from 1 to 5/);
    await expect(staff('questions', 'load', write('bad/other.csv', 'a,b\n'))).rejects.toThrow(
      /no header of questions or key/
    );
  });
});
