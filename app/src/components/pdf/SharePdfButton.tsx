import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';

import type { PdfDocument } from '~/platform/paper';
import { sharePdf } from '~/platform/sharePdf';

import { Button } from '../Button';
import { Notice } from '../Notice';

const SHARING = { mutationKey: ['sharePdf'] };

export function SharePdfButton({ makeDocument }: { makeDocument: () => PdfDocument }) {
  const client = useQueryClient();
  const busy = useIsMutating(SHARING) > 0;
  const sharing = useMutation({
    ...SHARING,
    mutationFn: () => sharePdf(makeDocument()),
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
