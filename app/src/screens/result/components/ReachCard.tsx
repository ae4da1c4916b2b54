import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CandidateToggle } from '~/components/CandidateToggle';
import { Card } from '~/components/Card';
import { DirectoryBanners } from '~/components/DirectoryBanners';
import { DirectoryGate } from '~/components/DirectoryGate';
import { Disclaimer } from '~/components/Disclaimer';
import { Notice } from '~/components/Notice';
import { Row } from '~/components/Row';
import { Caption, Text } from '~/components/Text';
import { ErrorState } from '~/components/states';
import { useCandidate } from '~/data/account/useStudent';
import { metrics } from '~/styles/theme';

import { type Arranged, NONE_IN_REACH, placeLabel } from '../presentation';
import type { Reach } from '../reach';
import { RankForm } from './RankForm';
import { SeatsLink } from './SeatsLink';

interface ReachCardProps {
  reach: Reach | undefined;
  groups: Arranged['reachGroups'];
  error: Error | null;
  onRetry: () => Promise<unknown>;
}

function BestFits({ groups }: Pick<ReachCardProps, 'groups'>) {
  if (groups.length === 0) return <Text size="small">{NONE_IN_REACH}</Text>;
  return groups.map(({ title, fits }) => (
    <View key={title}>
      {title && (
        <Text size="small" weight="bold" color="caution" style={styles.groupTitle}>
          {title}
        </Text>
      )}
      {fits.map((fit) => (
        <SeatsLink key={fit.rank} fit={fit} style={styles.fit}>
          <Row wrap rowGap={0}>
            <Text weight="bold" flex="grow">
              {fit.specialty}
            </Text>
            <Caption>{placeLabel(fit)}</Caption>
          </Row>
        </SeatsLink>
      ))}
    </View>
  ));
}

function SeatsOrForm({ reach, groups, error, onRetry }: ReachCardProps) {
  const [{ rank }] = useCandidate();
  const [editing, setEditing] = useState(false);
  const form = <RankForm onDone={() => setEditing(false)} />;
  if (rank === null) {
    return (
      <Card>
        <Text size="small">
          Enter your rank, or the one you expect, to see which of your best fits had seats for it.
        </Text>
        {form}
      </Card>
    );
  }
  if (!reach) {
    return error ? (
      <ErrorState error={error} onRetry={onRetry} />
    ) : (
      <Notice tone="quiet" text="Counting seats…" />
    );
  }
  return (
    <>
      <Card>
        <CandidateToggle
          candidate={reach.candidate}
          coverage={reach.coverage}
          editing={editing}
          onChange={setEditing}
        />
        {editing ? form : <BestFits groups={groups} />}
      </Card>
      <Disclaimer />
      <DirectoryBanners />
    </>
  );
}

/** The best fits whose seats closed at or after the student's rank, or what is needed to find them. */
export const ReachCard = (props: ReachCardProps) => (
  <DirectoryGate needsCutoffs>
    {({ defaultYear }) =>
      defaultYear === undefined ? (
        <Notice text="The institute has not loaded closing ranks yet." />
      ) : (
        <SeatsOrForm {...props} />
      )
    }
  </DirectoryGate>
);

const styles = StyleSheet.create({
  groupTitle: { paddingBottom: metrics.gap },
  fit: { paddingVertical: metrics.gap, borderTopWidth: 1 },
});
