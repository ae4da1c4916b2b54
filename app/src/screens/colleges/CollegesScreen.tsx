import { DirectoryGate } from '~/components/DirectoryGate';
import { Screen } from '~/components/Screen';

import { CollegeList } from './list/CollegeList';

export function CollegesScreen() {
  return (
    <Screen title="Colleges" scroll={false}>
      <DirectoryGate>{(directory) => <CollegeList directory={directory} />}</DirectoryGate>
    </Screen>
  );
}
