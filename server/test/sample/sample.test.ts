import { describe, expect, it } from 'vitest';

import { DEFAULT_QUOTAS, MAX_RANK, SEAT_CATEGORIES } from '@mcg/core';

import { loadQuestionSet } from '../../src/assessment/questionSets';
import { scoreAssessment } from '../../src/assessment/scoring';
import { exportFolder } from '../../src/import/exportFolder';
import { summarise } from '../../src/import/summary';
import { renewSampleSignIns } from '../../src/sample/accounts';
import { generateSampleDirectory } from '../../src/sample/directory';
import { acceptsSample, seedSample } from '../../src/sample/seed';
import { clientOf, startServer } from '../api/client';
import { COLLEGES, cutoffsFile, openOffice, studentsFile } from '../import/office';
import { describeOnBothDatabases } from '../support/databases';

const distinct = (rows, column) => [...new Set(rows.map((row) => row[column]))];

describe('the sample directory', () => {
  const sample = generateSampleDirectory();

  it('depends on its seed alone', () => {
    expect(generateSampleDirectory()).toEqual(sample);
    expect(generateSampleDirectory(1)).not.toEqual(sample);
  });

  it('has the shape of real data, holes included', () => {
    const { colleges, seats, cutoffs } = sample;
    expect(colleges).toHaveLength(60);
    expect(distinct(colleges, 'name')).toHaveLength(58);
    for (const fact of ['city', 'management', 'established'])
      expect(distinct(colleges, fact)).toContain(null);
    expect(distinct(seats, 'seats')).toContain(null);
    expect(distinct(cutoffs, 'collegeId')).toHaveLength(60);
    expect(distinct(cutoffs, 'year').sort()).toEqual([2023, 2024]);
    expect(distinct(cutoffs, 'round').sort()).toEqual([1, 2, 3, 4, 5]);
    expect(distinct(cutoffs, 'category').sort()).toEqual([...SEAT_CATEGORIES].sort());
    expect(distinct(cutoffs, 'quota')).toEqual(
      expect.arrayContaining([...DEFAULT_QUOTAS, 'NRI', 'Delhi University', 'Armed Forces'])
    );
    expect(Math.max(...distinct(cutoffs, 'closingRank'))).toBeLessThan(MAX_RANK);
  });

  it('shows Riverside Medical College with an Open cutoff for every course in both years', () => {
    const { id } = sample.colleges.find(({ name }) => name === 'Riverside Medical College');
    const courses = sample.seats.filter(({ collegeId }) => collegeId === id);
    const open = sample.cutoffs.filter(
      (row) => row.collegeId === id && row.category === 'Open' && row.round === 1
    );
    expect(courses.length).toBeGreaterThanOrEqual(20);
    expect(open).toHaveLength(courses.length * 2);
  });

  it('passes every check of the import', async () => {
    const office = await openOffice('sqlite', { empty: true });
    const seeded = await openOffice('sqlite', { empty: true });
    await seedSample(seeded.db);
    await exportFolder(seeded.db, seeded.folder);
    const { notes, listings, outcomes } = await office.loadPaths([seeded.folder]);
    expect(notes).toEqual(['New aliases for 1 college.']);
    expect(listings.flatMap(({ rows }) => rows)).toEqual([]);
    expect(outcomes.cutoffs.added).toBe(sample.cutoffs.length);
    expect(outcomes.costs.added).toBe(sample.costs.length);
  });
});

describeOnBothDatabases('the sample', (database) => {
  it('gives four sign-ins that show what they promise', async () => {
    const server = await startServer({ database });
    const accounts = await seedSample(server.db);
    const signIn = ({ email, password }) =>
      clientOf(server).post('/auth/login', { email, password });

    expect((await signIn(accounts.everything)).body.user.entitlements).toHaveLength(3);
    expect((await signIn(accounts.collegesOnly)).body.user.entitlements).toEqual(['colleges']);
    expect((await signIn(accounts.disabled)).body.code).toBe('account_disabled');

    const finisher = clientOf(server, (await signIn(accounts.withResult)).body.token);
    expect((await finisher.get('/directory')).body).toMatchObject({
      sample: true,
      years: [{ year: 2024 }, { year: 2023 }],
    });
    const attempts = await finisher.attempts();
    const picks = new Map(
      attempts.flatMap(({ answers }) =>
        answers.map(({ questionId, optionKey }) => [questionId, optionKey])
      )
    );
    const findings = scoreAssessment(
      (await loadQuestionSet(server.db, attempts[0].questionSetId)).set,
      picks
    );
    expect((await finisher.get('/result')).body).toMatchObject({
      ...findings,
      state: 'ready',
      caveats: [],
    });

    const [renewed] = await renewSampleSignIns(server.db);
    expect((await signIn(accounts.everything)).status).toBe(401);
    expect((await signIn(renewed)).status).toBe(200);
  });

  it('goes at the first import that is saved, and never comes back', async () => {
    const office = await openOffice(database, { empty: true });
    await seedSample(office.db);
    const onSample = cutoffsFile('sample-01,MD-PATHOLOGY,2024,1,All India,Open,5');
    await expect(office.load(onSample)).rejects.toThrow(
      /there is no college .* the sample does not count/
    );
    expect(summarise(await office.load(COLLEGES, { dryRun: true }))).toContain(
      'Would be removed: the sample'
    );
    expect(await office.colleges()).toHaveLength(60);

    const report = await office.load(studentsFile('student@example.com,Real Student,1,all'));
    expect(summarise(report)).toContain('Removed: the sample colleges and the sample accounts.');
    expect(await office.students()).toMatchObject([{ name: 'Real Student', sample: 0 }]);
    expect(await office.colleges()).toEqual([]);
    expect((await office.versions()).years).toEqual([]);
    expect(await office.db.selectFrom('directory').select('sample').execute()).toEqual([
      { sample: 0 },
    ]);
    expect(await renewSampleSignIns(office.db)).toEqual([]);

    await office.db.deleteFrom('students').execute();
    expect(await acceptsSample(office.db)).toBe(false);
    await expect(seedSample(office.db)).rejects.toThrow(/only into a new, empty database/);
  });
});
