import { useState } from 'react';

import { formatCount } from '@mcg/core';

import { Button } from '~/components/Button';
import { Dialog } from '~/components/Dialog';
import {
  type Records,
  countQuestions,
  openAttemptOf,
  unsentAnswers,
} from '~/data/assessment/records';
import { useRecords } from '~/data/assessment/useAssessment';
import { useChoices } from '~/data/choices/useChoices';
import { useServices } from '~/data/useServices';
import { PART_NAMES } from '~/screens/assessment/wording';

/** What a student must know before signing out, if anything: a title and a message for each. */
function warningsOf(records: Records, hasUnsentChoices: boolean): [string, string][] {
  const warnings: [string, string][] = [];
  const answers = countQuestions(unsentAnswers(records));
  if (answers > 0 || records.submits.length > 0) {
    const unsent =
      answers > 0 ? formatCount(answers, 'answer is', 'answers are') : 'Your submission is';
    warnings.push([
      `${unsent} not sent yet`,
      'What is not sent stays on this phone, and counts only after you sign in here again with a connection.',
    ]);
  }
  if (hasUnsentChoices) {
    warnings.push([
      'Changes to your choices are not sent yet',
      'They stay on this phone, and reach your other phones after you sign in here again with a connection.',
    ]);
  }
  const running = openAttemptOf(records);
  if (running) {
    const name = PART_NAMES[running.partId];
    warnings.push([
      `${name} is running`,
      `Signing out does not stop the timer. At zero, ${name} is submitted with the answers that you have picked.`,
    ]);
  }
  return warnings;
}

/** Signs out at once, unless a part is running or something is not sent. */
export function SignOut() {
  const { sessions } = useServices();
  const warnings = warningsOf(
    useRecords(),
    useChoices(({ hasUnsent }) => hasUnsent)
  );
  const [asking, setAsking] = useState(false);
  const signOut = () => void sessions.signOut();

  return (
    <>
      <Button
        label="Sign out"
        variant="secondary"
        icon="log-out"
        onPress={warnings.length > 0 ? () => setAsking(true) : signOut}
      />
      {asking && (
        <Dialog
          title={warnings[0]?.[0] ?? 'Everything is sent now'}
          message={warnings.map(([, message]) => message).join('\n\n') || undefined}
          confirm={{ label: 'Sign out anyway', onPress: signOut }}
          cancelLabel="Stay signed in"
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
