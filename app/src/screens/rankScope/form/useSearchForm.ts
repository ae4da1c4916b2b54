import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { z } from 'zod';

import {
  type Search,
  candidateSchema,
  formatNumber,
  searchFiltersSchema,
  searchSchema,
  typedRankSchema,
} from '@mcg/core';

import { useAppSelector, useCandidate, useStudent } from '~/data/account/useStudent';
import type { CachedDirectory } from '~/data/directory/directory';
import { useForm } from '~/hooks/useForm';
import type { SearchParams } from '~/navigation/types';
import { lastFiltersOf, searchMade } from '~/redux/settingsSlice';

import { chosenYear, readParams, toParams } from '../address';

const formSchema = searchSchema.extend({ rank: typedRankSchema });
const BLANK = { ...candidateSchema.parse({}), ...searchFiltersSchema.parse({}) };

type Values = Omit<Search, 'rank' | 'year'> & { rank: string; year: number | undefined };

/** The student's changes lapse when what they were made on is replaced, as Estimate does. */
interface Edits {
  madeOn: object;
  changes: Partial<Values>;
}

/**
 * The settings own the rank and the last search. The form shows them under the address's preset,
 * and holds only the student's changes, until Estimate hands those to the settings.
 */
export function useSearchForm(directory: CachedDirectory, params: SearchParams | undefined) {
  const userId = useStudent().id;
  const dispatch = useDispatch();
  const [candidate] = useCandidate();
  const lastFilters = useAppSelector((state) => lastFiltersOf(state, userId));
  const hasPreset = Object.keys(params ?? {}).length > 0;

  const { start, notes } = useMemo(() => {
    const own = readParams(toParams({ ...candidate, ...(!hasPreset && lastFilters) }), directory);
    const preset = readParams(params ?? {}, directory);
    const fields = { ...BLANK, year: directory.defaultYear, ...own.fields, ...preset.fields };
    return {
      start: { ...fields, rank: fields.rank === null ? '' : formatNumber(fields.rank) },
      notes: [...new Set([own, preset].flatMap((read) => [...read.problems, ...read.leftOut]))],
    };
  }, [candidate, lastFilters, hasPreset, params, directory]);

  const madeOn = useMemo(() => ({ candidate, params }), [candidate, params]);
  const changesIn = (edits: Edits) => (edits.madeOn === madeOn ? edits.changes : {});
  const form = useForm<Edits, unknown>({
    schema: z.preprocess((edits: Edits) => ({ ...start, ...changesIn(edits) }), formSchema),
    initialValues: { madeOn, changes: {} },
    // The screen submits only a form that gives no search, to show its errors.
    onSubmit: () => undefined,
  });
  const values: Values = { ...start, ...changesIn(form.values) };

  return {
    values,
    hasPreset,
    /** What the preset or the last search names, and the data does not have. */
    notes,
    /** Null while a field is wrong. */
    search: formSchema.safeParse(values).data ?? null,
    change: (fields: Partial<Values>) =>
      form.update((edits) => ({ madeOn, changes: { ...changesIn(edits), ...fields } })),
    errorOf: form.errorOf as (name: string) => string | undefined,
    showErrors: form.submit,
    remember(search: Search) {
      dispatch(searchMade({ userId, search, year: chosenYear(search.year, directory) }));
    },
  };
}

export type SearchForm = ReturnType<typeof useSearchForm>;
