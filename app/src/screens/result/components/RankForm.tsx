import { StyleSheet, View } from 'react-native';

import { candidateSchema, typedRankSchema } from '@mcg/core';

import { Button } from '~/components/Button';
import { ChoiceField } from '~/components/ChoiceField';
import { SwitchRow } from '~/components/SwitchRow';
import { TextField } from '~/components/TextField';
import { CATEGORY_OPTIONS } from '~/components/pickerOptions';
import { useCandidate } from '~/data/account/useStudent';
import { useForm } from '~/hooks/useForm';

const formSchema = candidateSchema
  .pick({ category: true, pwd: true })
  .extend({ rank: typedRankSchema });

/** Stores the rank and category that Rank Scope and College detail use too. */
export function RankForm({ onDone }: { onDone: () => void }) {
  const [{ rank, category, pwd }, changeCandidate] = useCandidate();
  const form = useForm({
    schema: formSchema,
    initialValues: { rank: String(rank ?? ''), category, pwd },
    onSubmit(chosen) {
      changeCandidate(chosen);
      onDone();
    },
  });
  return (
    <View style={styles.form}>
      <TextField
        {...form.field('rank')}
        label="Rank"
        placeholder="All India Rank"
        inputMode="numeric"
        returnKeyType="done"
        autoComplete="off"
      />
      <ChoiceField
        fill
        label="Category"
        options={CATEGORY_OPTIONS}
        value={form.values.category}
        onChange={(chosen) => form.set('category', chosen)}
      />
      <SwitchRow label="PwD" value={form.values.pwd} onChange={(on) => form.set('pwd', on)} />
      <Button label="Show seats" variant="secondary" onPress={form.submit} />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: 12 } });
