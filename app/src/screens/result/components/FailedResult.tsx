import { Card } from '~/components/Card';
import { Fact } from '~/components/Fact';
import { EmptyState } from '~/components/states';
import { useInstitute } from '~/data/account/useInstitute';

export function FailedResult({ reason }: { reason: string | null }) {
  const { name, contact } = useInstitute();
  return (
    <>
      <EmptyState
        icon="alert-circle"
        title="We could not prepare your result; contact the institute"
        hint={reason ?? undefined}
      />
      {contact && (
        <Card>
          {name && <Fact icon="home" text={name} />}
          <Fact icon="phone" text={contact} />
        </Card>
      )}
    </>
  );
}
