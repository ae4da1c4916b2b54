import { randomBytes } from 'node:crypto';
import { truncateSync } from 'node:fs';

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';

import { MAX_IMPORT_BYTES } from '../../src/import/read/files';
import { readListedStudents } from '../../src/import/students/listed';
import { COLLEGES, COURSES, cutoffsFile, openFolder, openOffice } from './office';

const ROWS = [
  ['id', 'name', 'state', 'city', 'established'],
  ['C1', 'St. Renée’s College', 'Goa', '', '1946'],
  ['C2', 'São Tomé Hospital', 'Goa', 'Panaji', ''],
];
const STORED = [
  {
    id: 'C1',
    name: 'St. Renée’s College',
    state: 'Goa',
    city: null,
    management: null,
    established: 1946,
  },
  {
    id: 'C2',
    name: 'São Tomé Hospital',
    state: 'Goa',
    city: 'Panaji',
    management: null,
    established: null,
  },
];
const joined = (separator = ',', end = '\n') =>
  ROWS.map((row) => row.join(separator) + end).join('');
const utf16 = (text: string) => Buffer.from(`\ufeff${text}`, 'utf16le');
const windows1252 = (text: string) => Buffer.from(text.replaceAll('’', '\x92'), 'latin1');
const workbook = (...sheets) =>
  writeXlsxFile(sheets.map((data, at) => ({ data, sheet: `Tab ${at + 1}` }))).toBuffer();
const emptyOffice = () => openOffice('sqlite', { empty: true });

function withSheetXml(bytes: Buffer, edit: (xml: string) => string) {
  const parts = unzipSync(bytes);
  const name = 'xl/worksheets/sheet1.xml';
  return zipSync({ ...parts, [name]: strToU8(edit(strFromU8(parts[name]))) });
}

