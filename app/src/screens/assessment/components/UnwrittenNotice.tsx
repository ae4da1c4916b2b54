import { Notice } from '~/components/Notice';
import type { PartProgress } from '~/data/assessment/progress';
import { useRecords } from '~/data/assessment/useAssessment';

/** Names the questions whose last pick this phone could not store. */
export function UnwrittenNotice({ progress }: { progress: PartProgress }) {
  const { part, attempt, phase } = progress;
  const failed = useRecords().unwritten.filter(({ attemptId }) => attemptId === attempt?.id);
  const numbers = part.questions
    .filter(({ id }) => failed.some(({ questionId }) => questionId === id))
    .map(({ order }) => order);
  if (numbers.length === 0) return null;
  const which = `${numbers.length === 1 ? 'question' : 'questions'} ${numbers.join(', ')}`;
  const advice = phase === 'open' ? ' Free some storage, then pick again.' : '';
  return (
    <Notice tone="accent" text={`This phone could not store your pick for ${which}.${advice}`} />
  );
}
