import { truncateSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { MAX_RANK } from '@mcg/core';

import { kindsWith } from '../../src/import/kinds';
import { MAX_PDF_BYTES, MAX_PDF_PAGES } from '../../src/import/read/files';
import { readInputs } from '../../src/import/read/inputs';
import { readTitle } from '../../src/import/read/pdf/title';
import { describeOnBothDatabases } from '../support/databases';
import { needs, realDataDir } from '../support/needs';
import { COLLEGES, openFolder, openOffice } from './office';
import { ADVERTISEMENT, LEGEND, drawResult, pdfOf, resultPdf, rowsOf } from './resultPdf';

const AMBER = {
  quota: 'All India',
  institute: 'Amber Medical College, Lake Road, Patna, Bihar, 800001',
  course: 'M.D. (GENERAL MEDICINE)',
  category: 'Open',
};
const BANYAN = {
  quota: 'PS',
  institute:
    'Banyan Institute of Medical Sciences, Hill Top Campus, Old Harbour Road, Kochi, Kerala, 682001',
  course: 'M.S. (OPHTHALMOLOGY)',
  category: 'BC PwD',
};
const READ_AS = new Map([
  [AMBER, AMBER],
  [BANYAN, { ...BANYAN, quota: 'Deemed', category: 'OBC PwD' }],
]);
const CANDIDATES = [
  { rank: 7, seat: AMBER },
  { rank: 45_001, seat: BANYAN },
  { rank: 123_456, seat: AMBER },
  { rank: 200_010, seat: BANYAN },
];
const titleOf = (round: number) =>
  `NEET-PG Counselling Seats Allotment -2024 ${round > 3 ? 'Stray Round(19/02/2025)' : `Round ${round}`}`;
const result = (round: number, changes = {}, candidates = CANDIDATES) => ({
  round,
  title: titleOf(round),
  rows: rowsOf(round, candidates),
  ...changes,
});

/** One grey pixel, as a PNG. */
const PIXEL = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGNoAAAAggCBd81ytgAAAABJRU5ErkJggg==',
  'base64'
);
const addScan = (document) => document.addPage().image(PIXEL, 0, 0, { width: 1191, height: 420 });

async function readPaths(paths: string[], options = {}, quotas: string[] = []) {
  const { inputs, notes } = await readInputs(paths, kindsWith(quotas), options);
  return { rows: inputs.allotments.flat(), notes };
}
const read = async (bytes, options?, quotas?) =>
  readPaths([openFolder().write('result.pdf', await bytes)], options, quotas);

function withCell(round: number, row: number, column: number, text: string) {
  const edited = result(round);
  edited.rows[row].splice(column, 1, text);
  return resultPdf(edited);
}

