import { DEFAULT_QUOTAS, PAID_QUOTA } from '@mcg/core';

import { ChipChecks } from '~/components/Chip';
import { LabelledField } from '~/components/ChoiceField';

import type { SearchForm } from './useSearchForm';

const OPTIONS = DEFAULT_QUOTAS.map((quota) => ({
  label: quota === PAID_QUOTA ? `${quota} (paid)` : quota,
  values: [quota],
}));

/** The quotas that are open to every candidate. The others are under More options. */
export function QuotaFields({ form }: { form: SearchForm }) {
  return (
    <LabelledField label="Seats">
      <ChipChecks
        fill
        label="Seats"
        options={OPTIONS}
        selected={form.values.quotas}
        onChange={(quotas) => form.change({ quotas })}
      />
    </LabelledField>
  );
}
