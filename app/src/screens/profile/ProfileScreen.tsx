import { ENTITLEMENTS } from '@mcg/core';

import { Card } from '~/components/Card';
import { Fact } from '~/components/Fact';
import { Row } from '~/components/Row';
import { Screen } from '~/components/Screen';
import { Tag } from '~/components/Tag';
import { Heading, Hint, Text } from '~/components/Text';
import { NoticesLink, PrivacyLink } from '~/components/links';
import { FEATURE_NAMES } from '~/data/account/featureNames';
import { useInstitute } from '~/data/account/useInstitute';
import { useStudent, useUser } from '~/data/account/useStudent';

import { SignOut } from './components/SignOut';

export function ProfileScreen() {
  const { api } = useStudent();
  const user = useUser();
  const institute = useInstitute();

  return (
    <Screen title="Profile" onRefresh={api.refresh}>
      <Card>
        <Heading size="title">{user.name}</Heading>
        <Fact icon="hash" text={`Enrollment ID ${user.enrollmentId}`} />
        <Fact icon="mail" text={user.email} />
      </Card>
      <Card>
        <Heading>Your enrollment</Heading>
        {ENTITLEMENTS.map((feature) => (
          <Row key={feature} wrap spread>
            <Text>{FEATURE_NAMES[feature]}</Text>
            {user.entitlements.includes(feature) ? (
              <Tag label="Included" tone="good" icon="check" />
            ) : (
              <Tag label="Not included" icon="lock" />
            )}
          </Row>
        ))}
      </Card>
      <Card>
        {institute.name && <Fact icon="home" text={institute.name} />}
        {institute.contact && <Fact icon="phone" text={institute.contact} />}
        <Hint>
          Only the counselling authority’s notices are final on seats, dates and allotments.
        </Hint>
        <NoticesLink />
        <PrivacyLink />
      </Card>
      <SignOut />
    </Screen>
  );
}
