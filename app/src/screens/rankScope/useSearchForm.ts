import { useEffect, useEffectEvent, useMemo } from 'react';

import { type Search, formatNumber, searchSchema, typedRankSchema } from '@mcg/core';

import { useCandidate } from '~/data/account/useStudent';
import type { CachedDirectory } from '~/data/directory/directory';
import { useForm } from '~/hooks/useForm';
import type { SearchParams } from '~/navigation/types';

import { readParams } from './address';

const typedSearchSchema = searchSchema.extend({ rank: typedRankSchema });
const formSchema = typedSearchSchema.omit({ year: true });

/** A null `year` follows the latest. */
type Values = Omit<Search, 'rank' | 'year'> & { rank: string; year: number | null };

const NO_FILTERS = {
  year: null,
  states: [],
  managements: [],
  specialties: [],
  degrees: [],
  courseCodes: [],
};
const asTyped = (rank: number | null) => (rank === null ? '' : formatNumber(rank));

/** The form follows the student's candidate, which other screens change too, and the address's preset. */
export function useSearchForm(directory: CachedDirectory, params: SearchParams | undefined) {
  const [candidate] = useCandidate();
  const preset = useMemo(() => readParams(params ?? {}, directory), [params, directory]);
  const presetOver = (values: Values): Values => {
    const { rank, ...fields } = preset.fields;
    return { ...values, ...NO_FILTERS, ...fields, rank: rank ? asTyped(rank) : values.rank };
  };
  const own = { ...candidate, rank: asTyped(candidate.rank) };
  const yearOf = (chosen: number | null) =>
    directory.years.find((year) => year === chosen) ?? directory.years[0];

  const searchOf = (values: Values) =>
    typedSearchSchema.safeParse({ ...values, year: yearOf(values.year) }).data;

  const form = useForm({
    schema: formSchema,
    initialValues: presetOver({ ...NO_FILTERS, ...own }),
    // The screen submits only a form that gives no search, to show its errors.
    onSubmit: () => undefined,
  });

  const takeCandidate = useEffectEvent(() => {
    // After Estimate the candidate is the form's own, and the results must not wait for a redraw.
    const values = { ...form.values, ...own };
    const [before, after] = [searchOf(form.values), searchOf(values)];
    if (!before || JSON.stringify(before) !== JSON.stringify(after)) form.update(() => values);
  });
  useEffect(() => takeCandidate(), [candidate]);

  const takePreset = useEffectEvent(() => {
    if (Object.keys(params ?? {}).length > 0) form.update(presetOver);
  });
  useEffect(() => takePreset(), [params]);

  return {
    ...form,
    year: yearOf(form.values.year),
    /** Undefined while a field is wrong. */
    search: searchOf(form.values),
    problems: preset.problems,
  };
}

export type SearchForm = ReturnType<typeof useSearchForm>;
