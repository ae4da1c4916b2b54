import { Screen } from '~/components/Screen';
import { EmptyState } from '~/components/states';
import type { SearchParams } from '~/navigation/types';

import { useEditSearch } from '../useEditSearch';

interface BadAddressProps {
  title: string;
  problem: string | undefined;
  params: SearchParams;
}

/** Shown in place of a search that differs from the one that a link or a saved search asks for. */
export function BadAddress({ title, problem, params }: BadAddressProps) {
  const edit = useEditSearch();
  return (
    <Screen title={title}>
      <EmptyState
        icon="alert-circle"
        title="This search cannot be shown"
        hint={problem}
        action={{ label: 'Edit search', onPress: () => edit(params) }}
      />
    </Screen>
  );
}
