import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import fc from 'fast-check';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';

import { readDraft } from '../../src/directory/edit/draft';
import { saveDraft } from '../../src/directory/edit/save';
import { exportFolder } from '../../src/import/exportFolder';
import { kindsWith } from '../../src/import/kinds';
import { planDirectory } from '../../src/import/plan/directory';
import { Problems } from '../../src/import/problems';
import { readInputs } from '../../src/import/read/inputs';
import { summarise } from '../../src/import/summary';
import { signedIn } from '../api/client';
import { openDesk } from '../staff/desk';
import { contentsOf } from '../support/contents';
import { describeOnBothDatabases } from '../support/databases';
import { needs, realDataDir } from '../support/needs';
import { cutoffsFile, openFolder, openOffice, readCsv } from './office';

// All of these institutes are invented.
const AMBER = 'AMBER VALLEY MEDICAL COLLEGE,AMBER VALLEY MEDICAL COLLEGE, RAJASTHAN, 324005';
const AMBER_LATER = 'Amber Valley Medical College, 12 Quarry Lane, Kota, Rajasthan, 324005';
const AMBER_RENAMED = 'Opal Institute of Medical Sciences, 12 Quarry Lane, Kota, Rajasthan, 324005';
const STATE = 'GOVT MEDICAL COLLEGE, dean@example.org, Kerala, 680001';
const LANTERN = 'Lantern Hospital, Harbour Crescent, Chennai, Tamil Nadu, 600006';
const LANTERN_TOO = 'Lantern Hospital, Windmill Gardens, Chennai, Tamil Nadu, 600006';
const LANTERN_VAGUE = 'Lantern Hospital, Tamil Nadu, 600006';
const TEXTS = [AMBER, AMBER_LATER, AMBER_RENAMED, STATE, LANTERN, LANTERN_TOO, LANTERN_VAGUE];

const LIST = `Institute Code,Institute
700001,"${AMBER_LATER}"
700002,"${STATE}"
900002,"${STATE}"
700003,"${LANTERN}"
`;
const MEDICINE = 'M.D. (GENERAL MEDICINE)';
const COURSES = [MEDICINE, 'MD IN GENERAL MEDICINE', '(NBEMS) PAEDIAT RICS'];

type Allotment = [rank: number, institute: string, course?: string, round?: number];
const allotmentsFile = (...rows: Allotment[]) =>
  [
    'ALL INDIA RANK,QUOTA,COLLEGE/INSTITUTE,COURSE,CATEGORY,ROUND,YEAR',
    ...rows.map(
      ([rank, institute, course = MEDICINE, round = 1]) =>
        `${rank},ALL INDIA,"${institute}","${course}",OPEN,AIQ_R${round},2024`
    ),
  ].join('\n');
const cutoff = (id: string, rank: number, course = 'MD-GENERAL-MEDICINE') =>
  `${id},${course},2024,1,All India,Open,${rank}`;

const emptyOffice = () => openOffice('sqlite', { empty: true });

async function exported(db) {
  const { folder } = openFolder();
  await exportFolder(db, folder);
  const files = readdirSync(folder).map((name) => [name, readFileSync(join(folder, name), 'utf8')]);
  return { folder, files: Object.fromEntries(files) };
}

let tables: string[] | undefined;

/** Every row but those that say when the directory changed. Listing the tables is slow. */
async function dataOf(db) {
  tables ??= Object.keys(await contentsOf(db)).filter(
    (table) => !/^(directory|cutoffYears|lastChange|tokens)$/.test(table)
  );
  const contents = {};
  for (const table of tables) {
    const { rows } = await sql`select * from ${sql.table(table)}`.execute(db);
    contents[table] = rows.map((row) => JSON.stringify(row)).sort();
  }
  return contents;
}

