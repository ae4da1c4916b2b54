import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import { beforeAll, describe, expect, it } from 'vitest';

import { BUILT_IN_QUOTAS, candidateSchema, eligibleCategories, searchSchema } from '@mcg/core';

import { createHttpApi } from '~/api/httpApi';
import { readCollege, readColleges, readRankedColleges } from '~/data/directory/college';
import { indexColleges } from '~/data/directory/collegeIndex';
import { searchColleges } from '~/data/directory/collegeSearch';
import { readDirectory } from '~/data/directory/directory';
import { createDownloader } from '~/data/directory/download';
import { markOf } from '~/data/directory/marks';
import { placingOf } from '~/data/directory/placing';
import { buildCollegePage, verdictOf } from '~/screens/colleges/detail/page';
import { chartLines, earliestRound, roundTable } from '~/screens/colleges/detail/rounds';
import { isIncomplete } from '~/screens/colleges/detail/seatHistory';
import * as wording from '~/screens/colleges/detail/wording';

import { emptyCache } from '../../app/test/support/cache';
import { readEstimate } from '../../app/test/support/estimate';
import { importPaths } from '../../server/src/import/importPaths';
import { needs, realDataDir } from '../../server/test/support/needs';
import { startTestServer } from '../../server/test/support/testServer';
import { overclaims } from './claims';
import { droppedRounds, expectationsFor, readFiles } from './fromFiles';
import { WELL_KNOWN } from './wellKnown';

const STUDENTS = [
  { rank: 12_000, year: 2024 },
  { rank: 4200, category: 'OBC', quotas: ['All India', 'Delhi University', 'BHU'], year: 2023 },
  {
    rank: 61_000,
    category: 'SC',
    pwd: true,
    stray: true,
    quotas: [...BUILT_IN_QUOTAS],
    year: 2024,
  },
  { rank: 30_000, category: 'EWS', pwd: true },
  { rank: null, category: 'ST', stray: true },
].map((student) => ({ ...student, ...candidateSchema.parse(student) }));

