import type { Ref } from 'react';
import type { TextInput } from 'react-native';

import { SwitchRow } from '~/components/SwitchRow';
import { Caption } from '~/components/Text';
import { CategoryField, RankField } from '~/components/candidateFields';

import type { SearchForm } from './useSearchForm';

interface CandidateFieldsProps {
  form: SearchForm;
  rankInput: Ref<TextInput>;
  onSubmit: () => void;
}

export function CandidateFields({ form, rankInput, onSubmit }: CandidateFieldsProps) {
  return (
    <>
      <RankField
        value={form.values.rank}
        onChangeText={(rank) => form.change({ rank })}
        error={form.errorOf('rank')}
        ref={rankInput}
        returnKeyType="search"
        onSubmitEditing={onSubmit}
      />
      <CategoryField
        fill
        value={form.values.category}
        onChange={(category) => form.change({ category })}
      />
      {form.values.category === 'OBC' && (
        <Caption>
          OBC means the Central list, non-creamy layer. A state’s list does not count here.
        </Caption>
      )}
      <SwitchRow
        label="PwD"
        detail="Adds seats for persons with disability"
        value={form.values.pwd}
        onChange={(pwd) => form.change({ pwd })}
      />
    </>
  );
}