describe('a text file', () => {
  it.each([
    ['commas', joined()],
    ['semicolons and a byte-order mark', `\ufeff${joined(';', '\r\n')}`],
    ['tabs', joined('\t')],
    ['spaces around separators, and old line ends', joined(' , ', '\r')],
    ['UTF-16', utf16(joined('\t', '\r\n'))],
    ['UTF-16, high byte first', utf16(joined('\t')).swap16()],
    ['Windows-1252', windows1252(joined())],
    [
      'a title, blank rows and a total',
      `Colleges; all, "final"\n\n${joined(',', '\n,,,,\n  \n')}Total,,,,2\n`,
    ],
    ['other headings', joined().replace(/.*/, 'College ID, NAME ,State,Town,year_established')],
    ['its header twice', joined() + joined()],
  ])('is read with %s', async (_, content) => {
    const office = await emptyOffice();
    await office.load(content);
    expect(await office.colleges()).toEqual(STORED);
  });

  it.each(['José', 'St. John’s', 'A\u2013B', 'अनु', '₹'])(
    'keeps %s as the only UTF-8 in a short file',
    async (name) => {
      const office = await emptyOffice();
      await office.load(`id,name,state\nC1,${name},Goa\n`);
      expect(await office.colleges()).toMatchObject([{ name }]);
    }
  );

  it.each([Buffer.from, windows1252])(
    'keeps the one accent at the end of a long file (%#)',
    async (encode) => {
      const office = await emptyOffice();
      const plain = Array.from({ length: 5000 }, (_, at) => `A${at},${'College '.repeat(8)},Goa\n`);
      await office.load(encode(`id,name,state\n${plain.join('')}Z,José’s,Goa\n`));
      expect((await office.colleges()).at(-1)?.name).toBe('José’s');
    }
  );

  it('stores grouped ranks whole, and reports every other spelling by line', async () => {
    const office = await openOffice();
    const inRounds = (...ranks: string[]) =>
      ranks.map((rank, at) => `C1,MED,2024,${at + 1},AIQ,GN,${rank}`);
    const failure = await office
      .load(cutoffsFile(...inRounds('"1,23,456"', '"123,456"', '1,23,456', '1.234', '-', '')))
      .catch((error) => error.message);
    expect(failure.split('\n').slice(1)).toEqual([
      expect.stringMatching(/file\.csv, line 4: it has 9 cells.*quotation marks/),
      expect.stringMatching(
        /file\.csv, line 5, column closingRank: "1\.234" is not a whole number/
      ),
      expect.stringMatching(/file\.csv, line 6, column closingRank: "-" is not a whole number/),
      expect.stringMatching(/file\.csv, line 7, column closingRank: it is empty/),
    ]);
    expect(await office.cutoffs()).toEqual([]);

    await office.load(cutoffsFile(...inRounds('"1,23,456"', '"123,456"')));
    expect(await office.cutoffs()).toEqual([
      'C1,MED,2024,1,All India,Open,123456',
      'C1,MED,2024,2,All India,Open,123456',
    ]);
  });

  it.each([
    [
      'a fault below a cell of two lines',
      'Title\n\nid,name,state\nC1,"A\nB",Goa\nC2,,Goa\n',
      /line 6, column name/,
    ],
    [
      'a quote that never closes',
      'id,name,state\nC1,A,Goa\nC2,"B,Goa\nC3,C,Goa\n',
      /quotation marks in line 3/,
    ],
    [
      'a quote that a later row closes',
      'id,name,state\nC1,"A,Goa\nC2,B "X" C,Goa\n',
      /quotation marks in line 2/,
    ],
    [
      'a missing column',
      'id,name,city\nC1,A,Panaji\n',
      /line 1: this looks like colleges, but it has no column state/,
    ],
    ['a column that comes twice', 'id,name,state,Name\nC1,A,Goa,B\n', /two columns give name/],
    ['a file with no header', 'C1,A,Goa\n', /no header of colleges/],
    ['an empty file', '', /no header of colleges/],
    ['a header alone', 'id,name,state\n', /has no rows/],
    ['an endless file', '\n'.repeat(1_100_001), /more than 11,00,000 lines/],
  ])('names %s', async (_, content, message) => {
    await expect((await emptyOffice()).load(content)).rejects.toThrow(message);
  });

  it.each([
    [
      'students',
      'id,name,state,city,email,enrollmentId,features\n1,One,Goa,Panaji,one@example.com,E1,all\n',
    ],
    ['seats', 'collegeId,College name,State,courseCode,seats\nC1,Amber,Bihar,MED,4\n'],
    ['seats', 'collegeId,courseCode,Course name,Degree,seats\nC1,MED,Medicine,MD,4\n'],
  ])('is read as %s though it has the columns of another kind too (%#)', async (kind, content) => {
    const { outcomes } = await (await openOffice()).load(content);
    expect(Object.keys(outcomes)).toEqual([kind]);
  });

  it('names the columns that it ignores, since one may be misspelt', async () => {
    const { notes } = await (
      await emptyOffice()
    ).load('id,name,state,managment\nC1,A,Goa,private\n');
    expect(notes).toEqual([expect.stringMatching(/^Ignored in .*"managment"/)]);
  });
});