describe.runIf(needs('the real closing ranks', realDataDir))('every real college', () => {
  let db;
  let files;
  let directory;
  beforeAll(async () => {
    const folder = join(realDataDir!, 'mcc');
    files = readFiles(folder);
    db = await emptyCache();
    const server = await startTestServer();
    await importPaths(server.db, [folder], { dataDir: server.dataDir });
    const token = await server.issueToken((await server.addStudent()).id);
    await createDownloader(db)(createHttpApi(server.url, () => undefined).withToken(token));
    await server.close();
    directory = await readDirectory(db);
  });

  const pages = new Map();
  /** Reading is most of this suite's time, so its checks share each page. */
  function pageOf(id, student) {
    const key = `${id}|${student.category}`;
    const read = async () =>
      buildCollegePage((await readCollege(db, id, student))!, directory, student);
    if (!pages.has(key)) pages.set(key, read());
    return pages.get(key);
  }
  const brief = (verdict) => verdict && [verdict.mark, verdict.closingRank - verdict.rank];

  /** Every number of a page and of its sheets, in the shape that `fromFiles` gives. */
  function numbersFor(student) {
    const leagues = new Map();
    async function sheet(id, courseCode, { quota, rank, history }, entry) {
      const { year, closing, absence } = entry;
      const key = `${courseCode}|${quota}|${year}`;
      if (!leagues.has(key)) {
        leagues.set(key, readRankedColleges(db, { courseCode, quota, year }, student));
      }
      const placing = placingOf(await leagues.get(key), id);
      return {
        year,
        figure: closing ? [closing.closingRank, closing.category, closing.round] : absence,
        verdict: brief(verdictOf(rank, closing, markOf)),
        earliest: rank && earliestRound(entry, student, rank),
        chart: chartLines(history, student, year).find((line) => line.year === year)?.points ?? [],
        table: roundTable(entry, eligibleCategories(student.category, student.pwd)),
        placing: placing && {
          ...placing,
          around: placing.around.map((other) => [other.id, other.closingRank, other.place]),
        },
      };
    }
    return async (id) => {
      const { college, year, seats, tally, ...page } = await pageOf(id, student);
      const courses = {};
      for (const { code, quotas, ...course } of page.courses) {
        courses[code] = { ...course, quotas: {} };
        for (const seat of quotas) {
          const years = await Promise.all(seat.history.map((each) => sheet(id, code, seat, each)));
          courses[code].quotas[seat.quota] = {
            verdict: brief(seat.verdict),
            move: seat.move,
            years,
          };
        }
      }
      return { college, year, seats, tally, courses };
    };
  }

  it.each(STUDENTS)('shows what the files say to $category, rank $rank', async (student) => {
    const [shownFor, expectedFor] = [numbersFor(student), expectationsFor(files, student)];
    expect(files.colleges.length).toBeGreaterThan(1000);
    for (const college of files.colleges) {
      const [shown, expected] = [await shownFor(college.id), expectedFor(college)];
      // The matcher is far slower, and is needed only to explain a difference.
      if (!isDeepStrictEqual(shown, expected)) expect(shown).toStrictEqual(expected);
    }
  });

  it.each(STUDENTS)('claims no more than the rounds on record to $category', async (student) => {
    const faults: string[] = [];
    let incomplete = 0;
    for (const { id } of files.colleges) {
      const page = await pageOf(id, student);
      let unsure = false;
      for (const { code, mark, quotas } of page.courses) {
        for (const seat of quotas) {
          const gaps = seat.history.filter(({ year }) => droppedRounds(code, year).length > 0);
          unsure ||=
            mark !== 'within' &&
            seat.access === 'own' &&
            gaps.some(({ year }) => year === page.year);
          incomplete += Number(seat.incomplete);
          if (seat.incomplete !== gaps.some(({ absence }) => absence !== 'noData'))
            faults.push(`${id} ${code}: its tag`);
          if (gaps.length > 0 && seat.move && /closed/.test(wording.moveSentence(seat.move)))
            faults.push(`${id} ${code}: its move`);
          for (const entry of seat.history) {
            const round = seat.rank && earliestRound(entry, student, seat.rank);
            faults.push(
              ...overclaims(code, entry.year, {
                absence: entry.absence ? Object.values(wording.absenceWords(entry)) : [],
                earliest: seat.rank ? wording.earliestRoundSentence(round, entry) : '',
                peers: wording.peersLabel(seat.quota, entry),
                warning: isIncomplete(entry) ? wording.missingRoundsSentence(entry) : '',
              })
            );
          }
        }
      }
      const [, headline] = wording.reachHeadline(page, page.year);
      if (unsure !== headline.includes('on record')) faults.push(`${id}: ${headline}`);
    }
    expect(faults.slice(0, 10)).toEqual([]);
    expect(incomplete).toBeGreaterThan(200);
  });

  it('finds at least 45 of 50 well-known colleges in the first five rows, with no aliases', async () => {
    const colleges = indexColleges(await readColleges(db));
    const missed = Object.entries(WELL_KNOWN).filter(
      ([search, id]) =>
        !searchColleges(colleges, search)
          .slice(0, 5)
          .some((college) => college.id === id)
    );
    expect(missed.length, String(missed)).toBeLessThanOrEqual(5);
    expect(searchColleges(colleges, 'Chennai')).toHaveLength(47);
  });

  it.each(STUDENTS.filter(({ year }) => year))(
    'has in reach exactly the seats that Rank Scope lists for $category, rank $rank',
    async (student) => {
      const line = (id, code, quota, { closingRank, category, round }, mark) =>
        [id, code, quota, closingRank, category, round, mark].join();
      const listed: string[] = [];
      for (const show of ['within', 'near'] as const) {
        const request = { show, after: null, limit: 100_000 };
        const { rows } = await readEstimate(db, searchSchema.parse(student), request);
        expect(rows.length).toBeGreaterThan(0);
        listed.push(
          ...rows.map((row) => line(row.collegeId, row.courseCode, row.quota, row, show))
        );
      }
      const marked: string[] = [];
      for (const { id } of files.colleges) {
        for (const { code, quotas } of (await pageOf(id, student)).courses) {
          for (const { quota, verdict, history } of quotas) {
            const closing = history.find(({ year }) => year === student.year)?.closing;
            if (verdict && verdict.mark !== 'out') {
              marked.push(line(id, code, quota, closing!, verdict.mark));
            }
          }
        }
      }
      expect(marked.sort()).toEqual(listed.sort());
    }
  );
});
