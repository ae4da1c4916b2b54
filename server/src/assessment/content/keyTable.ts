import { readNumber } from '../../import/cells';
import { builtInCareer } from './builtInText';
import { careerColumns, readCareerCells, writeCareerCells } from './careerCells';
import { type Frame, type QuestionSet, SCALE_POINTS, type Specialty } from './questionSet';
import { type Row, type Rows, type Table, joinList, sameName, splitList } from './table';

/** A result names a top three. */
const MIN_SPECIALTIES = 3;

export const keyColumns = (frame: Frame) => [
  'specialty',
  ...frame.dimensions.map(({ id }) => id),
  'courses',
];

export const writeKeyTable = (set: QuestionSet): Table => ({
  header: [...keyColumns(set), ...careerColumns(set)],
  rows: set.specialties.map(({ name, ratings, courseNames, career }) => [
    name,
    ...ratings.map(String),
    joinList(courseNames),
    ...Object.values(writeCareerCells(set, career)),
  ]),
});

function readRating(row: Row, column: string): number {
  const text = row.optional(column);
  const rating = readNumber(text.normalize('NFKC')) ?? NaN;
  if (rating >= 1 && rating <= SCALE_POINTS) return rating;
  row.refuse(column, `"${text}" is not a whole number from 1 to ${SCALE_POINTS}`);
  return NaN;
}

export function readKeyTable(
  frame: Frame & Partial<Pick<QuestionSet, 'specialties'>>,
  rows: Rows
): Specialty[] {
  const specialties = rows.all.map((row) => {
    const name = row.required('specialty');
    const first = rows.all.find((other) => sameName(other.optional('specialty'), name));
    if (name !== '' && first && first !== row) {
      row.refuse('specialty', `"${name}" is already in line ${first.cells.line}`);
    }
    const inUse = frame.specialties?.find((specialty) => sameName(specialty.name, name));
    return {
      name,
      ratings: frame.dimensions.map(({ id }) => readRating(row, id)),
      courseNames: splitList(row.optional('courses')),
      career: readCareerCells(frame, row, inUse?.career ?? builtInCareer(name)),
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
