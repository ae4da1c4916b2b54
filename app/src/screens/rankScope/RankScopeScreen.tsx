import { useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { useDispatch } from 'react-redux';

import { type Search, typedRankSchema } from '@mcg/core';

import { Button } from '~/components/Button';
import { ChoiceField } from '~/components/ChoiceField';
import { DirectoryBanners } from '~/components/DirectoryBanners';
import { GlossarySheet } from '~/components/GlossarySheet';
import { Notice } from '~/components/Notice';
import { Screen } from '~/components/Screen';
import { Heading, Text } from '~/components/Text';
import type { CachedDirectory } from '~/data/directory/directory';
import { useDirectoryRefresh } from '~/data/directory/useDirectory';
import { useEstimateAhead } from '~/data/directory/useEstimate';
import { afterPaint } from '~/hooks/afterPaint';
import type { TabProps } from '~/navigation/types';
import { ticksCleared } from '~/redux/ticksSlice';

import { addressOf } from './address';
import { CutoffsGate } from './components/CutoffsGate';
import { CandidateFields } from './form/CandidateFields';
import { FilterFields } from './form/FilterFields';
import { KeptLinks } from './form/KeptLinks';
import { MoreOptions } from './form/MoreOptions';
import { QuotaFields } from './form/QuotaFields';
import { useSearchForm } from './form/useSearchForm';
import { describeFilters, yearLabel } from './wording';

const TITLE = 'Rank Scope';

/** Reads what the results need while the student fills in the form. */
function ReadAhead({ search, directory }: { search: Search | null; directory: CachedDirectory }) {
  useEstimateAhead(search, directory);
  return null;
}

function Form({
  route,
  navigation,
  directory,
}: TabProps<'RankScope'> & { directory: CachedDirectory }) {
  const refresh = useDirectoryRefresh();
  const dispatch = useDispatch();
  const form = useSearchForm(directory, route.params);
  const [explaining, setExplaining] = useState(false);
  const rankInput = useRef<TextInput>(null);
  const refusal = form.errorOf('quotas');
  // The filters are remembered, and their fields lie below the fold of a small phone.
  const filters = describeFilters(form.values, directory);

  function estimate() {
    const { search } = form;
    if (!search) {
      // The button stays in view while the field, and so its error, may have scrolled away.
      if (!typedRankSchema.safeParse(form.values.rank).success) rankInput.current?.focus();
      form.showErrors();
      return;
    }
    Keyboard.dismiss();
    // An edited search keeps its ticks.
    if (!form.hasPreset) dispatch(ticksCleared());
    navigation.navigate('Estimate', addressOf(search, directory));
    // This redraws the form, which the results should not wait for.
    afterPaint(() => {
      form.remember(search);
      // A reload must not bring the preset back over what the student has since chosen.
      if (form.hasPreset) navigation.replaceParams({});
    });
  }

  return (
    <Screen
      title={TITLE}
      onRefresh={refresh}
      footer={
        <>
          {refusal && <Notice tone="accent" text={refusal} />}
          {filters !== '' && (
            <Text size="tiny" color="quiet" centered numberOfLines={2} maxScale={1.3}>
              {`Only ${filters}`}
            </Text>
          )}
          <Button label="Estimate" onPress={estimate} />
        </>
      }
    >
      <ReadAhead search={form.search} directory={directory} />
      <DirectoryBanners />
      {form.notes.map((note) => (
        <Notice key={note} tone="accent" text={`Left out of the form: ${note}`} />
      ))}
      <KeptLinks />
      <CandidateFields form={form} rankInput={rankInput} onSubmit={estimate} />
      <Heading>Where to look</Heading>
      <QuotaFields form={form} />
      <FilterFields form={form} directory={directory} />
      <ChoiceField
        label="Data year"
        options={directory.years.map((value) => ({ value, label: yearLabel(value, directory) }))}
        value={form.values.year}
        onChange={(year) => form.change({ year })}
      />
      <MoreOptions form={form} directory={directory} />
      <Button
        label="What the words mean"
        variant="plain"
        icon="help-circle"
        onPress={() => setExplaining(true)}
      />
      {explaining && <GlossarySheet onClose={() => setExplaining(false)} />}
    </Screen>
  );
}

export function RankScopeScreen(props: TabProps<'RankScope'>) {
  return (
    <CutoffsGate title={TITLE}>
      {(directory) => <Form {...props} directory={directory} />}
    </CutoffsGate>
  );
}
