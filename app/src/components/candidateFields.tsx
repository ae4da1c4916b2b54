import type { ComponentProps } from 'react';

import { type Candidate, STUDENT_CATEGORIES } from '@mcg/core';

import { ChoiceField } from './ChoiceField';
import { TextField } from './TextField';

export const RankField = (props: Omit<ComponentProps<typeof TextField>, 'label'>) => (
  <TextField
    label="Rank"
    placeholder="All India Rank"
    inputMode="numeric"
    autoComplete="off"
    returnKeyType="done"
    {...props}
  />
);

const CATEGORIES = STUDENT_CATEGORIES.map((value) => ({ value, label: value }));

type ChoiceProps = ComponentProps<typeof ChoiceField<Candidate['category']>>;

export const CategoryField = (props: Omit<ChoiceProps, 'label' | 'options'>) => (
  <ChoiceField label="Category" options={CATEGORIES} {...props} />
);
