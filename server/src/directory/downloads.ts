import type { CollegeCourse, Cutoff, Directory, PackedCutoffs } from '@mcg/core';

import { groupBy } from '../database/rows';
import type { Database, Tables } from '../database/tables';
import { toTimestamp } from '../http/services';
import {
  type Versions,
  collegePages,
  readColleges,
  readCourses,
  readCutoffs,
  readQuotas,
  readSeats,
  toCollege,
} from './queries';

type CutoffRow = Tables['cutoffs'];
type CutoffYear = Tables['cutoffYears'];

async function readAllSeats(db: Database) {
  const pages: CollegeCourse[][] = [];
  for await (const ids of collegePages(db)) pages.push(await readSeats(db, ids));
  return pages.flat();
}

export async function directoryJson(db: Database, versions: Versions): Promise<string> {
  const quotas: string[] = [];
  for await (const ids of collegePages(db)) quotas.push(...(await readQuotas(db, ids)));
  return JSON.stringify({
    colleges: (await readColleges(db)).map((facts) => ({ ...facts, aliases: [] })),
    mergedColleges: {},
    costs: [],
    courses: await readCourses(db),
    seats: await readAllSeats(db),
    quotas: [...new Set(quotas)].sort(),
    years: versions.years.map(({ year, version }) => ({ year, version })),
    sample: versions.sample === 1,
    updatedAt: toTimestamp(versions.updatedAt),
  } satisfies Directory);
}

export async function collegesJson(db: Database, { updatedAt }: Versions): Promise<string> {
  const seats = groupBy(await readAllSeats(db), ({ collegeId }) => collegeId);
  const items = (await readColleges(db)).map((facts) =>
    toCollege(facts, seats.get(facts.id) ?? [])
  );
  return JSON.stringify({ items, updatedAt: toTimestamp(updatedAt) });
}

export async function coursesJson(db: Database, { updatedAt }: Versions): Promise<string> {
  return JSON.stringify({ items: await readCourses(db), updatedAt: toTimestamp(updatedAt) });
}

/** Each page becomes text as it is read, so a whole year is never held or encoded at once. */
async function yearAsJsonArray(
  db: Database,
  year: number,
  shape: (rows: CutoffRow[]) => unknown[]
) {
  const pages: string[] = [];
  for await (const ids of collegePages(db)) {
    const items = shape(await readCutoffs(db, ids, year));
    if (items.length > 0) pages.push(JSON.stringify(items).slice(1, -1));
  }
  return `[${pages.join(',')}]`;
}

function withId(row: CutoffRow): Cutoff {
  const key = [row.collegeId, row.courseCode, row.year, row.round, row.quota, row.category];
  return { id: key.join('|'), ...row };
}

export async function cutoffsJson(db: Database, { year, updatedAt }: CutoffYear): Promise<string> {
  const items = await yearAsJsonArray(db, year, (rows) => rows.map(withId));
  return `{"items":${items},"updatedAt":"${toTimestamp(updatedAt)}"}`;
}

function pack(rows: CutoffRow[]) {
  const seats = new Map<string, PackedCutoffs['seats'][number]>();
  for (const { collegeId, courseCode, quota, round, category, closingRank } of rows) {
    const key = `${collegeId}\n${courseCode}\n${quota}`;
    const seat = seats.get(key) ?? [collegeId, courseCode, quota, []];
    seat[3].push([round, category, closingRank]);
    seats.set(key, seat);
  }
  return [...seats.values()];
}

export async function packedCutoffsJson(
  db: Database,
  { year, version, updatedAt }: CutoffYear
): Promise<string> {
  const head = JSON.stringify({ year, version, updatedAt: toTimestamp(updatedAt) }).slice(0, -1);
  return `${head},"seats":${await yearAsJsonArray(db, year, pack)}}`;
}
