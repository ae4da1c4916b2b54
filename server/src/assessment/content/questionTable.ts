import type { PartId } from '@mcg/core';

import { readKeyCells, writeKeyCells } from './questionKeyCells';
import type { Frame, QuestionKey, QuestionSet, Section } from './questionSet';
import { type Row, type Rows, type Table, sameName } from './table';

export const QUESTION_COLUMNS = [
  'part',
  'section',
  'type',
  'key',
  'text',
  'firstOption',
  'secondOption',
] as const;

export const writeQuestionTable = (set: QuestionSet): Table => ({
  header: [...QUESTION_COLUMNS],
  rows: set.parts.flatMap((part) =>
    part.sections.flatMap((section) =>
      section.questions.map(({ text, key }) => {
        const cells = { part: part.id, section: section.title, text, ...writeKeyCells(set, key) };
        return QUESTION_COLUMNS.map((column) => cells[column] ?? '');
      })
    )
  ),
});

interface Entry {
  row: Row;
  partId: PartId;
  title: string;
  text: string;
  key: QuestionKey;
}

/** Ids come from positions alone, so they say nothing about what a question measures. */
function groupIntoSections(entries: Entry[]): Section[] {
  const sections: Section[] = [];
  entries.forEach(({ row, partId, title, text, key }, index) => {
    let section = sections.find((earlier) => sameName(earlier.title, title));
    if (!section) {
      section = { id: `${partId}-S${sections.length + 1}`, title, questions: [] };
      sections.push(section);
    } else if (section !== sections.at(-1)) {
      row.refuse('section', `Keep the rows of "${title}" together`);
    }
    section.questions.push({ id: `${partId}-Q${index + 1}`, text, key });
  });
  return sections;
}

function reportGaps(frame: Frame, specialties: string[], entries: Entry[], rows: Rows) {
  for (const { id } of frame.parts) {
    if (!entries.some(({ partId }) => partId === id)) rows.refuse('part', `${id} has no question`);
  }
  for (const { id } of frame.dimensions) {
    if (!entries.some(({ key }) => key.type === 'statement' && key.dimension === id)) {
      rows.refuse('key', `No statement measures ${id}`);
    }
  }
  for (const name of specialties) {
    if (!entries.some(({ key }) => key.type === 'situation' && key.specialty === name)) {
      rows.refuse('key', `No situation shows ${name}`);
    }
  }
}

export function readQuestionTable(
  frame: Frame,
  specialties: string[],
  rows: Rows
): QuestionSet['parts'] {
  const partIds = frame.parts.map(({ id }) => id);
  const entries = rows.all.flatMap((row): Entry[] => {
    const partId = row.oneOf('part', partIds);
    const title = row.required('section');
    const key = readKeyCells(frame, specialties, row);
    const text = row.required('text');
    return partId && key ? [{ row, partId, title, text, key }] : [];
  });
  // An unreadable row may be the very one that fills a gap.
  if (entries.length === rows.all.length) reportGaps(frame, specialties, entries, rows);

  return frame.parts.map(({ id, title, durationSec }) => ({
    id,
    title,
    durationSec,
    sections: groupIntoSections(entries.filter(({ partId }) => partId === id)),
  }));
}