describe('allotments', () => {
  it('make colleges, courses and closing ranks by themselves', async () => {
    const office = await emptyOffice();
    await office.load(
      allotmentsFile([5, AMBER], [9, AMBER_LATER, COURSES[1]], [7, AMBER], [8, STATE])
    );
    const colleges = (await office.colleges()).sort((a, b) => a.name.localeCompare(b.name));
    expect(colleges).toMatchObject([
      {
        name: 'Amber Valley Medical College',
        city: 'Kota',
        state: 'Rajasthan',
        management: 'government',
      },
      { name: 'Government Medical College, Thrissur', city: 'Thrissur', state: 'Kerala' },
    ]);
    expect(await office.cutoffs()).toEqual(
      [cutoff(colleges[0].id, 9), cutoff(colleges[1].id, 8)].sort()
    );
  });

  it('never join two branches through a text that fits both', async () => {
    const office = await emptyOffice();
    await office.load(allotmentsFile([1, LANTERN], [2, LANTERN_TOO], [3, LANTERN_VAGUE]));
    expect(await office.cutoffs()).toHaveLength(3);
  });

  it('tell branches in one town, and hospitals of a plain name, apart by name', async () => {
    const office = await emptyOffice();
    const texts = [
      'Lantern Hospital, 4 Mill Road, Old Harbour, Chennai, Tamil N, Tamil Nadu, 600006',
      'Lantern Hospital, Windmill Gardens Chennai, Tamil Nadu, 600081',
      'General Hospital, General Hospital Opalur Salem District, Tamil Nadu, 636401',
    ];
    await office.load(allotmentsFile(...texts.map((text): Allotment => [1, text])));
    expect((await office.colleges()).map(({ name }) => name).sort()).toEqual([
      'General Hospital, Opalur',
      'Lantern Hospital, Old Harbour, Chennai',
      'Lantern Hospital, Windmill Gardens, Chennai',
    ]);
  });

  it('say so when they disagree with a stored round, as a mislabelled file does', async () => {
    const office = await emptyOffice();
    const first = allotmentsFile([90, AMBER], [50, LANTERN]);
    const agreeing = [first, first, allotmentsFile([95, AMBER, MEDICINE, 2])];
    for (const file of agreeing) expect((await office.load(file)).warnings).toEqual([]);
    const report = await office.load(allotmentsFile([95, AMBER], [40, LANTERN], [7, STATE]));
    expect(summarise(report)).toMatch(
      /Round 1 of 2024 was loaded before.* 2 closing ranks of it, and add 1\..*\n.* undo$/
    );
  });

  it("go to a text's second code for DNB, and to a course that staff named their own way", async () => {
    const office = await emptyOffice();
    await office.load(LIST);
    await office.load('code,name,degree\nMED,Internal Medicine,M.D.\n');
    await office.load(allotmentsFile([1, STATE], [2, STATE, COURSES[2]]));
    expect(await office.cutoffs()).toEqual([
      cutoff('700002', 1, 'MED'),
      cutoff('900002', 2, 'DNB-PAEDIATRICS'),
    ]);
  });

  it('lower a closing rank only with --replace, since a file may be a part of its round', async () => {
    const office = await emptyOffice();
    await office.load(LIST);
    await office.load(allotmentsFile([90, AMBER], [50, LANTERN]));
    const part = allotmentsFile([10, AMBER]);
    expect(summarise(await office.load(part))).toMatch(/Open: 90, not 10\n.*--replace/);
    expect(await office.cutoffs()).toEqual([cutoff('700001', 90), cutoff('700003', 50)]);
    await office.load(part, { replace: true });
    await office.load(part);
    expect(await office.cutoffs()).toEqual([cutoff('700001', 10)]);
  });

  it("leave staff's corrections alone, also when the college gets its code", async () => {
    const office = await emptyOffice();
    const file = allotmentsFile([90, AMBER]);
    await office.load(file);
    const [{ id }] = await office.colleges();
    await office.load(`id,name,state,city,aliases\n${id},Amber College,Rajasthan,none,AVMC\n`);
    await office.load(cutoffsFile(cutoff(id, 80)));
    for (const later of [file, LIST, file, LIST]) await office.load(later);
    expect((await office.colleges())[0]).toMatchObject({ id: '700001', name: 'Amber College' });
    expect(await office.cutoffs()).toEqual([cutoff('700001', 80)]);
    expect((await exported(office.db)).files['colleges.csv']).toMatch(/700001,.*,AVMC\n/);
  });

  it('give the same data in any order and on repeating, export back to it, and can be undone', async () => {
    const row = fc.tuple(
      fc.integer({ min: 1, max: 50 }),
      fc.constantFrom(...TEXTS),
      fc.constantFrom(...COURSES),
      fc.integer({ min: 1, max: 2 })
    );
    const lists = fc.array(fc.array(row, { minLength: 1, maxLength: 8 }), {
      minLength: 2,
      maxLength: 3,
    });
    const orders = fc.tuple(lists, fc.boolean()).chain(([rows, listed]) => {
      const files = [...rows.map((list) => allotmentsFile(...list)), ...(listed ? [LIST] : [])];
      return fc.shuffledSubarray(files, { minLength: files.length });
    });
    const property = fc.asyncProperty(orders, async (files) => {
      const [apart, together, copy] = [
        await emptyOffice(),
        await emptyOffice(),
        await emptyOffice(),
      ];
      for (const file of files) {
        const before = await dataOf(apart.db);
        if ((await apart.load(file)).changesDirectory) await apart.undo();
        expect(await dataOf(apart.db)).toEqual(before);
        await apart.load(file);
      }
      await together.loadPaths(
        files.toReversed().map((file, at) => together.write(`${at}.csv`, file))
      );
      const { folder, files: written } = await exported(apart.db);
      expect((await exported(together.db)).files).toEqual(written);
      await copy.loadPaths([folder]);
      expect((await exported(copy.db)).files).toEqual(written);
      for (const file of files) expect((await copy.load(file)).changesDirectory).toBe(false);
    });
    await fc.assert(property, { seed: 1, numRuns: 8 });
  });
});