describe('a result PDF', () => {
  it.each([1, 2, 3, 4])(
    'of round %i gives the same seats wherever its pages end',
    async (round) => {
      const keepers = round === 2 || round === 3 ? [{ rank: 250_000, seat: undefined }] : [];
      const candidates = [...CANDIDATES, ...keepers];
      for (const pageLines of [4, 5, 6, 7, 8, 40]) {
        const { rows, notes } = await read(
          resultPdf(result(round, { pageLines, legend: LEGEND }, candidates))
        );
        expect(rows).toMatchObject(
          CANDIDATES.map(({ rank, seat }) => ({
            rank,
            ...READ_AS.get(seat),
            year: 2024,
            round,
            course: expect.any(String),
          }))
        );
        expect(rows.map(({ course }) => course.replaceAll(' ', ''))).toEqual(
          CANDIDATES.map(({ seat }) => seat.course.replaceAll(' ', ''))
        );
        expect(notes).toEqual([
          expect.stringContaining(
            `round ${round} of 2024: ${candidates.length} rows read, 4 with a new seat`
          ),
        ]);
      }
    }
  );

  it('joins a word that its cell cuts', async () => {
    const { rows } = await read(resultPdf(result(1)));
    expect(rows[1].course).toBe('M.S. (OPHTHALMOLOGY)');
  });

  it('gives any ranks whole, also without serial numbers', async () => {
    const ranks = fc.uniqueArray(fc.noBias(fc.integer({ min: 1, max: MAX_RANK })), {
      minLength: 1,
    });
    await fc.assert(
      fc.asyncProperty(ranks, fc.integer({ min: 4, max: 12 }), async (unsorted, pageLines) => {
        const sorted = unsorted.toSorted((a, b) => a - b);
        const candidates = sorted.map((rank) => ({ rank, seat: AMBER }));
        const { rows } = await read(resultPdf(result(3, { pageLines }, candidates)));
        expect(rows.map(({ rank }) => rank)).toEqual(sorted);
      }),
      { seed: 1, numRuns: 12 }
    );
  });

  it("reads a new quota's code by the legend, once the quota is declared", async () => {
    const candidates = [{ rank: 1, seat: { ...AMBER, quota: 'ZZ' } }];
    const bytes = await resultPdf(result(3, { legend: [['ZZ', 'Amber Staff Quota']] }, candidates));
    await expect(read(bytes)).rejects.toThrow(
      /page 2, column quota: "Amber Staff Quota" is not a known quota/
    );
    expect((await read(bytes, {}, ['Amber Staff'])).rows).toMatchObject([{ quota: 'Amber Staff' }]);
  });

  it('takes from the options only what it does not say', async () => {
    const untitled = (round: number) =>
      resultPdf(result(round, { title: 'Seats Allotment', legend: LEGEND }));
    await expect(read(untitled(1))).rejects.toThrow(
      /does not say its year or round. Add --year and --round/
    );
    expect((await read(untitled(1), { year: 2023, round: 5 })).rows[0]).toMatchObject({
      year: 2023,
      round: 5,
    });
    expect((await read(untitled(2), { year: 2023 })).rows[0]).toMatchObject({
      year: 2023,
      round: 2,
    });
    await expect(read(untitled(2), { year: 2023, round: 1 })).rejects.toThrow(
      /of round 2, but --round says 1/
    );
    await expect(read(resultPdf(result(4)), { year: 2025 })).rejects.toThrow(
      /of year 2024, but --year says 2025/
    );
  });

  it.each([
    ['a scan', () => pdfOf(addScan), /it is a scan/],
    [
      'a scanned page',
      () => resultPdf(result(3, { pageLines: 8, betweenPages: addScan })),
      /page 2 is a scan/,
    ],
    [
      'a blank page',
      () => resultPdf(result(3, { pageLines: 8, betweenPages: (it) => it.addPage() })),
      /page 2 is blank or damaged/,
    ],
    [
      'a page without rules',
      () =>
        resultPdf(
          result(3, { pageLines: 8, betweenPages: (it) => it.addPage().text('9 AI Amber', 0, 0) })
        ),
      /page 2 has no rows that can be read/,
    ],
    [
      'a last page whose rows have no rules',
      () =>
        pdfOf((it) => {
          drawResult(it, result(1));
          it.addPage().text('Allotted', 400, 0, { lineBreak: false });
        }),
      /page 2 has rows outside the ruled table/,
    ],
    [
      'a last page with nothing left but the advertisement',
      () =>
        pdfOf((it) => {
          drawResult(it, result(1));
          it.addPage().text(ADVERTISEMENT, 15, 2, { lineBreak: false });
        }),
      /page 2 is blank or damaged/,
    ],
    ['a cut-off download', async () => (await resultPdf(result(1))).subarray(0, -300), /cut off/],
    ['a web page', () => '<html>Not found</html>', /not a PDF/],
    ['a damaged file', () => '%PDF-1.4\nnothing\n%%EOF', /this PDF is damaged/],
    [
      'a locked file',
      () => resultPdf(result(1), { userPassword: 'invented' }),
      /locked with a password/,
    ],
    [
      'an unknown layout',
      () => resultPdf(result(1, { editHeadings: (headings) => headings.with(5, 'Marks') })),
      /layout is not one of MCC's/,
    ],
    [
      'a dental title',
      () => resultPdf(result(1, { title: 'NEET-MDS Seats Allotment -2024 Round 1' })),
      /another exam.*MDS/,
    ],
    ['an MBBS seat', () => withCell(4, 0, 4, 'MBBS'), /another exam \("MBBS"\)/],
    [
      'a missing row',
      () => resultPdf({ ...result(2), rows: result(2).rows.toSpliced(1, 1) }),
      /row "3" where row 2 is due/,
    ],
    [
      'a missing start',
      () => resultPdf({ ...result(1), rows: result(1).rows.slice(1) }),
      /row "2" where row 1 is due/,
    ],
    ['a row without a rank', () => withCell(3, 1, 0, ''), /lacks its rank/],
    [
      'a seat that its remark denies',
      () => withCell(2, 0, 12, 'Not Allotted'),
      /rank 7 has a new seat, but the remark "Not Allotted"/,
    ],
    [
      'a title of another round',
      () => resultPdf(result(3, { title: titleOf(2) })),
      /title says round 2, but its columns are of round 3/,
    ],
    [
      'two rounds in one',
      () => pdfOf((it) => [1, 4].forEach((round) => drawResult(it, result(round)))),
      /more than one round/,
    ],
    [
      'too many pages',
      () =>
        pdfOf((it) => Array.from({ length: MAX_PDF_PAGES + 1 }, () => it.addPage()), {
          compress: false,
        }),
      /12,001 pages, and a PDF may have 12,000/,
    ],
  ])('is refused for %s', async (_, make, cause) => {
    await expect(read(make())).rejects.toThrow(cause);
  });

  it('is refused past the size limit', async () => {
    const path = openFolder().write('large.pdf', '');
    truncateSync(path, MAX_PDF_BYTES + 1);
    await expect(readPaths([path])).rejects.toThrow(/large\.pdf: a PDF may have at most 150 MB/);
  });

  it('is found in a folder, where a brochure is passed over', async () => {
    const { folder, write } = openFolder();
    write('brochure.pdf', await pdfOf((it) => it.addPage().text('Our courses', 0, 0)));
    write('round.PDF', await resultPdf(result(1)));
    const { rows, notes } = await readPaths([folder]);
    expect(rows).toHaveLength(4);
    expect(notes[0]).toMatch(/^Passed over .*brochure\.pdf/);
  });
});

