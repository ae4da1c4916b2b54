import { useState } from 'react';

import { formatCount } from '@mcg/core';

import { Button } from '~/components/Button';
import { Dialog } from '~/components/Dialog';
import { countQuestions, unsentAnswers } from '~/data/assessment/records';
import { useRecords } from '~/data/assessment/useAssessment';
import { useServices } from '~/data/useServices';

/** Signs out at once, unless the assessment's queue still holds something. */
export function SignOut() {
  const { sessions } = useServices();
  const records = useRecords();
  const [asking, setAsking] = useState(false);
  const answers = countQuestions(unsentAnswers(records));
  const hasUnsent = answers > 0 || records.submits.length > 0;
  const unsent =
    answers > 0 ? formatCount(answers, 'answer is', 'answers are') : 'Your submission is';
  const signOut = () => void sessions.signOut();

  return (
    <>
      <Button
        label="Sign out"
        variant="secondary"
        icon="log-out"
        onPress={hasUnsent ? () => setAsking(true) : signOut}
      />
      {asking && (
        <Dialog
          title={hasUnsent ? `${unsent} not sent yet` : 'Everything is sent now'}
          message={
            hasUnsent
              ? 'What is not sent stays on this phone, and counts only after you sign in here again with a connection.'
              : undefined
          }
          confirm={{ label: 'Sign out anyway', onPress: signOut }}
          cancelLabel="Stay signed in"
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
