import { Box } from '~/components/Box';
import { Icon } from '~/components/Icon';
import { ProgressBar } from '~/components/ProgressBar';
import { Row } from '~/components/Row';
import { Caption, Text } from '~/components/Text';
import type { PartProgress } from '~/data/assessment/progress';
import type { Records } from '~/data/assessment/records';
import { useRecords } from '~/data/assessment/useAssessment';

import { describeProgress } from '../wording';

/** The state of the least safe answer, so that the words are true of them all. */
function saveState({ writing, unwritten, failure }: Records, progress: PartProgress) {
  if (writing.length > 0) return { text: 'Saving…', icon: 'loader', color: 'quiet' } as const;
  if (unwritten.some(({ attemptId }) => attemptId === progress.attempt?.id)) {
    return { text: 'Not saved', icon: 'alert-circle', color: 'accent' } as const;
  }
  if (progress.unsent > 0) {
    const color = failure ? 'caution' : 'quiet';
    return { text: 'Saved on device', icon: 'save', color } as const;
  }
  return progress.picks.size > 0
    ? ({ text: 'Saved', icon: 'check', color: 'good' } as const)
    : null;
}

export function SaveLine({ progress }: { progress: PartProgress }) {
  const state = saveState(useRecords(), progress);
  return (
    <Box gap={4}>
      <Row spread gap={0}>
        <Caption weight="medium" maxScale={1.5}>
          {describeProgress(progress)}
        </Caption>
        {state && (
          <Row gap={4}>
            <Icon name={state.icon} size={13} color={state.color} />
            <Text size="tiny" weight="medium" color={state.color} maxScale={1.5}>
              {state.text}
            </Text>
          </Row>
        )}
      </Row>
      <ProgressBar
        label="Answered"
        value={progress.picks.size}
        total={progress.part.questions.length}
      />
    </Box>
  );
}
