import { render } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { App } from '~/App';
import { thisDevice } from '~/platform/device';

export * from './gestures';
export { signedInPhone } from './signedInPhone';

/** Starts the whole app on `device`, by a deep link such as `colleges/C1` if one is given. */
export function launch(device, path = '') {
  jest.mocked(thisDevice).mockReturnValue(device);
  jest
    .mocked(Linking.getInitialURL)
    .mockResolvedValue(path ? `medicalcollegeguide://${path}` : null);
  return render(<App />);
}
