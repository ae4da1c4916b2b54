import { useRef, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, useWindowDimensions } from 'react-native';

import { Card } from '~/components/Card';
import { Disclaimer } from '~/components/Disclaimer';
import { Icon } from '~/components/Icon';
import { Row } from '~/components/Row';
import { Tappable } from '~/components/Tappable';
import { Text } from '~/components/Text';
import { useEntitled } from '~/data/account/useStudent';
import type { CachedDirectory } from '~/data/directory/directory';
import { candidateLabel } from '~/data/directory/labels';

import type { CollegePage } from '../page';
import { coverageLabel } from '../wording';
import { CandidateForm } from './CandidateForm';
import { ReachSummary } from './ReachSummary';

const HEADER_ROOM = 120;

interface CandidateCardProps {
  page: CollegePage;
  year: number;
  directory: CachedDirectory;
  onApply: (year: number) => void;
  onScrollTo: (y: number) => void;
}

/** Whose closing ranks the page shows, what they add up to, and the way to change them. */
export function CandidateCard({ page, year, directory, onApply, onScrollTo }: CandidateCardProps) {
  const { rank, candidate, courses } = page;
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
          <Row wrap style={styles.line}>
            <Text weight="medium" style={styles.words}>
              {candidateLabel({ ...candidate, rank })}
            </Text>
            <Row style={styles.action}>
              <Text size="small" weight="medium" color="accent">
                {editing ? 'Cancel' : action}
              </Text>
              <Icon name={editing ? 'chevron-up' : 'chevron-down'} size={16} color="accent" />
            </Row>
          </Row>
          <Text size="tiny" color="quiet">
            {coverageLabel(candidate, directory.rounds[year] ?? [])}
          </Text>
        </Tappable>
        {editing && (
          <CandidateForm
            candidate={candidate}
            year={year}
            directory={directory}
            onDone={(chosenYear) => {
              setEditing(false);
              applied.current = true;
              onApply(chosenYear);
            }}
          />
        )}
      </Card>
      {rank !== null && <Disclaimer />}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: { justifyContent: 'center', gap: 2 },
  line: { rowGap: 0 },
  words: { flexGrow: 1, maxWidth: '100%' },
  action: { gap: 2 },
});
