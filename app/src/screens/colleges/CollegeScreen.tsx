import { useState } from 'react';

import { IconButton } from '~/components/Button';
import { DirectoryGate } from '~/components/DirectoryGate';
import { GlossarySheet } from '~/components/GlossarySheet';
import { Screen } from '~/components/Screen';
import { EmptyState, ErrorState, Skeleton } from '~/components/states';
import type { StackProps } from '~/navigation/types';

import { CollegeDetail } from './detail/components/CollegeDetail';
import { useCollegePage } from './detail/useCollegePage';

function OneCollege({ route, navigation }: StackProps<'College'>) {
  const { id, course, quota, year } = route.params;
  const { page, error, retry } = useCollegePage(id, year);
  const [explaining, setExplaining] = useState(false);
  const explain = () => setExplaining(true);

  return (
    <Screen
      title="College"
      headerRight={<IconButton label="What the words mean" icon="help-circle" onPress={explain} />}
    >
      <DirectoryGate needsCutoffs>
        {(directory) => {
          if (error) return <ErrorState error={error} onRetry={retry} />;
          if (page === undefined) return <Skeleton />;
          if (page === null) {
            return (
              <EmptyState
                icon="search"
                title="College not found"
                hint="The link may be mistyped, or the college is no longer listed."
                action={{
                  label: 'See all colleges',
                  onPress: () => navigation.popTo('Home', { screen: 'Colleges' }),
                }}
              />
            );
          }
          return (
            <CollegeDetail
              page={page}
              directory={directory}
              lead={{ courseCode: course, quota }}
              explaining={explaining}
              onExplain={explain}
              onChooseYear={(chosen) => navigation.setParams({ year: String(chosen) })}
            />
          );
        }}
      </DirectoryGate>
      {explaining && <GlossarySheet onClose={() => setExplaining(false)} />}
    </Screen>
  );
}

/** A link can give an open screen another id, and nothing of the last college may stay. */
export const CollegeScreen = (props: StackProps<'College'>) => (
  <OneCollege key={props.route.params.id} {...props} />
);