describeOnBothDatabases("staff's decisions", (kind) => {
  it('are asked for, remembered, served, exported and undone', async () => {
    const { server, staff, write, folder } = await openDesk(kind);
    const load = (content: string, ...options: string[]) =>
      staff('import', write('file.csv', content), ...options);
    async function undoable(change: () => Promise<unknown>) {
      const before = await dataOf(server.db);
      await change();
      expect(await dataOf(server.db)).not.toEqual(before);
      await expect(staff('undo')).rejects.toThrow(/^This takes back the .* Add --yes/);
      await staff('undo', '--yes');
      expect(await dataOf(server.db)).toEqual(before);
      await expect(staff('undo', '--yes')).rejects.toThrow(/nothing to undo/);
      await change();
    }
    const student = await signedIn(server);
    const served = async (path: string) => (await student.get(path)).body;
    const ranks = async () =>
      (await served('/cutoffs')).items.map((row) => `${row.collegeId} ${row.closingRank}`);

    const odd = 'MD (MOUNTAIN MED.)';
    const allotments = allotmentsFile(
      [5, AMBER],
      [9, AMBER_RENAMED],
      [7, LANTERN_TOO],
      [3, STATE, odd],
      [4, STATE, odd]
    );
    await load(LIST);
    expect((await served('/directory')).colleges).toEqual([]);
    await expect(load(allotments)).rejects.toThrow(/Mend 1 problem.*line 5.*teach "MD \(MOUNTAIN/s);
    await staff('teach', 'md (mount ain med)', 'MD', 'Mountain Medicine');
    await undoable(() => load(allotments));

    await load('id,name,state\n900002,Named by Staff,Kerala\n');
    const shown = (await served('/directory')).colleges.map(({ id }) => id);
    expect(shown.filter((id) => /^\d/.test(id)).sort()).toEqual(['700001', '700002', '900002']);

    await staff('review', join(folder, 'review.csv'));
    const pairs = readCsv(join(folder, 'review.csv'));
    const [lantern, renamed] = pairs.map(({ collegeId }) => collegeId);
    expect(pairs.map(({ otherCollegeId }) => otherCollegeId)).toEqual(['700003', '700001']);
    const answers = (...rows: string[]) => ['same,collegeId,otherCollegeId', ...rows].join('\n');
    await expect(load(answers(`yes,${renamed},700001`, `yes,${renamed},700003`))).rejects.toThrow(
      /would join 700001 and 700003/
    );
    await undoable(() =>
      load(answers(`Yes,${renamed},700001`, `no,${lantern},700003`, ',700002,700003'))
    );
    expect(await ranks()).toEqual(['700001 9', '700002 4', `${lantern} 7`]);
    expect(await staff('review', join(folder, 'again.csv'))).toMatch(/^No pair/);

    await staff('quotas', 'add', 'Staff Seats');
    await undoable(() =>
      load(cutoffsFile('700001,MD-GENERAL-MEDICINE,2024,2,Staff Seats,Open,70'))
    );
    await undoable(() => load('id,name,state,aliases\n700001,=Amber,Rajasthan,"AVMC, Opal"\n'));
    const costs =
      'college code,course,fee,stipend\n700001,MD Internal Medicine,"1,25,000/-",0\n799999,,5000,\n';
    await undoable(async () =>
      expect(await load(costs)).toMatch(/costs of 1 college not in.*799999.*Not known, 1 cell/s)
    );
    await undoable(() => staff('merge', '700001', '700003', '--yes'));
    for (const again of [LIST, allotments, costs]) expect(await load(again)).not.toContain('undo');
    expect(await served('/directory')).toMatchObject({
      colleges: expect.arrayContaining([
        expect.objectContaining({ id: '700003', aliases: ['AVMC', 'Opal'] }),
      ]),
      mergedColleges: { 700001: '700003', [renamed]: '700003' },
      costs: [
        { collegeId: '700003', courseCode: 'MD-GENERAL-MEDICINE', quota: null, low: 125_000 },
      ],
    });

    await staff('export', join(folder, 'out'));
    await expect(staff('export', join(folder, 'out'))).rejects.toThrow(/not empty/);
    const copy = await openOffice(kind, { empty: true });
    await copy.loadPaths([join(folder, 'out')]);
    expect((await exported(copy.db)).files).toEqual((await exported(server.db)).files);
    for (const again of [LIST, allotments])
      expect((await copy.load(again)).changesDirectory).toBe(false);
    await expect(copy.loadPaths([write('out/matching.json', '{"quotas":1}')])).rejects.toThrow(
      /not as "export" writes it/
    );

    await undoable(() => load(allotmentsFile([2, AMBER]), '--replace'));
    expect(await ranks()).toEqual(['700003 2', '700003 70']);
    await expect(staff('quotas', 'remove', 'staff seats')).rejects.toThrow(/used by 1 cutoff/);
    await undoable(() => staff('remove', 'cutoffs', '2024', '--quota', 'staff seats', '--yes'));
    await undoable(() => staff('quotas', 'remove', 'staff seats'));
    expect(await ranks()).toEqual(['700003 2']);
    await undoable(() => staff('remove', 'college', '700003', '--yes'));
    expect(await served('/directory')).toMatchObject({ costs: [], years: [], mergedColleges: {} });
  });
});

describe.runIf(needs("MCC's own files", realDataDir))("MCC's own files", () => {
  const real = (path: string) => join(realDataDir, path);
  const expected = () =>
    readCsv(real('mcc/cutoffs-2024.csv')).map((row) => Object.values(row).join());
  const withoutCollege = (rows: string[]) => rows.map((row) => row.replace(/^[^,]+/, '')).sort();

  it("give a year's every closing rank, nearly all under MCC's code", async () => {
    const office = await emptyOffice();
    const allotments = office.write(
      '2024.csv',
      gunzipSync(readFileSync(real('official/allotments-2024.csv.gz')))
    );
    await office.loadPaths([allotments, real('official/institutes.csv')]);
    const [rows, right] = [await office.cutoffs(), new Set(expected())];
    expect(withoutCollege(rows)).toEqual(withoutCollege([...right]));
    expect(rows.filter((row) => right.has(row)).length / right.size).toBeGreaterThan(0.97);
    const names = (await office.colleges()).map(({ name, city }) => `${name} ${city}`);
    expect(names.filter((name) => /@|mail|\d{6}/i.test(name))).toEqual([]);
  });

  it("give the stray round's closing ranks with no list of institutes", async () => {
    const { inputs, notes } = await readInputs(
      [real('official/2024-stray.pdf')],
      kindsWith([]),
      {}
    );
    const rows = inputs.allotments.flat();
    expect(notes).toEqual([
      expect.stringContaining('round 4 of 2024: 2,331 rows read, 2,331 with'),
    ]);
    expect(rows.slice(0, 3).map(({ rank }) => rank)).toEqual([1192, 1281, 1313]);
    expect(rows.filter(({ institute }) => /whatsapp/i.test(institute))).toEqual([]);

    // Reading is the slow part, so these rows are planned and saved without a second reading.
    const office = await emptyOffice();
    const [draft, problems] = [await readDraft(office.db), new Problems()];
    planDirectory(draft, inputs, { replace: false, sample: false }, problems);
    problems.throwIfAny();
    await saveDraft(office.db, draft, 'the stray round');
    const stray = expected().filter((row) => row.includes(',2024,4,'));
    expect(stray).toHaveLength(2160);
    expect(withoutCollege(await office.cutoffs())).toEqual(withoutCollege(stray));
    expect(await office.colleges()).toContainEqual(
      expect.objectContaining({
        name: 'Grant Medical College',
        city: 'Mumbai',
        state: 'Maharashtra',
      })
    );
  });
});
