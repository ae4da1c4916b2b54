import type { PackedCutoffs, SeatCategory } from '@mcg/core';

import type { FakeContent } from '../fake/fakeServer';
import { smallContent } from './content';

export const CUTOFF = {
  collegeId: 'C1',
  courseCode: 'MD-PAEDIATRICS',
  year: 2024,
  round: 1,
  quota: 'All India',
  category: 'Open' as SeatCategory,
  closingRank: 1000,
};

const distinct = <T>(values: T[]) => [...new Set(values)];

/** Content with these cutoffs, each a change of `CUTOFF`, and an invented college and course for each. */
export function contentWithRanks(changes: Partial<typeof CUTOFF>[], version = 'v1'): FakeContent {
  const { assessment, directory } = smallContent();
  const rows = changes.map((change) => ({ ...CUTOFF, ...change }));
  const years = distinct(rows.map(({ year }) => year)).sort((a, b) => b - a);

  function pack(year: number): PackedCutoffs {
    const seats = new Map<string, PackedCutoffs['seats'][number]>();
    for (const { collegeId, courseCode, quota, ...cutoff } of rows) {
      if (cutoff.year !== year) continue;
      const key = JSON.stringify([collegeId, courseCode, quota]);
      const seat = seats.get(key) ?? [collegeId, courseCode, quota, []];
      seat[3].push([cutoff.round, cutoff.category, cutoff.closingRank]);
      seats.set(key, seat);
    }
    return { year, version, updatedAt: directory.updatedAt, seats: [...seats.values()] };
  }

  const offered = new Map(rows.map((row) => [`${row.collegeId} ${row.courseCode}`, row]));
  return {
    assessment,
    cutoffs: years.map(pack),
    directory: {
      ...directory,
      colleges: distinct(rows.map(({ collegeId }) => collegeId)).map((id, index) => ({
        id,
        name: `Invented College ${id}`,
        state: index % 2 === 0 ? 'Kerala' : 'Goa',
        city: null,
        management: index % 3 === 2 ? null : index % 3 === 0 ? 'government' : 'private',
        established: null,
      })),
      courses: distinct(rows.map(({ courseCode }) => courseCode)).map((code) => ({
        code,
        name: code.slice(3, 4) + code.slice(4).toLowerCase(),
        degree: code.slice(0, 2),
      })),
      seats: [...offered.values()].map(({ collegeId, courseCode }) => ({
        collegeId,
        courseCode,
        seats: 6,
      })),
      quotas: distinct(rows.map(({ quota }) => quota)),
      years: years.map((year) => ({ year, version })),
    },
  };
}
