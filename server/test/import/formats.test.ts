import { truncateSync } from 'node:fs';

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';

import { MAX_IMPORT_BYTES } from '../../src/import/read/files';
import { COLLEGES, COURSES, cutoffsFile, openOffice } from './office';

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
    ['students', 'id,name,state,city,email,enrollmentId\n1,One,Goa,Panaji,one@example.com,E1\n'],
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

  it('is refused for what it would unpack to', async () => {
    const bytes = zipSync(
      { 'xl/worksheets/sheet1.xml': new Uint8Array(151 * 2 ** 20) },
      { level: 1 }
    );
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
