import { join } from 'node:path';

import { describe, expect, it } from 'vitest';

import { declareQuota } from '../../src/import/quotas';
import { summarise } from '../../src/import/summary';
import { describeOnBothDatabases } from '../support/databases';
import { needs, realDataDir } from '../support/needs';
import { COLLEGES, cutoffsFile, openOffice, studentsFile } from './office';

const list = (year: number, round: number, quota: string) =>
  ['C1', 'C2'].flatMap((college) =>
    ['MED', 'SUR'].flatMap((course) =>
      ['OBC', 'Open'].map(
        (category) => `${college},${course},${year},${round},${quota},${category},5000`
      )
    )
  );
const ROUND_1 = list(2024, 1, 'All India');
const OTHERS = [
  ...list(2024, 1, 'DNB'),
  ...list(2024, 2, 'All India'),
  ...list(2023, 1, 'All India'),
];
const ALL = [...ROUND_1, ...OTHERS].sort();

describeOnBothDatabases('importing the directory', (kind) => {
  async function filledOffice() {
    const office = await openOffice(kind);
    await office.load(cutoffsFile(...ALL));
    return office;
  }

  it('changes nothing when repeated, so phones download nothing', async () => {
    const office = await filledOffice();
    const before = await office.versions();
    const report = await office.load(cutoffsFile(...ALL));
    expect(summarise(report)).toContain('0 added, 0 changed, 0 removed, 32 unchanged');
    expect(await office.versions()).toEqual(before);
  });

  it('corrects a rank and a wrong row of one round, says so, and leaves the rest alone', async () => {
    const office = await filledOffice();
    const before = await office.versions();
    const corrected = [ROUND_1[1].replace('5000', '4321'), ...ROUND_1.slice(2)];
    const report = await office.load(cutoffsFile(...corrected), { replace: true });

    expect(await office.cutoffs()).toEqual([...corrected, ...OTHERS].sort());
    expect(summarise(report)).toContain('0 added, 1 changed, 1 removed, 6 unchanged');
    expect(summarise(report)).toContain(
      'C1 MED, 2024 round 1, All India, Open: closingRank 5000 → 4321'
    );
    expect(summarise(report)).toMatch(
      /Removed, 1 row.*\n {2}C1 MED, 2024 round 1, All India, OBC: closingRank 5000/
    );
    const { years } = await office.versions();
    expect(years[0]).toEqual(before.years[0]);
    expect(years[1]).not.toEqual(before.years[1]);

    await office.undo();
    expect(await office.cutoffs()).toEqual(ALL);
  });

  it("keeps what a file of one college's, course's or category's rows, or of scattered rows, lacks", async () => {
    const office = await filledOffice();
    const selections = [',Open,', ',MED,', 'C1,'].map((word) =>
      ROUND_1.filter((row) => row.includes(word))
    );
    for (const rows of [
      ...selections,
      [ROUND_1[0], ROUND_1[7]],
      ROUND_1.slice(2),
      ROUND_1.slice(1),
    ]) {
      const summary = summarise(await office.load(cutoffsFile(...rows)));
      expect(summary).toContain(`Kept, ${8 - rows.length} row`);
      expect(await office.cutoffs()).toEqual(ALL);
    }
  });

  it('applies a hand-picked patch and removes nothing, however often it is imported', async () => {
    const office = await filledOffice();
    const picked = [ROUND_1[0], ROUND_1[1], ROUND_1[4]];
    const patched = (row) => (picked.includes(row) ? row.replace('5000', '77') : row);
    for (let times = 0; times < 2; times += 1) {
      await office.load(cutoffsFile(...picked.map(patched)));
      expect(await office.cutoffs()).toEqual(ALL.map(patched));
    }
  });

  it('keeps a cutoff that a patch added when the first file is imported again', async () => {
    const office = await openOffice(kind);
    const first = cutoffsFile(...ROUND_1.slice(1));
    for (const file of [first, cutoffsFile(ROUND_1[0]), first]) await office.load(file);
    expect(await office.cutoffs()).toEqual(ROUND_1);
  });

  it("removes a college's other seats only when told to replace", async () => {
    const office = await openOffice(kind);
    const all = ['C1', 'C2', 'C3'].flatMap((id) => [`${id},MED,4`, `${id},SUR,4`]);
    const removedBy = async (rows, options?) =>
      (await office.load(['collegeId,courseCode,seats', ...rows].join('\n'), options)).outcomes
        .seats.removed;
    await removedBy(all);
    expect(await removedBy(all.slice(1))).toHaveLength(0);
    expect(await removedBy(all.slice(1, 4), { replace: true })).toHaveLength(1);
  });

  it('names an unknown college once, however many rows have it', async () => {
    const rows = ROUND_1.map((row) => row.replace('C2', 'C9'));
    await expect((await openOffice(kind)).load(cutoffsFile(...rows))).rejects.toThrow(
      /Mend 1 problem .*line 6, column collegeId/s
    );
  });

  it('removes the rest of a list only when told to replace, and leaves other lists alone', async () => {
    const office = await filledOffice();
    await office.load(cutoffsFile(...ROUND_1.slice(1)));
    expect(await office.cutoffs()).toEqual(ALL);
    await office.load(cutoffsFile(ROUND_1[0]), { replace: true });
    expect(await office.cutoffs()).toEqual([ROUND_1[0], ...OTHERS].sort());
  });

  it('shows removals in a dry run, and saves nothing', async () => {
    const office = await filledOffice();
    const paths = [
      office.write('a.csv', cutoffsFile(...ROUND_1.slice(1))),
      office.write('b.csv', studentsFile('one@example.com,One,1,all,,')),
    ];
    const report = await office.loadPaths(paths, { dryRun: true, replace: true });
    expect(summarise(report)).toMatch(
      /Would be removed, 1 row.*\n {2}C1 MED, 2024 round 1, All India, OBC/
    );
    expect(await office.cutoffs()).toEqual(ALL);
    expect(await office.students()).toEqual([]);
  });

  it('keeps the facts for which a file has no column, or a blank cell', async () => {
    const office = await openOffice(kind);
    await office.load(
      "id,name,state,city,established\nC1,'); drop table colleges; --,Bihar,,N/A\n"
    );
    const [first, ...others] = await office.colleges();
    expect(first).toEqual({
      id: 'C1',
      name: "'); drop table colleges; --",
      state: 'Bihar',
      city: 'Patna',
      management: 'government',
      established: 1946,
    });
    expect(others).toHaveLength(2);
    await office.load('id,name,state,city\nC1,Amber,Bihar,None\n');
    expect((await office.colleges())[0]).toMatchObject({ city: null, established: 1946 });
  });

  it('corrects seats, of which a blank erases none', async () => {
    const office = await openOffice(kind);
    await office.load('collegeId,courseCode,seats\nC1,MED,4\nC1,SUR,3\nC2,MED,2\n');
    await office.load('collegeId,courseCode,seats\nC1,MED,\nC2,MED,none\n', { replace: true });
    expect(await office.db.selectFrom('seats').selectAll().orderBy('collegeId').execute()).toEqual([
      { collegeId: 'C1', courseCode: 'MED', seats: 4 },
      { collegeId: 'C2', courseCode: 'MED', seats: null },
    ]);
  });

  it('saves no file when one of them has a fault', async () => {
    const office = await openOffice(kind);
    const before = await office.colleges();
    const paths = [
      office.write('a.csv', COLLEGES.replace('Amber', 'Ember')),
      office.write(
        'b.csv',
        cutoffsFile(ROUND_1[0], ROUND_1[0].replace('5000', '1'), 'C9,MED,2024,1,DNB,SC,5')
      ),
      office.write('c.csv', 'id,name,state\nc2,Banyan,Kerala\n'),
    ];
    const message = await office.loadPaths(paths).catch((error) => error.message);
    expect(message).toMatch(
      /b\.csv, line 3, column closingRank: the same row is in .*b\.csv, line 2/
    );
    expect(message).toMatch(/b\.csv, line 4, column collegeId: there is no college "C9"/);
    expect(message).toMatch(
      /c\.csv, line 2, column id: "c2" differs from "C2" only in letter case/
    );
    expect(await office.colleges()).toEqual(before);
  });

  it('refuses an unknown quota until it is declared', async () => {
    const office = await openOffice(kind);
    const file = cutoffsFile('C1,MED,2024,1,bihar state quota,Open,9');
    await expect(office.load(file)).rejects.toThrow(/line 2, column quota: .*quotas add/);
    await declareQuota(office.db, 'Bihar State');
    await office.load(file);
    expect(await office.cutoffs()).toEqual(['C1,MED,2024,1,Bihar State,Open,9']);
    await expect(declareQuota(office.db, 'AIQ')).rejects.toThrow(
      /known already, as the quota "All India"/
    );
  });

  it('lets only one of two imports that planned from the same data save', async () => {
    const office = await openOffice(kind);
    const outcomes = await Promise.allSettled(
      ['100', '200'].map((rank) =>
        office.loadPaths([
          office.write(`${rank}.csv`, cutoffsFile(`C1,MED,2024,1,DNB,Open,${rank}`)),
          // Hashing holds each import between its plan and its transaction.
          office.write(
            `${rank}s.csv`,
            studentsFile(
              ...Array.from(
                { length: 20 },
                (_, at) => `${rank}.${at}@example.com,A,${rank}-${at},all,,`
              )
            )
          ),
        ])
      )
    );
    expect(
      outcomes.flatMap((outcome) => (outcome.status === 'rejected' ? [outcome.reason.message] : []))
    ).toEqual([expect.stringMatching(/another command changed the data/)]);
    expect(await office.students()).toHaveLength(20);
  });

  describe.runIf(needs('the real closing ranks', realDataDir))('with real data', () => {
    it('stores every row, and finds them all unchanged the second time', async () => {
      const office = await openOffice(kind, { empty: true });
      const counts = (report, which) =>
        Object.values(report.outcomes).map((outcome) => outcome[which]);
      const first = await office.loadPaths([join(realDataDir, 'mcc')]);
      expect(counts(first, 'added')).toEqual([1640, 100, 8714, 70_814]);
      expect(first.notes).toEqual([expect.stringMatching(/Passed over .*README\.md/)]);
      expect(await office.cutoffs()).toContain(
        '700107,DIP-ANAESTHESIOLOGY,2024,1,All India,OBC,29701'
      );
      const second = await office.loadPaths([join(realDataDir, 'mcc')]);
      expect(counts(second, 'unchanged')).toEqual(counts(first, 'added'));
    });
  });
});
