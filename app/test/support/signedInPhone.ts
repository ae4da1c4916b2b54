import { openServices } from '~/data/services';

import { createFakeServer } from '../fake/fakeServer';
import { smallContent } from './content';
import { nodeDevice } from './nodeDevice';

/** A fake server with one student, and a phone on which that student is signed in. */
export async function signedInPhone({ content = smallContent(), user = {} } = {}) {
  const server = createFakeServer(content);
  const account = server.addStudent(user);
  const device = nodeDevice(server.connect);
  const { sessions } = await openServices(device);
  await sessions.signIn({ email: account.user.email, password: account.password });
  return { server, account, device };
}
