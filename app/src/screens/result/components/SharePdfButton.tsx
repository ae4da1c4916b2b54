import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';

import type { Result } from '@mcg/core';

import { Button } from '~/components/Button';
import { Notice } from '~/components/Notice';
import { useUser } from '~/data/account/useStudent';
import { sharePdf } from '~/platform/sharePdf';

import { resultDocument } from '../pdf/resultDocument';

const SHARING = { mutationKey: ['sharePdf'] };

export function SharePdfButton({ result }: { result: Result }) {
  const user = useUser();
  const client = useQueryClient();
  const busy = useIsMutating(SHARING) > 0;
  const sharing = useMutation({
    ...SHARING,
    mutationFn: () => sharePdf(resultDocument(user, result)),
  });

  function share() {
    // Overlapping print jobs hang on Android, and a second tap can come before `busy` is drawn.
    if (client.isMutating(SHARING) === 0) sharing.mutate();
  }

  return (
    <>
      {sharing.isError && (
        <Notice
          tone="accent"
          text="The PDF could not be made or shared."
          action={{ label: 'Try again', onPress: share }}
        />
      )}
      <Button label="Download PDF / Share" icon="share-2" busy={busy} onPress={share} />
    </>
  );
}
