import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Linking } from 'react-native';

import { createFakeServer } from './fake/fakeServer';
import { smallContent } from './support/content';
import { launch, returnToForeground, signedInPhone, tap, type } from './support/launch';
import { nodeDevice } from './support/nodeDevice';

async function signIn(email, password) {
  await type('E-mail', email);
  await type('Password', password);
  await tap('Sign in');
}

function signedOutPhone(path?) {
  const server = createFakeServer(smallContent());
  const account = server.addStudent();
  launch(nodeDevice(server.connect), path);
  return { server, account };
}

it('asks for both fields before it calls the server', async () => {
  const { server } = signedOutPhone();
  await tap('Sign in');
  expect(await screen.findByText('Enter your e-mail')).toBeVisible();
  expect(screen.getByText('Enter your password')).toBeVisible();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter your e-mail');
  expect(server.calls).not.toContain('signIn');
});

it('follows a link that was opened while signed out', async () => {
  const { account } = signedOutPhone('profile');
  await signIn(` ${account.user.email.toUpperCase()} `, account.password);
  expect(await screen.findByText(`Enrollment ID ${account.user.enrollmentId}`)).toBeVisible();
});

it('drops a token that outlived an earlier install', async () => {
  const { server, device } = await signedInPhone();
  server.failure = () => 'offline';
  launch({ ...nodeDevice(server.connect), secrets: device.secrets });
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(await device.secrets.getItem('token')).toBeNull();
});

it('shows a changed enrollment, then signs a disabled student out, on returning', async () => {
  const { account, device } = await signedInPhone();
  launch(device, 'profile');
  await screen.findByRole('tab', { name: 'Assessment' });

  account.user.entitlements = ['colleges'];
  await act(async () => returnToForeground());
  expect(await screen.findByRole('tab', { name: 'Assessment, locked' })).toBeVisible();

  account.user.active = false;
  await act(async () => returnToForeground());
  expect(await screen.findByText('Account disabled')).toBeVisible();
  expect(await device.secrets.getItem('token')).toBeNull();
});

it('opens the notices that the institute chose', async () => {
  const { server, device } = await signedInPhone();
  server.institute = {
    name: 'Sample Institute',
    contact: null,
    noticesUrl: 'https://example.com/notices',
  };
  launch(device, 'profile');
  await screen.findByText('Sample Institute');
  await tap('Official counselling notices', 'link');
  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/notices');
});
