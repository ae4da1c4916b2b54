import { z } from 'zod';

import {
  collegeDetailSchema,
  collegeListSchema,
  courseListSchema,
  cutoffListSchema,
  directorySchema,
  keySchema,
  packedCutoffsSchema,
  yearSchema,
} from '@mcg/core';

import type { Database } from '../database/tables';
import { sendPrepared } from '../http/preparedReply';
import { Refusal } from '../http/refusal';
import { repeat } from '../http/repeat';
import { type Routes, toTimestamp } from '../http/services';
import { type ChooseDownload, createDownloadCache } from './downloadCache';
import {
  collegesJson,
  coursesJson,
  cutoffsJson,
  directoryJson,
  packedCutoffsJson,
} from './downloads';
import { readCollege, readVersions } from './queries';

const config = { access: ['colleges', 'rankScope'] } as const;

const LISTS = [
  ['/directory', 'All that the app caches but the cutoffs', directorySchema, directoryJson],
  ['/colleges', 'Every college', collegeListSchema, collegesJson],
  ['/courses', 'Every course', courseListSchema, coursesJson],
] as const;

const cutoffQuerySchema = z.object({
  year: z.preprocess((text) => (text ? Number(text) : undefined), yearSchema.optional()),
  format: z.literal('packed').optional(),
});

const listOf =
  (db: Database, [name, , , toJson]: (typeof LISTS)[number]): ChooseDownload =>
  (versions) => ({ name, version: versions.version, toJson: () => toJson(db, versions) });

const cutoffsOf =
  (db: Database, { year: wanted, format }: z.infer<typeof cutoffQuerySchema>): ChooseDownload =>
  ({ years, version, updatedAt }) => {
    const held = years.find(({ year }) => wanted === undefined || year === wanted);
    if (held) {
      const toJson = format ? packedCutoffsJson : cutoffsJson;
      const name = `/cutoffs ${held.year} ${format ?? 'plain'}`;
      return { name, version: held.version, toJson: () => toJson(db, held) };
    }
    if (format) throw new Refusal('not_found', { message: 'No cutoffs for that year' });
    const none = JSON.stringify({ items: [], updatedAt: toTimestamp(updatedAt) });
    return { name: '/cutoffs none', version, toJson: () => Promise.resolve(none) };
  };

export const directoryRoutes: Routes = (app, { db }, done) => {
  const download = createDownloadCache(db, app.log);

  // What the app downloads is built at the start and after an import, not while a class waits.
  repeat(app, { name: 'building the downloads', everyMs: 5000 }, async () => {
    await download(listOf(db, LISTS[0]));
    for (const { year } of (await readVersions(db)).years) {
      await download(cutoffsOf(db, { year, format: 'packed' }));
    }
  });

  for (const list of LISTS) {
    const [name, summary, schema] = list;
    app.get(name, {
      config,
      compress: false,
      schema: { summary, response: { 200: schema } },
      handler: async (_request, reply) => sendPrepared(reply, await download(listOf(db, list))),
    });
  }

  app.get('/cutoffs', {
    config,
    compress: false,
    schema: {
      summary: "One year's closing ranks, by default the latest",
      querystring: cutoffQuerySchema,
      response: { 200: z.union([cutoffListSchema, packedCutoffsSchema]) },
    },
    handler: async ({ query }, reply) => sendPrepared(reply, await download(cutoffsOf(db, query))),
  });

  app.get('/colleges/:id', {
    config: { access: ['colleges'] },
    schema: {
      summary: 'One college with its courses and seats',
      params: z.object({ id: keySchema }),
      response: { 200: collegeDetailSchema },
    },
    handler: async ({ params }) => {
      const college = await readCollege(db, params.id);
      if (!college) throw new Refusal('not_found');
      return { ...college, updatedAt: toTimestamp(college.updatedAt) };
    },
  });
  done();
};
