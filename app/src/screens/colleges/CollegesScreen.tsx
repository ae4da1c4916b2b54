import { Screen } from '~/components/Screen';
import { Skeleton } from '~/components/states';

export function CollegesScreen() {
  return (
    <Screen title="Colleges">
      <Skeleton />
    </Screen>
  );
}
