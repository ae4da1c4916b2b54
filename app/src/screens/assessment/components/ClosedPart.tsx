import type { IconName } from '~/components/Icon';
import { Screen } from '~/components/Screen';
import { EmptyState } from '~/components/states';
import type { PartProgress } from '~/data/assessment/progress';
import type { Phase } from '~/data/assessment/records';

import { PART_NAMES, describeProgress, describeWaiting } from '../wording';
import { RefusedNotice } from './RefusedNotice';
import { UnwrittenNotice } from './UnwrittenNotice';

function headingOf(name: string, phase: Phase, ranOut: boolean): [IconName, string] {
  if (phase === 'locked') return ['lock', 'Submit Part 1 first'];
  if (phase === 'ready') return ['play-circle', `${name} is not started`];
  if (phase === 'timeUp') return ['clock', 'Time is up'];
  if (phase === 'submitting') return ['upload-cloud', `${name} is waiting to be sent`];
  return ['check-circle', `${ranOut ? 'Time is up. ' : ''}${name} is submitted`];
}

interface ClosedPartProps {
  progress: PartProgress;
  onOverview: () => void;
  /** Undefined while the other part is still to be finished. */
  onResult: (() => void) | undefined;
}

/** A part that takes no answers. Only the overview's Start begins one, so a link never does. */
export function ClosedPart({ progress, onOverview, onResult }: ClosedPartProps) {
  const { part, phase, attempt } = progress;
  const name = PART_NAMES[part.id];
  const [icon, title] = headingOf(name, phase, attempt?.submittedAt === attempt?.endsAt);
  const hint = attempt
    ? `${describeProgress(progress)}\n${describeWaiting(progress) ?? ''}`.trim()
    : 'The timer runs only once you start it from the overview.';
  const action =
    attempt && onResult
      ? { label: 'View result', onPress: onResult }
      : { label: 'Go to overview', onPress: onOverview };

  return (
    <Screen title={name}>
      <RefusedNotice />
      <UnwrittenNotice progress={progress} />
      <EmptyState icon={icon} title={title} hint={hint} action={action} />
    </Screen>
  );
}
