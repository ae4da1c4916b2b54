import { Screen } from '~/components/Screen';
import { Skeleton } from '~/components/states';

export function CompareScreen() {
  return (
    <Screen title="Compare">
      <Skeleton />
    </Screen>
  );
}
