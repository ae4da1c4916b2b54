import { expect, test } from 'vitest';

import { cutoffListSchema, directorySchema, packedCutoffsSchema } from '@mcg/core';

import { openDatabase } from '../../src/database/open';
import { markDirectoryChanged } from '../../src/directory/changes';
import { createDownloadCache } from '../../src/directory/downloadCache';
import { describeOnBothDatabases } from '../support/databases';
import { countStatuses, signedIn, startServer, times } from './client';
import { loadSmallDirectory } from './directoryData';

const PACKED_2024 = '/cutoffs?year=2024&format=packed';

async function prepare(database, options = {}) {
  const server = await startServer({ database, ...options });
  await loadSmallDirectory(server.db);
  return { server, student: await signedIn(server) };
}

const setRanksOf2024 = (db, closingRank) =>
  db.transaction().execute(async (trx) => {
    await trx.updateTable('cutoffs').set({ closingRank }).where('year', '=', 2024).execute();
    await markDirectoryChanged(trx, { years: [2024] });
  });

describeOnBothDatabases('the directory', (database) => {
  test('gives colleges, courses and seats, with unknown facts as null', async () => {
    const { student } = await prepare(database);
    const seats = [
      { collegeId: 'c.1', courseCode: 'MD-A', seats: 8 },
      { collegeId: 'c.1', courseCode: 'MS-B', seats: null },
    ];

    const directory = directorySchema.parse((await student.get('/directory')).body);
    expect(directory).toMatchObject({ seats, quotas: ['All India', 'NRI'], sample: false });
    expect(directory.years.map(({ year }) => year)).toEqual([2024, 2023]);
    expect((await student.get('/colleges')).body).toMatchObject({
      updatedAt: directory.updatedAt,
      items: [
        { id: 'c2', nameLower: 'hilltop hospital', city: null, management: null, courseCodes: [] },
        { id: 'c.1', established: 1961, courseCodes: ['MD-A', 'MS-B'] },
      ],
    });
    expect((await student.get('/courses')).body.items).toEqual(directory.courses);
    expect((await student.get('/colleges/c.1')).body).toMatchObject({
      city: 'Kochi',
      courses: seats,
    });
    expect((await student.get('/colleges/none')).status).toBe(404);
    expect((await student.get('/colleges/%00')).status).toBe(400);
  });

  test("gives a year's cutoffs plain or packed, by default the latest", async () => {
    const { student } = await prepare(database);

    const { items } = cutoffListSchema.parse((await student.get('/cutoffs')).body);
    expect(items.map(({ closingRank }) => closingRank)).toEqual([1000, 9000, 120_000]);
    expect(new Set(items.map(({ id }) => id)).size).toBe(3);
    expect((await student.get('/cutoffs?year=2023')).body.items).toMatchObject([
      { closingRank: 900 },
    ]);
    expect(packedCutoffsSchema.parse((await student.get(PACKED_2024)).body).seats).toEqual([
      [
        'c.1',
        'MD-A',
        'All India',
        [
          [1, 'Open', 1000],
          [2, 'SC', 9000],
        ],
      ],
      ['c.1', 'MS-B', 'NRI', [[1, 'Open', 120_000]]],
    ]);
    expect((await student.get('/cutoffs?year=2019')).body.items).toEqual([]);
    expect((await student.get('/cutoffs?year=2019&format=packed')).status).toBe(404);
    expect((await student.get('/cutoffs?year=last')).body.message).toMatch(/^year: /);
  });

  test('answers 304 until staff change the data, and then only for the other years', async () => {
    const { server, student } = await prepare(database);
    const paths = ['/directory', PACKED_2024, '/cutoffs?year=2023&format=packed'];
    const first = await Promise.all(paths.map((path) => student.get(path)));
    const askAgain = () =>
      Promise.all(
        paths.map((path, n) => student.get(path, { 'if-none-match': first[n].headers.get('etag') }))
      );
    expect((await askAgain()).map(({ status }) => status)).toEqual([304, 304, 304]);

    const staff = await openDatabase(server);
    await setRanksOf2024(staff, 77).finally(() => staff.destroy());

    const [directory, changed, unchanged] = await askAgain();
    expect([directory.status, changed.status, unchanged.status]).toEqual([200, 200, 304]);
    expect(changed.body.seats[1][3]).toEqual([[1, 'Open', 77]]);
    expect(directory.body.years[0].version).toBe(changed.body.version);
  });

  test('forgets a year whose last cutoff is removed', async () => {
    const { server, student } = await prepare(database);
    await server.db.transaction().execute(async (trx) => {
      await trx.deleteFrom('cutoffs').where('year', '=', 2024).execute();
      await markDirectoryChanged(trx, { years: [2024], sample: true });
    });
    expect((await student.get('/directory')).body).toMatchObject({
      years: [{ year: 2023 }],
      sample: true,
    });
  });

  test('builds a download once for each version, whoever asks and in whatever encoding', async () => {
    let builds = 0;
    const logStream = {
      write: (line) => (builds += Number(line.includes('/cutoffs 2024 packed'))),
    };
    const { server, student } = await prepare(database, { logLevel: 'info', logStream });
    const encodings = ['gzip', 'gzip, deflate, br', 'identity'];
    const download = () =>
      times(30, (n) => student.get(PACKED_2024, { 'accept-encoding': encodings[n % 3] }));

    const replies = await download();
    expect(countStatuses(replies)).toEqual({ 200: 30 });
    expect(replies.slice(0, 3).map(({ headers }) => headers.get('content-encoding'))).toEqual([
      'gzip',
      'br',
      null,
    ]);
    expect(new Set(replies.map(({ body }) => JSON.stringify(body))).size).toBe(1);
    expect(builds).toBe(1);
    await setRanksOf2024(server.db, 77);
    await download();
    expect(builds).toBe(2);
  });

  test("builds the app's downloads before anyone asks", async () => {
    const { dataDir, databaseUrl } = (await prepare(database)).server;
    const built = [];
    const logStream = { write: (line) => built.push(JSON.parse(line).download) };
    await startServer({ dataDir, databaseUrl, logLevel: 'info', logStream });
    await expect
      .poll(() => built.filter(Boolean))
      .toEqual(['/directory', '/cutoffs 2024 packed', '/cutoffs 2023 packed']);
  });

  test('never sends a download that an import overtook, nor keeps one that failed', async () => {
    const { server } = await prepare(database);
    const download = createDownloadCache(server.db, server.app.log);
    const builds = [
      () => Promise.reject(new Error('connection lost')),
      () => setRanksOf2024(server.db, 77).then(() => '"half old, half new"'),
      () => Promise.resolve('"whole"'),
    ];
    const choose = ({ version }) => ({ name: 'one', version, toJson: () => builds.shift()() });

    await expect(download(choose)).rejects.toThrow('connection lost');
    expect(String((await download(choose)).json)).toBe('"whole"');
  });
});
