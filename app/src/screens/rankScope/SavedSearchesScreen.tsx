import { Screen } from '~/components/Screen';
import { Skeleton } from '~/components/states';

export function SavedSearchesScreen() {
  return (
    <Screen title="Saved searches">
      <Skeleton />
    </Screen>
  );
}
