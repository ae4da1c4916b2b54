import { Screen } from '~/components/Screen';
import { Skeleton } from '~/components/states';

export function PartScreen() {
  return (
    <Screen title="Part">
      <Skeleton />
    </Screen>
  );
}
