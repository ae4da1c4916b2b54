import { Screen } from '~/components/Screen';
import { Skeleton } from '~/components/states';

export function CollegeScreen() {
  return (
    <Screen title="College">
      <Skeleton />
    </Screen>
  );
}
