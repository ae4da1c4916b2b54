import type { Tables } from '../../database/tables';

const SEAT = ['courseCode', 'year', 'round', 'quota', 'category'] as const;

/** The tables that staff's commands change, each after those that it refers to. */
const COLUMNS = {
  quotas: { key: ['name'], facts: [] },
  colleges: { key: ['id'], facts: ['name', 'state', 'city', 'management', 'established'] },
  courses: { key: ['code'], facts: ['name', 'degree'] },
  seats: { key: ['collegeId', 'courseCode'], facts: ['seats'] },
  cutoffs: { key: ['collegeId', ...SEAT], facts: ['closingRank'] },
  aliases: { key: ['collegeId', 'alias'], facts: [] },
  costs: {
    key: ['collegeId', 'courseCode', 'quota', 'item'],
    facts: ['low', 'high', 'unit', 'declaredOn'],
  },
  listedInstitutes: { key: ['code', 'id'], facts: ['key', 'text', 'latest'] },
  instituteTexts: { key: ['id'], facts: ['key', 'text'] },
  allottedRanks: { key: ['textId', ...SEAT], facts: ['closingRank', 'collegeId'] },
  inferredColleges: { key: ['id'], facts: ['name', 'state', 'city', 'management'] },
  mergedColleges: { key: ['formerId'], facts: ['collegeId', 'byStaff'] },
  distinctColleges: { key: ['collegeId', 'otherId'], facts: [] },
  courseLabels: { key: ['label'], facts: ['degree', 'name'] },
} as const;

export type EditedTable = keyof typeof COLUMNS;
export const EDITED_TABLES = Object.keys(COLUMNS) as EditedTable[];

export interface Layout<Row> {
  key: readonly (keyof Row & string)[];
  facts: readonly (keyof Row & string)[];
}

export const LAYOUTS: { [T in EditedTable]: Layout<Tables[T]> } = COLUMNS;

export const columnsOf = <Row>({ key, facts }: Layout<Row>) => [...key, ...facts];