describe('a workbook', () => {
  const loadWorkbook = async (office, bytes) => office.load(await bytes, {}, 'Book.XLSX');

  it('gives each of its tables, with numbers as IDs, and passes over a sheet of notes', async () => {
    const office = await emptyOffice();
    const seats = [
      ['collegeId', 'courseCode', 'seats'],
      [700107, 'MED', 0.1 * 3 * 10],
    ];
    const colleges = [['All colleges'], [], ['id', 'name', 'state'], [700107, 'Amber', 'Goa']];
    const courses = [
      ['code', 'name', 'degree'],
      ['MED', 'General Medicine', 'MD'],
    ];
    const { notes } = await loadWorkbook(office, workbook([['Read me']], seats, colleges, courses));
    expect(await office.db.selectFrom('seats').selectAll().execute()).toEqual([
      { collegeId: '700107', courseCode: 'MED', seats: 3 },
    ]);
    expect(notes).toEqual([expect.stringMatching(/Passed over .*sheet Tab 1/)]);
  });

  it('passes over a sheet that is a chart', async () => {
    const parts = unzipSync(await workbook(ROWS, ROWS));
    const name = 'xl/_rels/workbook.xml.rels';
    parts[name] = strToU8(strFromU8(parts[name]).replace('/worksheet"', '/chartsheet"'));
    const office = await emptyOffice();
    const { notes } = await loadWorkbook(office, zipSync(parts));
    expect(await office.colleges()).toEqual(STORED);
    expect(notes).toEqual([expect.stringMatching(/Passed over .*sheet Tab 1/)]);
  });

  it('does not take a failed formula for an unknown value', async () => {
    const failed = withSheetXml(await workbook(ROWS), (xml) =>
      xml.replace(/<c r="E2".*?<\/c>/, '<c r="E2" t="e"><v>#REF!</v></c>')
    );
    await expect(loadWorkbook(await emptyOffice(), failed)).rejects.toThrow(
      /line 2, column established: the spreadsheet shows an error/
    );
  });

  it('reads merged cells and leading zeros as the sheet shows them', async () => {
    const padded = (value) => ({ value, type: Number, format: '0000' });
    const merged = (value) => ({ value, rowSpan: 2 });
    const rows = [
      ['id', 'name', 'state', 'city'],
      [padded(12), 'A', merged('Goa'), merged('Panaji')],
      [padded(13), 'B', null, null],
      [14, 'C', 'Goa', null],
    ];
    const other = [rows[0], [15, 'D', 'Bihar', 'Patna'], [16, 'E', 'Kerala', null]];
    const office = await emptyOffice();
    await loadWorkbook(office, workbook(other, rows));
    expect((await office.colleges()).map(({ id, state, city }) => [id, state, city])).toEqual([
      ['0012', 'Goa', 'Panaji'],
      ['0013', 'Goa', 'Panaji'],
      ['14', 'Goa', null],
      ['15', 'Bihar', 'Patna'],
      ['16', 'Kerala', null],
    ]);
  });

  it("reads an ID's format as a part of it, and no other format", async () => {
    const shown = (value, format) => ({ value, type: Number, format });
    const office = await emptyOffice();
    await loadWorkbook(
      office,
      workbook([ROWS[0], [shown(7, '"C-"000'), 'A', 'Goa', null, shown(1946, '#,##0.000')]])
    );
    expect(await office.colleges()).toMatchObject([{ id: 'C-007', established: 1946 }]);
  });

  it.each([
    [
      'a date as an ID',
      0,
      { value: new Date('2027-01-03'), format: 'yyyy-mm-dd' },
      /column id: .* made a date/,
    ],
    [
      'a date as a year',
      4,
      { value: 1946, type: Number, format: 'd-mmm' },
      /column established: .* made a date/,
    ],
    ['a number too long to keep', 0, 2027000000000001, /column id: .* made a number/],
    [
      'a formula with no result',
      3,
      { value: '=A1', type: 'Formula' },
      /column city: .* shows an error/,
    ],
  ])('refuses %s', async (_, column, cell, cause) => {
    const rows = [ROWS[0], ROWS[1].with(column, cell)];
    await expect(loadWorkbook(await emptyOffice(), workbook(rows))).rejects.toThrow(cause);
  });

  it('loads hidden rows and sheets only as staff say', async () => {
    const parts = unzipSync(
      withSheetXml(await workbook(ROWS, [ROWS[0], ['C3', 'Old', 'Goa']]), (xml) =>
        xml.replace('<row r="3"', '<row r="3" hidden="1"')
      )
    );
    const name = 'xl/workbook.xml';
    parts[name] = strToU8(strFromU8(parts[name]).replace('name="Tab 2"', '$& state="hidden"'));
    const office = await emptyOffice();
    const path = office.write('filtered.xlsx', zipSync(parts));
    await expect(office.loadPaths([path])).rejects.toThrow(
      /Tab 1: it hides line 3.*--hidden-rows skip.*\n.*Tab 2: it hides line 2/
    );
    expect(await office.colleges()).toEqual([]);

    const { notes } = await office.loadPaths([path], { hiddenRows: 'skip' });
    expect(notes[0]).toMatch(/Passed over .*Tab 1, hidden line 3/);
    expect(await office.colleges()).toMatchObject([{ id: 'C1' }]);
    await office.loadPaths([path], { hiddenRows: 'load' });
    expect(await office.colleges()).toHaveLength(3);
  });

  it("passes over a stray cell in the sheet's far corner, and names its line", async () => {
    const stray = '<row r="1048576"><c r="XFD1048576" t="inlineStr"><is><t>x</t></is></c></row>';
    const bytes = withSheetXml(await workbook(ROWS), (xml) =>
      xml.replace('</sheetData>', `${stray}$&`)
    );
    const office = await emptyOffice();
    const { notes } = await loadWorkbook(office, bytes);
    expect(await office.colleges()).toEqual(STORED);
    expect(notes).toEqual([expect.stringMatching(/line 1048576: nothing stands under a heading/)]);
  });

  it('is refused for what it would unpack to', async () => {
    const bytes = Buffer.from(zipSync({ 'xl/workbook.xml': randomBytes(200_000) }));
    // The unpacked size in the archive's list of parts.
    bytes.writeUInt32LE(151 * 2 ** 20, bytes.indexOf('PK\x01\x02') + 24);
    await expect(loadWorkbook(await emptyOffice(), bytes)).rejects.toThrow(
      /unpacks to more than 150 MB/
    );
  });

  it('is refused, with what to do, when it is damaged', async () => {
    const half = (await workbook(ROWS)).subarray(0, 900);
    await expect(loadWorkbook(await emptyOffice(), half)).rejects.toThrow(
      /Book\.XLSX: this workbook cannot be read\. Save it as/
    );
  });
});

