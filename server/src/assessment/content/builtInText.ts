import { specialtyOf } from '@mcg/core';

import careers from './data/careers.json';
import frame from './data/frame.json';
import type { KeyCareer, QuestionSet } from './questionSet';

const LABELS = new Map(frame.dimensions.map(({ id, label }) => [id, label]));

const CAREERS = new Map(
  Object.entries(careers).map(([name, { residency, ...rest }]): [string, KeyCareer] => {
    const specialty = specialtyOf({ name });
    return [specialty.name, { residency, degrees: [...specialty.degrees], ...rest }];
  })
);

export const builtInCareer = (name: string): KeyCareer | undefined =>
  CAREERS.get(specialtyOf({ name }).name);

/** Fills in the labels and careers, which a set that release 1.0.0 stored lacks. */
export const withBuiltInText = (set: QuestionSet): QuestionSet => ({
  ...set,
  dimensions: set.dimensions.map((dimension) => ({
    ...dimension,
    label: dimension.label ?? LABELS.get(dimension.id),
  })),
  specialties: set.specialties.map((specialty) => ({
    ...specialty,
    career: specialty.career ?? builtInCareer(specialty.name),
  })),
});
