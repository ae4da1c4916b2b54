import { Screen } from '~/components/Screen';
import { Skeleton } from '~/components/states';

export function OverviewScreen() {
  return (
    <Screen title="Assessment">
      <Skeleton />
    </Screen>
  );
}
