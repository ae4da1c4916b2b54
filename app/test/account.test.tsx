import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Linking } from 'react-native';

import { newSavedSearchSchema } from '@mcg/core';

import { ApiError } from '~/api/ApiError';
import { openServices } from '~/data/services';

import { createFakeServer } from './fake/fakeServer';
import { smallContent } from './support/content';
import { launch, returnToForeground, signIn, signedInPhone, tap, type } from './support/launch';
import { nodeDevice } from './support/nodeDevice';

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

it('shows the institute as last heard when offline, and says that Refresh failed', async () => {
  const { server, device } = await signedInPhone();
  // As release 1.0.0 stored it.
  const institute = { name: 'Stored Institute', contact: null, noticesUrl: 'https://example.com' };
  await device.settings.setItem('institute', JSON.stringify(institute));
  server.failure = () => 'offline';
  launch(device, 'profile');
  expect(await screen.findByText('Stored Institute')).toBeVisible();
  await tap('Refresh');
  expect(await screen.findByText('Could not refresh: No connection')).toBeVisible();
  server.failure = () => null;
  await act(async () => fireEvent.press(screen.getByText('Retry')));
  await waitFor(() => expect(screen.queryByText(/Could not refresh/)).toBeNull());
});

it('links to the privacy policy at Sign-in and in Profile, once staff have set one', async () => {
  const { server, account } = signedOutPhone('profile');
  await screen.findByLabelText('E-mail');
  expect(screen.queryByText('Privacy policy')).toBeNull();
  server.institute.privacyUrl = 'https://example.com/privacy';
  await waitFor(() => expect(server.calls).toContain('institute'));
  await act(async () => returnToForeground());
  const openURL = jest.mocked(Linking.openURL).mockClear();
  await tap('Privacy policy', 'link');
  await signIn(account.user.email, account.password);
  await screen.findByText('Sign out');
  await tap('Privacy policy', 'link');
  expect(openURL.mock.calls).toEqual(Array(2).fill(['https://example.com/privacy']));
});

it('has saved searches offline for the student who fetched them at sign-in, and for no other', async () => {
  const { server, account, device } = await signedInPhone();
  const other = server.addStudent();
  account.searches.add(newSavedSearchSchema.parse({ name: 'Plan A', rank: 900, year: 2024 }));
  launch(device, 'profile');
  await screen.findByText('Sign out');
  const db = await device.openDatabase('student.db');
  const stored = () => db.getFirstAsync("SELECT 1 FROM snapshots WHERE name = 'savedSearches'", []);
  await waitFor(async () => expect(await stored()).not.toBeNull());
  screen.unmount();

  server.failure = (call) => (call === 'signIn' ? null : 'offline');
  launch(device, 'rank-scope/saved');
  expect(await screen.findByText('Plan A')).toBeVisible();
  screen.unmount();

  const { sessions } = await openServices(device);
  await sessions.signIn({ email: other.user.email, password: other.password });
  launch(device, 'rank-scope/saved');
  expect(await screen.findByText('No connection')).toBeVisible();
  expect(screen.queryByText('Plan A')).toBeNull();
});

describe('a busy server', () => {
  function busyFor(server, refusals) {
    server.failure = (call) => {
      if (call === 'signIn' && refusals-- > 0) throw new ApiError('busy', undefined, 30);
      return null;
    };
    return () => server.calls.filter((call) => call === 'signIn').length;
  }

  it('is asked again until it lets the student in', async () => {
    const { server, account } = signedOutPhone('profile');
    busyFor(server, Infinity);
    await signIn(account.user.email, account.password);
    await screen.findByText(/the app will keep trying/);
    server.calls.length = 0;
    const tries = busyFor(server, 5);
    expect(await screen.findByText('Sign out')).toBeVisible();
    expect(tries()).toBe(6);
  });

  it('is left alone after five minutes, or once the student leaves the screen', async () => {
    const { server, account } = signedOutPhone();
    const tries = busyFor(server, Infinity);
    await signIn(account.user.email, account.password);
    await screen.findByText(/the app will keep trying/);
    const now = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 301_000);
    expect(await screen.findByText(/Try again in a moment/)).toBeVisible();
    now.mockRestore();

    await tap('Sign in');
    await screen.findByText(/the app will keep trying/);
    await tap('Forgot password');
    const triesOnLeaving = tries();
    await act(() => new Promise((resolve) => setTimeout(resolve, 100)));
    expect(tries()).toBe(triesOnLeaving);
  });
});

it('carries the e-mail through a password reset, and returns to a clean Sign-in', async () => {
  const { account } = signedOutPhone();
  account.resetCode = 'CODE';
  await signIn(account.user.email, 'not the password');
  await screen.findByText('Wrong e-mail or password');
  await tap('Forgot password');
  await type('One-time code', 'CODE');
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(account.user.email);
  await type('New password', 'a longer phrase');
  await tap('Set new password');
  await screen.findByText('Password changed');
  await tap('Back to sign-in');
  expect(await screen.findByLabelText('Password')).toHaveDisplayValue('');
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(account.user.email);
  expect(screen.queryByText('Wrong e-mail or password')).toBeNull();
});
