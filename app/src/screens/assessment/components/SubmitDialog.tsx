import { formatCount } from '@mcg/core';

import { Dialog } from '~/components/Dialog';
import { Notice } from '~/components/Notice';
import { type PartProgress, risksNoResult } from '~/data/assessment/progress';
import { useSubmitPart } from '~/data/assessment/useAssessment';

import { PART_NAMES } from '../wording';
import { UnwrittenNotice } from './UnwrittenNotice';

interface SubmitDialogProps {
  progress: PartProgress;
  parts: PartProgress[];
  onSubmitted: () => void;
  onCancel: () => void;
}

export function SubmitDialog({ progress, parts, onSubmitted, onCancel }: SubmitDialogProps) {
  const { part, picks } = progress;
  const submit = useSubmitPart(onSubmitted);
  const unanswered = part.questions.length - picks.size;
  const state =
    unanswered === 0
      ? 'You have answered every question.'
      : `${formatCount(unanswered, 'question is', 'questions are')} unanswered.`;

  return (
    <Dialog
      title={`Submit ${PART_NAMES[part.id]}?`}
      message={`${state} You cannot change an answer after you submit.`}
      confirm={{ label: 'Submit', busy: submit.isPending, onPress: () => submit.mutate(part.id) }}
      cancelLabel="Keep answering"
      onCancel={onCancel}
    >
      {risksNoResult(parts) && (
        <Notice
          tone="caution"
          text="With so few answers you may get no result. It needs more than half of the questions of both parts together."
        />
      )}
      <UnwrittenNotice progress={progress} />
      {submit.error && <Notice tone="accent" text={submit.error.message} />}
    </Dialog>
  );
}
