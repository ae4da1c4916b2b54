import { type Frame, type QuestionSet, SCALE_POINTS, type Specialty } from './questionSet';
import { type Row, type Rows, type Table, sameName } from './table';

/** A result names a top three. */
const MIN_SPECIALTIES = 3;

export const keyColumns = (frame: Frame) => [
  'specialty',
  ...frame.dimensions.map(({ id }) => id),
  'courses',
];

export const writeKeyTable = (set: QuestionSet): Table => ({
  header: keyColumns(set),
  rows: set.specialties.map(({ name, ratings, courseNames }) => [
    name,
    ...ratings.map(String),
    courseNames.join('; '),
  ]),
});

function readRating(row: Row, column: string): number {
  const text = row.optional(column);
  const rating = /^\d$/.test(text) ? Number(text) : NaN;
  if (rating >= 1 && rating <= SCALE_POINTS) return rating;
  row.refuse(column, `"${text}" is not a whole number from 1 to ${SCALE_POINTS}`);
  return NaN;
}

export function readKeyTable(frame: Frame, rows: Rows): Specialty[] {
  const specialties = rows.all.map((row) => {
    const name = row.required('specialty');
    const first = rows.all.find((other) => sameName(other.optional('specialty'), name));
    if (name !== '' && first && first !== row) {
      row.refuse('specialty', `"${name}" is already in line ${first.cells.line}`);
    }
    return {
      name,
      ratings: frame.dimensions.map(({ id }) => readRating(row, id)),
      courseNames: row
        .optional('courses')
        .split(';')
        .map((course) => course.trim())
        .filter((course) => course !== ''),
    };
  });

  if (specialties.length < MIN_SPECIALTIES) {
    rows.refuse('specialty', `The key needs at least ${MIN_SPECIALTIES} specialties`);
    return specialties;
  }
  frame.dimensions.forEach(({ id }, index) => {
    const column = specialties.map(({ ratings }) => ratings[index]);
    if (column.every((rating) => rating === column[0])) {
      rows.refuse(id, 'Every specialty has the same rating, so the column tells none apart');
    }
  });
  return specialties;
}
