import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { beforeAll, describe, expect, it } from 'vitest';

import { formatCount, formatNumber, searchSchema } from '@mcg/core';

import { createHttpApi } from '~/api/httpApi';
import { createDownloader } from '~/cache/download';
import { type Match, readEstimate } from '~/cache/estimate';
import { markOf } from '~/cache/marks';
import { courseLabel } from '~/text/seats';

import { emptyCache } from '../app/test/support/cache';
import { needs, realDataDir } from '../server/test/support/needs';
import { describeInBrowser } from './support/suite';

const cases = realDataDir
  ? JSON.parse(readFileSync(join(realDataDir, 'estimates.json'), 'utf8')).cases
  : [];

describe.runIf(needs('the real closing ranks', realDataDir))('on the real closing ranks', () => {
  describeInBrowser('the known estimates', ({ site, newPhone }) => {
    let db;
    beforeAll(async () => {
      const { server, load } = site();
      await load(join(realDataDir, 'mcc'));
      const token = await server.issueToken((await server.addStudent()).id);
      db = await emptyCache();
      await createDownloader(db)(createHttpApi(server.url, () => undefined).withToken(token));
    });

    function firstThree({ courses: courseCodes, ...fields }) {
      const search = searchSchema.parse({ year: 2024, courseCodes, ...fields });
      return readEstimate(db, search, { show: 'all', after: null, limit: 3 });
    }

    it('come out of the SQL', async () => {
      expect(cases.length).toBeGreaterThan(0);
      for (const { search, firstRows, ...expected } of cases) {
        const { counts, rows } = await firstThree(search);
        expect(counts, JSON.stringify(search)).toEqual(expected);
        expect(
          rows.map(({ college, course, ...row }) => ({
            ...row,
            mark: markOf(search.rank, row.closingRank),
          }))
        ).toEqual(firstRows.map((row) => ({ ...row, mark: row.mark.toLowerCase() })));
      }
    });

    it('are on the screen', { timeout: 240_000 }, async () => {
      const phone = await newPhone();
      await phone.signIn(await site().server.addStudent(), 'rank-scope');
      await phone.field('Rank').waitFor();
      for (const { search, matches, within, near, firstRows } of cases) {
        await phone.open(`rank-scope/results?${new URLSearchParams(search)}`);
        const name = `${formatCount(matches, 'match', 'matches')} · ${formatNumber(within)} within · ${formatNumber(near)} near`;
        await phone.page.getByRole('heading', { name, exact: true }).waitFor();
        const named: Match[] = (await firstThree(search)).rows;
        for (const [index, row] of firstRows.entries()) {
          const text = await phone.page.getByTestId('match').nth(index).innerText();
          expect(text).toContain(named[index].college.name);
          expect(text).toContain(courseLabel(named[index].course));
          expect(text).toMatch(new RegExp(`${row.quota}.* · ${row.category} · Round ${row.round}`));
          expect(text).toContain(`${formatNumber(row.closingRank)} closing rank, ${row.year}`);
          expect(text).toContain(row.mark);
        }
      }
    });
  });
});
