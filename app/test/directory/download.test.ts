import { waitFor } from '@testing-library/react-native';

import { searchSchema } from '@mcg/core';

import { readColleges } from '~/data/directory/college';
import { readDirectory } from '~/data/directory/directory';
import { createDownloader } from '~/data/directory/download';
import { countMatches } from '~/data/directory/matches';
import { openServices } from '~/data/services';

import { emptyCache } from '../support/cache';
import { signedInPhone } from '../support/launch';
import { contentWithRanks } from '../support/ranks';

/** `count` colleges, each with a seat in each of the years. */
const colleges = (count, version, years = [2024, 2023]) =>
  contentWithRanks(
    years.flatMap((year) =>
      Array.from({ length: count }, (_, id) => ({ year, collegeId: `C${id}` }))
    ),
    version
  );

async function phoneWithCache(content = colleges(1, 'v1')) {
  const { server, account, device } = await signedInPhone({ content });
  const { sessions, directoryDb: db, downloadDirectory } = await openServices(device);
  const student = sessions.current();
  const download = (changes = {}, listeners?) =>
    downloadDirectory({ ...student.api, ...changes }, listeners);
  const matches = (year) => countMatches(db, searchSchema.parse({ rank: 1, year }));
  await download();
  server.calls.length = 0;
  return {
    server,
    account,
    db,
    student,
    download,
    publish: ({ directory, cutoffs }) => Object.assign(server.content, { directory, cutoffs }),
    /** The number of colleges, then of matches in each year. */
    held: async () => [(await readColleges(db)).length, await matches(2024), await matches(2023)],
  };
}

it('asks one question when nothing changed, and fetches only the year that did', async () => {
  const { server, download, held } = await phoneWithCache();
  expect(await download()).toBe('unchanged');
  expect(server.calls).toEqual(['directory']);

  const next = colleges(2, 'v2');
  server.content.directory = {
    ...next.directory,
    years: [next.directory.years[0], { year: 2023, version: 'v1' }],
  };
  server.content.cutoffs[0] = next.cutoffs[0];
  expect(await download()).toBe('replaced');
  expect(server.calls).toEqual(['directory', 'directory', 'cutoffs']);
  expect(await held()).toEqual([2, 2, 1]);
});

it('lists the colleges of a first download before its cutoffs arrive, and resumes', async () => {
  const { directory, cutoffs } = colleges(2, 'v1');
  const db = await emptyCache();
  const download = createDownloader(db);
  const api = {
    directory: async (etag) => (etag ? null : { etag: 'v1', directory }),
    cutoffs: async (year) => cutoffs.find((packed) => packed.year === year),
  };
  const onColleges = jest.fn();
  const cutOff = { ...api, cutoffs: () => Promise.reject(new Error('Cut off')) };
  await expect(download(cutOff, { onColleges })).rejects.toThrow('Cut off');
  expect(onColleges).toHaveBeenCalledTimes(1);
  expect(await readColleges(db)).toHaveLength(2);
  expect(await readDirectory(db)).toMatchObject({ complete: false, years: [] });
  expect(await download(api)).toBe('replaced');
  expect(await readDirectory(db)).toMatchObject({ complete: true, years: [2024, 2023] });
});

it('reports progress, latest year first', async () => {
  const { publish, download } = await phoneWithCache();
  const onProgress = jest.fn();
  publish(colleges(2, 'v2'));
  await download({}, { onProgress });
  expect(onProgress.mock.calls.flat()).toEqual([
    { year: 2024, done: 1, total: 3 },
    { year: 2023, done: 2, total: 3 },
  ]);
});

it('forgets a year that the server no longer has, and keeps no old rows', async () => {
  const { db, publish, download, held } = await phoneWithCache();
  publish(colleges(2, 'v2', [2024]));
  await download();
  expect(await held()).toEqual([2, 2, 0]);
  expect((await readDirectory(db)).years).toEqual([2024]);
  expect(await db.getAllAsync('SELECT quota FROM cutoffs', [])).toHaveLength(2);
});

