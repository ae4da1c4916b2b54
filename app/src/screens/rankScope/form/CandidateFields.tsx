import type { Ref } from 'react';
import type { TextInput } from 'react-native';

import { ChoiceField } from '~/components/ChoiceField';
import { SwitchRow } from '~/components/SwitchRow';
import { Text } from '~/components/Text';
import { TextField } from '~/components/TextField';
import { CATEGORY_OPTIONS } from '~/components/pickerOptions';

import type { SearchForm } from './useSearchForm';

interface CandidateFieldsProps {
  form: SearchForm;
  rankInput: Ref<TextInput>;
  onSubmit: () => void;
}

export function CandidateFields({ form, rankInput, onSubmit }: CandidateFieldsProps) {
  return (
    <>
      <TextField
        value={form.values.rank}
        onChangeText={(rank) => form.change({ rank })}
        error={form.errorOf('rank')}
        ref={rankInput}
        label="Rank"
        placeholder="All India Rank"
        inputMode="numeric"
        returnKeyType="search"
        autoComplete="off"
        onSubmitEditing={onSubmit}
      />
      <ChoiceField
        fill
        label="Category"
        options={CATEGORY_OPTIONS}
        value={form.values.category}
        onChange={(category) => form.change({ category })}
      />
      {form.values.category === 'OBC' && (
        <Text size="tiny" color="quiet">
          OBC means the Central list, non-creamy layer. A state’s list does not count here.
        </Text>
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
