import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';

import { STUDENT_CATEGORIES, searchSchema } from '@mcg/core';

import { createHttpApi } from '~/api/httpApi';
import { readCourseCounts } from '~/data/directory/courseCounts';
import { readDirectory, yearBeside } from '~/data/directory/directory';
import { createDownloader } from '~/data/directory/download';
import { countSteps, markOf, stepOf } from '~/data/directory/marks';
import { readRankHistory, wellFrom } from '~/data/directory/trackRecord';

import { emptyCache } from '../app/test/support/cache';
import { readEstimate } from '../app/test/support/estimate';
import { importPaths } from '../server/src/import/importPaths';
import { needs, realDataDir } from '../server/test/support/needs';
import { startTestServer } from '../server/test/support/testServer';
import { countRows, estimatesFromFiles } from './support/estimateFromFiles';

/** Each run draws other searches. A failure prints its seed, and SEED repeats it. */
const seed = Number(process.env.SEED ?? Date.now() % 1e6);

describe.runIf(needs('the real closing ranks', realDataDir))('the downloaded cache', () => {
  let db;
  let directory;
  beforeAll(async () => {
    const server = await startTestServer();
    await importPaths(server.db, [join(realDataDir, 'mcc')], { dataDir: server.dataDir });
    const token = await server.issueToken((await server.addStudent()).id);
    db = await emptyCache();
    await createDownloader(db)(createHttpApi(server.url, () => undefined).withToken(token));
    await server.close();
    directory = await readDirectory(db);
  });

  it('gives the known estimates', async () => {
    const { cases } = JSON.parse(readFileSync(join(realDataDir, 'estimates.json'), 'utf8'));
    expect(cases.length).toBeGreaterThan(0);
    for (const { search: asked, firstRows, ...expected } of cases) {
      const search = searchSchema.parse({ year: 2024, courseCodes: asked.courses, ...asked });
      const { counts, rows } = await readEstimate(db, search, {
        show: 'all',
        after: null,
        limit: 3,
      });
      expect(counts, JSON.stringify(asked)).toEqual(expected);
      expect(
        rows.map(({ college, course, otherClosingRank, ...row }) => ({
          ...row,
          mark: markOf(search.rank, row.closingRank),
        }))
      ).toEqual(firstRows.map((row) => ({ ...row, mark: row.mark.toLowerCase() })));
    }
  });

  it('gives the counts, steps and order that the files do, for searches drawn afresh', async () => {
    const expectedFor = estimatesFromFiles(join(realDataDir, 'mcc'));
    const mostlyAll = (values) => fc.oneof(fc.constant([]), fc.constant([]), fc.subarray(values));
    const anySearch = fc.record({
      rank: fc.oneof(fc.integer({ min: 1, max: 40_000 }), fc.integer({ min: 1, max: 160_000 })),
      year: fc.constantFrom(...directory.years),
      category: fc.constantFrom(...STUDENT_CATEGORIES),
      pwd: fc.boolean(),
      stray: fc.constantFrom(false, false, false, true),
      quotas: fc.subarray(directory.quotas, { minLength: 4 }),
      states: mostlyAll(directory.states),
      managements: mostlyAll(directory.managements),
      degrees: mostlyAll(['MD', 'MS', 'DNB', 'DNB-Diploma']),
      courseCodes: mostlyAll(directory.courses.map(({ code }) => code)),
    });
    const known = { rank: 12_000, year: 2024 };
    expect(countRows(expectedFor(searchSchema.parse(known))).well).toBe(3940);

    for (const drawn of [known, ...fc.sample(anySearch, { seed, numRuns: 20, unbiased: true })]) {
      const search = searchSchema.parse(drawn);
      const about = `SEED=${seed} ${JSON.stringify(search)}`;
      const expected = expectedFor(search);
      const well = wellFrom(await readRankHistory(db, search, directory), search);
      const request = {
        wellFrom: well,
        otherYear: yearBeside(search.year, directory),
        after: null,
      };
      const all = await readEstimate(db, search, { ...request, show: 'all', limit: 1e6 });
      const wellOnly = await readEstimate(db, search, { ...request, show: 'well', limit: 1e6 });
      const lines = (rows) =>
        rows.map((row) =>
          [
            row.collegeId,
            row.courseCode,
            row.quota,
            row.closingRank,
            row.step ?? stepOf(search.rank, row.closingRank, well),
            row.other ?? row.otherClosingRank,
          ].join()
        );
      expect(lines(all.rows), about).toEqual(lines(expected));
      expect(lines(wellOnly.rows), about).toEqual(
        lines(expected.filter(({ step }) => step === 'well'))
      );
      expect(countSteps(search.rank, all.closingRanks, well), about).toEqual(countRows(expected));

      const byCourse = await readCourseCounts(db, search, well);
      expect(
        expected.filter(({ courseCode }) => !byCourse.has(courseCode)),
        about
      ).toEqual([]);
      for (const [code, counts] of byCourse) {
        const rows = expected.filter(({ courseCode }) => courseCode === code);
        const paid = countRows(rows.filter(({ quota }) => /Deemed|Minority|NRI/.test(quota)));
        expect(counts, about).toMatchObject({ ...countRows(rows), paid });
      }
    }
  });
});
