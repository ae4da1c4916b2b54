import { useRef, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, useWindowDimensions } from 'react-native';

import { Card } from '~/components/Card';
import { Disclaimer } from '~/components/Disclaimer';
import { Icon } from '~/components/Icon';
import { Row } from '~/components/Row';
import { Tappable } from '~/components/Tappable';
import { Caption, Text } from '~/components/Text';
import { useEntitled } from '~/data/account/useStudent';
import type { CachedDirectory } from '~/data/directory/directory';
import { candidateLabel } from '~/data/directory/labels';

import type { CollegePage } from '../page';
import { useCollegeNavigation } from '../useCollegeNavigation';
import { coverageLabel } from '../wording';
import { CandidateForm } from './CandidateForm';
import { ReachSummary } from './ReachSummary';

const HEADER_ROOM = 120;

interface CandidateCardProps {
  page: CollegePage;
  year: number;
  directory: CachedDirectory;
  onScrollTo: (y: number) => void;
}

/** Whose closing ranks the page shows, what they add up to, and the way to change them. */
export function CandidateCard({ page, year, directory, onScrollTo }: CandidateCardProps) {
  const { rank, candidate, courses } = page;
  const { showOwnCandidate } = useCollegeNavigation();
  const [editing, setEditing] = useState(false);
  const lacksRank = useEntitled('rankScope') && rank === null;
  const action = lacksRank ? 'Add your rank' : 'Change';
  const firstScreen = useWindowDimensions().height - HEADER_ROOM;
  const applied = useRef(false);

  /** Apply lies at the foot of a long form, so its outcome would otherwise be out of sight. */
  function showOutcome({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (applied.current) onScrollTo(layout.y + layout.height <= firstScreen ? 0 : layout.y);
    applied.current = false;
  }

  return (
    <>
      <Card onLayout={showOutcome}>
        {rank !== null && courses.length > 0 && <ReachSummary page={page} year={year} />}
        <Tappable
          aria-expanded={editing}
          onPress={() => setEditing(!editing)}
          style={styles.toggle}
        >
          <Row wrap rowGap={0}>
            <Text weight="medium" flex="grow">
              {candidateLabel({ ...candidate, rank })}
            </Text>
            <Row gap={2}>
              <Text size="small" weight="medium" color="accent">
                {editing ? 'Cancel' : action}
              </Text>
              <Icon name={editing ? 'chevron-up' : 'chevron-down'} size={16} color="accent" />
            </Row>
          </Row>
          <Caption>{coverageLabel(candidate, directory.rounds[year] ?? [])}</Caption>
        </Tappable>
        {editing && (
          <CandidateForm
            candidate={candidate}
            year={year}
            directory={directory}
            onDone={(chosenYear) => {
              setEditing(false);
              applied.current = true;
              showOwnCandidate(chosenYear === year ? undefined : chosenYear);
            }}
          />
        )}
      </Card>
      {rank !== null && <Disclaimer />}
    </>
  );
}

const styles = StyleSheet.create({ toggle: { justifyContent: 'center', gap: 2 } });
