import type { Database } from '../../src/database/tables';
import { markDirectoryChanged } from '../../src/directory/changes';

const unknownFacts = { city: null, management: null, established: null };
const seat = {
  collegeId: 'c.1',
  courseCode: 'MD-A',
  quota: 'All India',
  category: 'Open',
} as const;

/** Two invented colleges. `MS-B` has a cutoff but no seat count. */
export function loadSmallDirectory(db: Database) {
  return db.transaction().execute(async (trx) => {
    await trx
      .insertInto('colleges')
      .values([
        {
          id: 'c.1',
          name: 'Riverside Medical College',
          state: 'Kerala',
          city: 'Kochi',
          management: 'government',
          established: 1961,
        },
        { id: 'c2', name: 'Hilltop Hospital', state: 'Goa', ...unknownFacts },
      ])
      .execute();
    await trx
      .insertInto('courses')
      .values([
        { code: 'MD-A', name: 'Anatomy', degree: 'MD' },
        { code: 'MS-B', name: 'Orthopaedics', degree: 'MS' },
      ])
      .execute();
    await trx
      .insertInto('seats')
      .values({ collegeId: 'c.1', courseCode: 'MD-A', seats: 8 })
      .execute();
    await trx
      .insertInto('cutoffs')
      .values([
        { ...seat, year: 2023, round: 1, closingRank: 900 },
        { ...seat, year: 2024, round: 1, closingRank: 1000 },
        { ...seat, year: 2024, round: 2, category: 'SC', closingRank: 9000 },
        { ...seat, year: 2024, round: 1, courseCode: 'MS-B', quota: 'NRI', closingRank: 120_000 },
      ])
      .execute();
    await markDirectoryChanged(trx, { years: [2023, 2024] });
  });
}
