import { render } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { App } from '~/App';
import { openServices } from '~/data/services';
import { thisDevice } from '~/platform/device';

import { createFakeServer } from '../fake/fakeServer';
import { smallContent } from './content';
import { nodeDevice } from './nodeDevice';

export * from './gestures';

/** A fake server with one student, and a phone on which that student is signed in. */
export async function signedInPhone({ content = smallContent(), user = {} } = {}) {
  const server = createFakeServer(content);
  const account = server.addStudent(user);
  const device = nodeDevice(server.connect);
  const { sessions } = await openServices(device);
  await sessions.signIn({ email: account.user.email, password: account.password });
  return { server, account, device };
}

/** Starts the whole app on `device`, by a deep link such as `colleges/C1` if one is given. */
export function launch(device, path = '') {
  jest.mocked(thisDevice).mockReturnValue(device);
  jest
    .mocked(Linking.getInitialURL)
    .mockResolvedValue(path ? `medicalcollegeguide://${path}` : null);
  return render(<App />);
}