describe('a list of allotments', () => {
  const list = (...rows: string[]) =>
    [
      'Rank,Allotted Quota,Allotted Institute,Course,Alloted Category,Candidate Category,Round',
      ...rows,
    ].join('\n');
  const seat = 'AI,"Amber College, Patna, Bihar",MD IN GENERAL MEDICINE';

  it('takes from the options what it does not say, and is refused if it says otherwise', async () => {
    const office = await emptyOffice();
    const file = list(`90,${seat},GN,SC,Mop-Up`);
    await expect(office.load(file)).rejects.toThrow(/does not say its year. Add --year/);
    await expect(office.load(file, { year: 2021, round: 2 })).rejects.toThrow(
      /line 2: it is of round 3, but --round says 2/
    );
    await office.load(file, { year: 2021, round: 3 });
    expect(await office.cutoffs()).toEqual([expect.stringContaining(',2021,3,All India,Open,90')]);
  });

  it.each([
    [`90,${seat},2AG,2A,1`, /State counselling with categories of its own is not in this release/],
    ['90,AI,"Amber College, Bihar",BDS,GN,GN,1', /only NEET-PG can be loaded/],
  ])("names what is not of MCC's NEET-PG counselling (%#)", async (row, cause) => {
    await expect((await emptyOffice()).load(list(row), { year: 2024 })).rejects.toThrow(cause);
  });
});

it('reads a list of students by e-mail, by ID or by both', async () => {
  const read = (content: string) => readListedStudents(openFolder().write('list.csv', content));
  expect(await read('Roll No\n007\n')).toMatchObject([{ enrollmentId: '007', line: 2 }]);
  expect(await read('Name;Email ID;Roll No\nOne;One@example.com;\n')).toMatchObject([
    { email: 'one@example.com', enrollmentId: undefined },
  ]);
  await expect(read('name,email\nOne,\n')).rejects.toThrow(/line 2: it has neither/);
});

describe('a folder', () => {
  it('gives its tables in any order, and names what it passes over', async () => {
    const office = await emptyOffice();
    office.write('a.csv', cutoffsFile('C1,MED,2024,1,All India,Open,100'));
    office.write('b.tsv', COURSES.replaceAll(',', '\t'));
    office.write('c.csv', COLLEGES);
    const others = ['README.md', '~$open.xlsx', 'notes.txt'].map((name) =>
      office.write(name, 'Words')
    );
    const { notes } = await office.loadPaths([office.folder]);
    expect(await office.cutoffs()).toEqual(['C1,MED,2024,1,All India,Open,100']);
    expect(notes).toEqual(others.map((path) => expect.stringContaining(`Passed over ${path}`)));
  });

  it('is refused past the size limit before any file is read', async () => {
    const office = await emptyOffice();
    office.write('a.csv', COLLEGES);
    truncateSync(office.write('b.csv', ''), MAX_IMPORT_BYTES);
    const progress: string[] = [];
    const importing = office.loadPaths([office.folder], {
      onProgress: (line) => progress.push(line),
    });
    await expect(importing).rejects.toThrow(/at most 50 MB.*b\.csv/);
    expect(progress).toEqual([]);
  });
});
