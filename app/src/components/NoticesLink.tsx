import { useInstitute } from '~/data/account/useInstitute';

import { OutsideLink } from './OutsideLink';

export const NoticesLink = () => (
  <OutsideLink label="Official counselling notices" url={useInstitute().noticesUrl} />
);
