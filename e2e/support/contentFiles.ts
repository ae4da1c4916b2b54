import { mkdtempSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { stringify } from 'csv-stringify/sync';

import type { FakeContent } from '../../app/test/fake/fakeServer';

/** Writes a directory and its cutoffs as the files that staff import. Returns their folder. */
export function writeContent(
  parent: string,
  { directory, cutoffs }: Omit<FakeContent, 'assessment'>
): string {
  const folder = mkdtempSync(join(parent, 'files-'));
  const { colleges, courses, seats } = directory;
  const ranks = cutoffs.flatMap(({ year, seats: packed }) =>
    packed.flatMap(([collegeId, courseCode, quota, closings]) =>
      closings.map(([round, category, closingRank]) => ({
        collegeId,
        courseCode,
        year,
        round,
        quota,
        category,
        closingRank,
      }))
    )
  );
  for (const [name, rows] of Object.entries({ colleges, courses, seats, cutoffs: ranks })) {
    writeFileSync(join(folder, `${name}.csv`), stringify(rows, { header: true }));
  }
  return folder;
}
