import { useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import { IconButton } from '~/components/Button';
import { DirectoryGate } from '~/components/DirectoryGate';
import { GlossarySheet } from '~/components/GlossarySheet';
import { Screen } from '~/components/Screen';
import { EmptyState, Loading } from '~/components/states';
import type { CachedDirectory } from '~/data/directory/directory';
import type { StackProps } from '~/navigation/types';

import { CollegeDetail } from './detail/components/CollegeDetail';
import { useCollegePage } from './detail/useCollegePage';

interface CollegeProps extends StackProps<'College'> {
  directory: CachedDirectory;
  onScrollTo: (y: number) => void;
}

function College({ route: { params }, navigation, ...props }: CollegeProps) {
  const { page, error, retry } = useCollegePage(params, props.directory);
  if (error || page === undefined) return <Loading error={error} onRetry={retry} />;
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
  const lead = { courseCodes: params.course?.toString().split(',') ?? [], quota: params.quota };
  return <CollegeDetail {...props} page={page} lead={lead} />;
}

function OneCollege(props: StackProps<'College'>) {
  const [explaining, setExplaining] = useState(false);
  const scroller = useRef<ScrollView>(null);
  return (
    <Screen
      title="College"
      scrollRef={scroller}
      headerRight={
        <IconButton
          label="What the words mean"
          icon="help-circle"
          onPress={() => setExplaining(true)}
        />
      }
    >
      <DirectoryGate needsCutoffs>
        {(directory) => (
          <College
            {...props}
            directory={directory}
            onScrollTo={(y) => scroller.current?.scrollTo({ y, animated: false })}
          />
        )}
      </DirectoryGate>
      {explaining && <GlossarySheet onClose={() => setExplaining(false)} />}
    </Screen>
  );
}

/** A link can give an open screen another id, and nothing of the last college may stay. */
export const CollegeScreen = (props: StackProps<'College'>) => (
  <OneCollege key={props.route.params.id} {...props} />
);