it.each(['offline', 'timeout', 'bad_reply', 'server_error'])(
  'keeps the old data whole when the second year fails with %s, and then resumes',
  async (code) => {
    const { server, publish, download, held } = await phoneWithCache();
    publish(colleges(2, 'v2'));
    server.failure = () => (server.calls.length === 3 ? code : null);
    await expect(download()).rejects.toMatchObject({ code });
    expect(await held()).toEqual([1, 1, 1]);
    await download();
    expect(await held()).toEqual([2, 2, 2]);
    expect(server.calls.slice(3)).toEqual(['directory', 'cutoffs']);
  }
);

it.each([
  ['a cutoff of an unlisted college', ({ directory }) => directory.colleges.pop()],
  ['a seat twice', ({ cutoffs }) => cutoffs[1].seats.push(cutoffs[1].seats[0])],
  ['an intake twice', ({ directory }) => directory.seats.push(directory.seats[0])],
])('keeps the old data whole when a download has %s', async (_, spoil) => {
  const { publish, download, held } = await phoneWithCache();
  const next = colleges(2, 'v2');
  spoil(next);
  publish(next);
  await expect(download()).rejects.toThrow(/could not be/);
  expect(await held()).toEqual([1, 1, 1]);
});

it('starts over when staff import between two of its requests', async () => {
  const { student, publish, download, held } = await phoneWithCache();
  publish(colleges(2, 'v2'));
  await download({
    cutoffs(year) {
      if (year === 2023) publish(colleges(3, 'v3'));
      return student.api.cutoffs(year);
    },
  });
  expect(await held()).toEqual([3, 3, 3]);
});

it('gives up, and changes nothing, while the data keeps changing', async () => {
  const { student, server, publish, download, held } = await phoneWithCache();
  publish(colleges(2, 'v2'));
  const cutoffs = (year) => {
    publish(colleges(2, `changed ${server.calls.length}`));
    return student.api.cutoffs(year);
  };
  await expect(download({ cutoffs })).rejects.toThrow('being updated');
  expect(await held()).toEqual([1, 1, 1]);
});

it('makes a read that starts in the middle of a save wait for all of the new data', async () => {
  const { db, publish, download, held } = await phoneWithCache();
  const { runAsync } = db;
  const seen = [];
  db.runAsync = async (...args) => {
    const outcome = await runAsync(...args);
    seen.push(held());
    return outcome;
  };
  publish(colleges(2, 'v2'));
  expect(await Promise.all([download(), download()])).toEqual(['replaced', 'unchanged']);
  expect(new Set((await Promise.all(seen)).map(String))).toEqual(new Set(['2,2,2']));
});

it('stores ten quick picks and answers estimates while a large refresh fails halfway', async () => {
  const large = (version, closingRank) =>
    contentWithRanks(
      Array.from({ length: 50_000 }, (_, n) => ({
        collegeId: `C${Math.floor(n / 10)}`,
        year: 2023 + (n % 2),
        round: 1 + (Math.floor(n / 2) % 5),
        closingRank,
      })),
      version
    );
  const content = large('v1', 1000);
  const [part] = content.assessment.parts;
  part.questions = Array.from({ length: 10 }, (_, n) => ({
    ...part.questions[0],
    id: `Q${n}`,
    order: n + 1,
  }));
  const { db, account, student, publish, download } = await phoneWithCache(content);
  const { sitting, api } = student;
  await sitting.start('P1');

  publish(large('v2', 10));
  let cutOff;
  const lastYear = new Promise((_, reject) => (cutOff = reject));
  const refresh = download({ cutoffs: (year) => (year === 2024 ? api.cutoffs(year) : lastYear) });
  const estimate = () => countMatches(db, searchSchema.parse({ rank: 900, year: 2024 }));
  for (const { id } of part.questions) {
    const [, matches] = await Promise.all([sitting.pick('P1', id, '3'), estimate()]);
    expect(matches).toBe(5000);
  }
  cutOff(new Error('Cut off'));
  await expect(refresh).rejects.toThrow('Cut off');
  expect(await estimate()).toBe(5000);

  const stop = sitting.run();
  await waitFor(() => expect(account.attempts.all()[0].answers).toHaveLength(10)).finally(stop);
});