it.each([
  ['NEET-PG Counselling Seats Allotment -2023 Round-III', 2023, 3],
  ['Seats Allotment -2024 Special Stray Vacancy Round (dated 12 March 2025)', 2024, 5],
  ['Final Result of Mop-Up Round, PG 2021-22', 2021, 3],
  ['Result of 2nd Round 2022', 2022, 2],
  ['Seats Allotment Stray Round(19/02/2025)', undefined, 4],
  ['Seats Allotment -2023 Stray Round 2', 2023, undefined],
])('the title "%s" says %s and %s', (title, year, round) => {
  expect(readTitle(title)).toEqual({ year, round });
});

describeOnBothDatabases('importing result PDFs', (kind) => {
  it('gives closing ranks from all three layouts, or nothing if one file is refused', async () => {
    const office = await openOffice(kind, { empty: true });
    const paths = [office.write('colleges.csv', COLLEGES)];
    for (const round of [2, 3, 4])
      paths.push(office.write(`${round}.pdf`, await resultPdf(result(round, { pageLines: 7 }))));
    const scan = office.write('scan.pdf', await pdfOf(addScan));
    await expect(office.loadPaths([...paths, scan])).rejects.toThrow(/scan\.pdf: it is a scan/);
    expect(await office.colleges()).toEqual([]);

    await office.loadPaths(paths.slice(1));
    const cutoffs = await office.db
      .selectFrom('cutoffs')
      .selectAll()
      .orderBy('round')
      .orderBy('closingRank')
      .execute();
    expect(cutoffs).toMatchObject(
      [2, 3, 4].flatMap((round) => [
        { round, quota: 'All India', category: 'Open', closingRank: 123_456 },
        { round, quota: 'Deemed', category: 'OBC PwD', closingRank: 200_010 },
      ])
    );
  });
});

it.runIf(needs('the real data', realDataDir)).each([
  ['2024-round2-excerpt.pdf', 'round 2 of 2024: 48 rows read, 3 with', [6, 39, 49]],
  ['2024-round3-excerpt.pdf', 'round 3 of 2024: 94 rows read, 5 with', [36, 52, 73]],
])("accounts for every row of MCC's %s", async (name, counts, firstRanks) => {
  const { rows, notes } = await readPaths([join(realDataDir, 'official', name)]);
  expect(notes).toEqual([expect.stringContaining(counts)]);
  expect(rows.slice(0, 3).map(({ rank }) => rank)).toEqual(firstRanks);
  expect(rows.filter(({ institute }) => /whatsapp/i.test(institute))).toEqual([]);
});
