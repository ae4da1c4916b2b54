import { useInstitute } from '~/data/account/useInstitute';

import { OutsideLink } from './OutsideLink';

/** Nothing, until staff have set the address. */
export function PrivacyLink() {
  const { privacyUrl } = useInstitute();
  return privacyUrl ? <OutsideLink label="Privacy policy" url={privacyUrl} /> : null;
}
