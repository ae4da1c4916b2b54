import { useRef } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import { typedRankSchema } from '@mcg/core';

import { Button } from '~/components/Button';
import { DirectoryBanners } from '~/components/DirectoryBanners';
import { Notice } from '~/components/Notice';
import { Screen } from '~/components/Screen';
import { Text } from '~/components/Text';
import type { CachedDirectory } from '~/data/directory/directory';
import { useDirectorySync } from '~/data/directory/useDirectory';
import { useEstimateAhead } from '~/data/directory/useEstimate';
import type { TabProps } from '~/navigation/types';

import { toParams } from './address';
import { CandidateFields } from './components/CandidateFields';
import { CutoffsGate } from './components/CutoffsGate';
import { FilterFields } from './components/FilterFields';
import { MoreOptions } from './components/MoreOptions';
import { useAdoptSearch } from './useAdoptSearch';
import { useSearchForm } from './useSearchForm';
import { describeFilters } from './wording';

const TITLE = 'Rank Scope';

function Form({
  route,
  navigation,
  directory,
}: TabProps<'RankScope'> & { directory: CachedDirectory }) {
  const { refresh } = useDirectorySync();
  const adopt = useAdoptSearch();
  const form = useSearchForm(directory, route.params);
  const rankInput = useRef<TextInput>(null);
  const refusal = form.errorOf('quotas');
  // Other screens preset the filters, whose fields lie below the fold of a small phone.
  const filters = describeFilters(form.values, directory.courses);
  useEstimateAhead(form.search);

  function estimate() {
    if (!form.search) {
      // The button stays in view while the field, and so its error, may have scrolled away.
      if (!typedRankSchema.safeParse(form.values.rank).success) rankInput.current?.focus();
      form.submit();
      return;
    }
    Keyboard.dismiss();
    adopt(form.search);
    // A reload must not bring the preset back over what the student has since chosen.
    if (Object.keys(route.params ?? {}).length > 0) navigation.replaceParams({});
    navigation.navigate('Estimate', toParams(form.search));
  }

  return (
    <Screen
      title={TITLE}
      onRefresh={refresh}
      footer={
        <>
          {refusal && <Notice tone="accent" text={refusal} />}
          {filters !== '' && (
            <Text
              size="tiny"
              color="quiet"
              centered
              numberOfLines={2}
              maxScale={1.3}
            >{`Only ${filters}`}</Text>
          )}
          <Button label="Estimate" onPress={estimate} />
        </>
      }
    >
      <DirectoryBanners />
      {form.problems.map((problem) => (
        <Notice key={problem} tone="accent" text={`Left out of the form: ${problem}`} />
      ))}
      <CandidateFields
        form={form}
        rankInput={rankInput}
        onSubmit={estimate}
        onOpenSaved={() => navigation.navigate('SavedSearches')}
      />
      <FilterFields form={form} directory={directory} />
      <MoreOptions form={form} directory={directory} />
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
