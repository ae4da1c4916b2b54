import { Screen } from '~/components/Screen';
import { Skeleton } from '~/components/states';

export function ResultScreen() {
  return (
    <Screen title="Result">
      <Skeleton />
    </Screen>
  );
}
