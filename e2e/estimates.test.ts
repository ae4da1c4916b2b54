import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, it, onTestFinished } from 'vitest';

import { searchSchema } from '@mcg/core';

import { createHttpApi } from '~/api/httpApi';
import { createDownloader } from '~/data/directory/download';
import { readEstimate } from '~/data/directory/estimate';
import { markOf } from '~/data/directory/marks';

import { emptyCache } from '../app/test/support/cache';
import { importPaths } from '../server/src/import/importPaths';
import { needs, realDataDir } from '../server/test/support/needs';
import { startTestServer } from '../server/test/support/testServer';

const hasRealData = needs('the real closing ranks', realDataDir);

it.runIf(hasRealData)('the known estimates come out of the downloaded cache', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  await importPaths(server.db, [join(realDataDir, 'mcc')], { dataDir: server.dataDir });
  const token = await server.issueToken((await server.addStudent()).id);
  const db = await emptyCache();
  await createDownloader(db)(createHttpApi(server.url, () => undefined).withToken(token));

  const { cases } = JSON.parse(readFileSync(join(realDataDir, 'estimates.json'), 'utf8'));
  expect(cases.length).toBeGreaterThan(0);
  for (const { search: asked, firstRows, ...expected } of cases) {
    const search = searchSchema.parse({ year: 2024, courseCodes: asked.courses, ...asked });
    const { counts, rows } = await readEstimate(db, search, { show: 'all', after: null, limit: 3 });
    expect(counts, JSON.stringify(asked)).toEqual(expected);
    expect(
      rows.map(({ college, course, otherClosingRank, ...row }) => ({
        ...row,
        mark: markOf(search.rank, row.closingRank),
      }))
    ).toEqual(firstRows.map((row) => ({ ...row, mark: row.mark.toLowerCase() })));
  }
});
