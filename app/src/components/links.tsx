import { Linking } from 'react-native';

import { useInstitute } from '~/data/account/useInstitute';

import { Icon } from './Icon';
import { TappableRow } from './Row';
import { Text } from './Text';

/** Opens a web page in the phone's browser. */
function OutsideLink({ label, url }: { label: string; url: string }) {
  return (
    <TappableRow role="link" onPress={() => void Linking.openURL(url)}>
      <Icon name="external-link" size={18} color="accent" />
      <Text weight="medium" color="accent" flex="shrink">
        {label}
      </Text>
    </TappableRow>
  );
}

export const NoticesLink = () => (
  <OutsideLink label="Official counselling notices" url={useInstitute().noticesUrl} />
);

/** Nothing, until staff have set the address. */
export function PrivacyLink() {
  const { privacyUrl } = useInstitute();
  return privacyUrl ? <OutsideLink label="Privacy policy" url={privacyUrl} /> : null;
}
