import type { Cutoff, Directory, PackedCutoffs } from '@mcg/core';

import { groupBy } from '../database/rows';
import type { Database, Tables } from '../database/tables';
import { toTimestamp } from '../http/services';
import {
  type Versions,
  inPages,
  readColleges,
  readCosts,
  readCourses,
  readCutoffs,
  readMergedColleges,
  readQuotas,
  readSeats,
  toCollege,
} from './queries';

type CutoffRow = Tables['cutoffs'];
type CutoffYear = Tables['cutoffYears'];

export async function directoryJson(db: Database, versions: Versions): Promise<string> {
  const quotas = await inPages(db, readQuotas);
  return JSON.stringify({
    colleges: await readColleges(db),
    mergedColleges: await readMergedColleges(db),
    courses: await readCourses(db),
    seats: await inPages(db, readSeats),
    costs: await readCosts(db),
    quotas: [...new Set(quotas)].sort(),
    years: versions.years.map(({ year, version }) => ({ year, version })),
    sample: versions.sample === 1,
    updatedAt: toTimestamp(versions.updatedAt),
  } satisfies Directory);
}

export async function collegesJson(db: Database, { updatedAt }: Versions): Promise<string> {
  const seats = groupBy(await inPages(db, readSeats), ({ collegeId }) => collegeId);
  const items = (await readColleges(db)).map((facts) =>
    toCollege(facts, seats.get(facts.id) ?? [])
  );
  return JSON.stringify({ items, updatedAt: toTimestamp(updatedAt) });
}

export async function coursesJson(db: Database, { updatedAt }: Versions): Promise<string> {
  return JSON.stringify({ items: await readCourses(db), updatedAt: toTimestamp(updatedAt) });
}

function withId(row: CutoffRow): Cutoff {
  const key = [row.collegeId, row.courseCode, row.year, row.round, row.quota, row.category];
  return { id: key.join('|'), ...row };
}

export async function cutoffsJson(db: Database, { year, updatedAt }: CutoffYear): Promise<string> {
  const items = await inPages(db, async (_, ids) => (await readCutoffs(db, ids, year)).map(withId));
  return JSON.stringify({ items, updatedAt: toTimestamp(updatedAt) });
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
  const seats = await inPages(db, async (_, ids) => pack(await readCutoffs(db, ids, year)));
  const packed: PackedCutoffs = { year, version, seats, updatedAt: toTimestamp(updatedAt) };
  return JSON.stringify(packed);
}
