import { type Course, DEGREES, courseOf, readCourseLabel } from '@mcg/core';

import { groupBy } from '../database/rows';
import type { Database } from '../database/tables';
import type { Draft } from '../directory/edit/draft';
import { fold } from './spellings';

/** The vocabulary's code for a course, whatever code and spelling staff gave it. */
const meaningOf = ({ degree, name }: Omit<Course, 'code'>) =>
  readCourseLabel(`${degree} ${name}`)?.code ?? fold(`${degree} ${name}`);

/** The course that staff mean by a degree and a specialty. */
function courseNamed(degree: string, name: string): Course | undefined {
  const known = DEGREES.find((each) => each === degree);
  return known && (readCourseLabel(`${degree} ${name}`) ?? courseOf(known, name));
}

/**
 * Gives the course that a label stands for: a stored one of that degree and specialty, or else a
 * new one. It gives nothing for a label that cannot be read, or that fits two stored courses.
 */
export function courseFinderFor(draft: Draft): (label: string) => Course | undefined {
  const stored = draft.courses.all();
  const byMeaning = groupBy(stored, meaningOf);
  const byName = groupBy(stored, ({ degree, name }) => fold(`${degree} ${name}`));

  function find(label: string) {
    const taught = draft.courseLabels.get({ label: fold(label) });
    const course = taught ? courseNamed(taught.degree, taught.name) : readCourseLabel(label);
    const named = byName.get(fold(taught ? `${taught.degree} ${taught.name}` : label)) ?? [];
    if (named.length === 1) return named[0];
    if (!course) return undefined;
    const [only = course, another] = byMeaning.get(meaningOf(course)) ?? [];
    return draft.courses.get(course) ?? (another ? undefined : only);
  }
  const found = new Map<string, Course | undefined>();
  return (label) => {
    if (!found.has(label)) found.set(label, find(label));
    return found.get(label);
  };
}

/** Remembers what a label stands for, and gives that course. Teaching it again corrects it. */
export async function teachCourseLabel(db: Database, label: string, degree: string, name: string) {
  const course = courseNamed(degree, name);
  if (!course || !fold(label) || !/[a-z]/i.test(name)) {
    throw new Error('Give the label, a degree, and the specialty in English words.');
  }
  await db
    .insertInto('courseLabels')
    .values({ label: fold(label), degree, name })
    .onConflict((conflict) => conflict.column('label').doUpdateSet({ degree, name }))
    .execute();
  return course;
}
