import { type Career, type Findings, type Result, careerSections } from '@mcg/core';

import type { QuestionSet, Specialty } from '../content/questionSet';

/** Null when the key has no text for the specialty. */
export function careerFor({ career }: Specialty, goalId: string | null): Career | null {
  if (!career) return null;
  const { goals, conflicts, ...facts } = career;
  const text = goalId !== null && goals[goalId];
  const own = { ...facts, goalNote: text ? { text, conflict: conflicts.includes(goalId) } : null };
  return careerSections(own).length > 0 ? own : null;
}

/** A specialty's career as one entry of `suggestions`, or as none. */
export function describeCareer(specialty: Specialty, goalId: string | null): string[] {
  const career = careerFor(specialty, goalId);
  if (!career) return [];
  const sections = careerSections(career).map(
    ({ title, items }) => `${title}: ${items.join('; ').replace(/\.?$/, '.')}`
  );
  return [`A career in ${specialty.name}. ${sections.join(' ')}`];
}

/** The guides are the same for many students, so they are added when a result is read, not stored. */
export function withGuides(
  set: QuestionSet,
  findings: Findings
): Findings & Pick<Result, 'guides'> {
  if (findings.specialtyRanks.length === 0) return findings;
  const guides = set.specialties.map((specialty) => ({
    specialty: specialty.name,
    courseNames: specialty.courseNames,
    career: careerFor(specialty, findings.explanation?.goal ?? null),
  }));
  return { ...findings, guides };
}
