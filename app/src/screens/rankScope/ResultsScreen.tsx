import { Screen } from '~/components/Screen';
import { Skeleton } from '~/components/states';

export function ResultsScreen() {
  return (
    <Screen title="Results">
      <Skeleton />
    </Screen>
  );
}
