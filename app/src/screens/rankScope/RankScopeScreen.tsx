import { Screen } from '~/components/Screen';
import { Skeleton } from '~/components/states';

export function RankScopeScreen() {
  return (
    <Screen title="Rank Scope">
      <Skeleton />
    </Screen>
  );
}
