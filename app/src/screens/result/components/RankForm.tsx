import { candidateSchema, typedRankSchema } from '@mcg/core';

import { Box } from '~/components/Box';
import { Button } from '~/components/Button';
import { SwitchRow } from '~/components/SwitchRow';
import { CategoryField, RankField } from '~/components/candidateFields';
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
    <Box gap={12}>
      <RankField {...form.field('rank')} />
      <CategoryField
        fill
        value={form.values.category}
        onChange={(chosen) => form.set('category', chosen)}
      />
      <SwitchRow label="PwD" value={form.values.pwd} onChange={(on) => form.set('pwd', on)} />
      <Button label="Show seats" variant="secondary" onPress={form.submit} />
    </Box>
  );
}
