import { useRef, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import { CandidateToggle } from '~/components/CandidateToggle';
import { Card } from '~/components/Card';
import { Disclaimer } from '~/components/Disclaimer';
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
        <CandidateToggle
          candidate={candidateLabel({ ...candidate, rank })}
          coverage={coverageLabel(candidate, directory.rounds[year] ?? [])}
          action={lacksRank ? 'Add your rank' : undefined}
          editing={editing}
          onChange={setEditing}
        />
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
