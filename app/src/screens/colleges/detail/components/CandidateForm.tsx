import { useState } from 'react';
import { z } from 'zod';

import { type Candidate, candidateSchema, typedRankSchema, yearSchema } from '@mcg/core';

import { Box } from '~/components/Box';
import { Button } from '~/components/Button';
import { ChoiceField } from '~/components/ChoiceField';
import { Notice } from '~/components/Notice';
import { PickerRow } from '~/components/PickerRow';
import { PickerSheet } from '~/components/PickerSheet';
import { SwitchRow } from '~/components/SwitchRow';
import { CategoryField, RankField } from '~/components/candidateFields';
import { quotaOptions } from '~/components/pickerOptions';
import { useCandidate, useEntitled } from '~/data/account/useStudent';
import type { CachedDirectory } from '~/data/directory/directory';
import { useForm } from '~/hooks/useForm';
import { yearLabel } from '~/screens/rankScope/wording';

/** Before the results are out, a student has a category and no rank. */
const formSchema = candidateSchema.extend({
  rank: z
    .string()
    .transform((typed) => typed.trim() || null)
    .pipe(typedRankSchema.nullable()),
  year: yearSchema,
});

interface CandidateFormProps {
  candidate: Candidate;
  year: number;
  directory: CachedDirectory;
  onDone: (year: number) => void;
}

export function CandidateForm({ candidate, year, directory, onDone }: CandidateFormProps) {
  const [, changeCandidate] = useCandidate();
  const estimates = useEntitled('rankScope');
  const [picking, setPicking] = useState(false);
  const form = useForm({
    schema: formSchema,
    initialValues: { ...candidate, rank: String(candidate.rank ?? ''), year },
    onSubmit({ year: chosenYear, ...chosen }) {
      changeCandidate(chosen);
      onDone(chosenYear);
    },
  });
  const { values } = form;
  const quotasError = form.errorOf('quotas');

  return (
    <Box gap={12}>
      {estimates && <RankField {...form.field('rank')} onSubmitEditing={form.submit} />}
      <CategoryField
        value={values.category}
        onChange={(category) => form.set('category', category)}
      />
      <SwitchRow label="PwD" value={values.pwd} onChange={(pwd) => form.set('pwd', pwd)} />
      <SwitchRow
        label="Include stray rounds"
        value={values.stray}
        onChange={(stray) => form.set('stray', stray)}
      />
      {estimates && (
        <PickerRow
          label="Quotas"
          value={values.quotas.join(', ')}
          placeholder="None chosen"
          onPress={() => setPicking(true)}
        />
      )}
      {quotasError && <Notice tone="accent" text={quotasError} />}
      {estimates && directory.years.length > 1 && (
        <ChoiceField
          label="Data year"
          options={directory.years.map((value) => ({ value, label: yearLabel(value, directory) }))}
          value={values.year}
          onChange={(chosen) => form.set('year', chosen)}
        />
      )}
      <Button label="Apply" onPress={form.submit} />
      {picking && (
        <PickerSheet
          title="Quotas"
          options={quotaOptions(directory.quotas, values.quotas)}
          selected={values.quotas}
          onChange={(quotas) => form.set('quotas', quotas)}
          onClose={() => setPicking(false)}
        />
      )}
    </Box>
  );
}
