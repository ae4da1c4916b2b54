import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import * as option from '~/components/Option';

import { launch, pressBack, returnToForeground, signedInPhone, tap } from '../support/launch';
import { storedPicks } from '../support/sitting';

const see = (text) => screen.findByText(text);

async function inPartOne() {
  const phone = await signedInPhone();
  const attempt = phone.account.attempts.start('P1');
  const app = launch(phone.device, 'assessment/P1');
  await see('Statement 1 of P1');
  return { ...phone, attempt, app };
}

// Fake timers spare the tests the waits for the timer, for moving on and for the tap guard.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const GUARD_MS = 400;
const SHOW_PICK_MS = 350;

async function pickAndMoveOn(name = 'Agree') {
  await tap(name, 'radio');
  await wait(SHOW_PICK_MS);
  await wait(GUARD_MS);
}

it('does not redraw the question when the timer ticks', async () => {
  const drawn = jest.spyOn(option, 'Option');
  await inPartOne();
  const timer = () => screen.getByRole('timer').props['aria-label'];
  const tick = () => {
    const before = timer();
    return waitFor(() => expect(timer()).not.toBe(before));
  };
  await tick();
  expect(drawn).toHaveBeenCalled();
  drawn.mockClear();
  await tick();
  await tick();
  expect(drawn).not.toHaveBeenCalled();
});

it('closes the palette on Back, and stays in the part', async () => {
  await inPartOne();
  await pickAndMoveOn();
  await tap('Question palette');
  expect(await screen.findByLabelText('Question 1, answered')).toBeVisible();
  expect(screen.getByLabelText('Question 2, unanswered, current')).toBeVisible();
  pressBack();
  expect(screen.queryByLabelText('Question 1, answered')).toBeNull();
  expect(screen.getByText('Statement 2 of P1')).toBeVisible();
});

it('moves on after a first pick, but not after a change or under a dialog', async () => {
  const { account } = await inPartOne();
  const isAt = (order) => expect(screen.getByText(`Statement ${order} of P1`)).toBeVisible();
  await tap('Agree', 'radio');
  await wait(SHOW_PICK_MS - 1);
  await tap('Agree', 'radio');
  isAt(1);
  await wait(1);
  isAt(2);
  await tap('Agree', 'radio');
  await tap('Next');
  await wait(GUARD_MS);
  isAt(2);
  expect(storedPicks(account)).toEqual({ 'P1-1': '3' });

  await tap('Agree', 'radio');
  await wait(100);
  await pickAndMoveOn('Neutral');
  await pickAndMoveOn('Agree');
  isAt(2);

  await tap('Next');
  await wait(GUARD_MS);
  await tap('Agree', 'radio');
  await wait(100);
  await tap('Submit part');
  await wait(SHOW_PICK_MS);
  await tap('Keep answering');
  await wait(SHOW_PICK_MS);
  isAt(3);
});

it('stays on the question with a screen reader', async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);
  await inPartOne();
  await pickAndMoveOn();
  expect(screen.getByRole('radio', { name: 'Agree' })).toBeChecked();
  expect(screen.getByText('Statement 1 of P1')).toBeVisible();
});

/** A touch at the same spot of the screen, at `time` milliseconds. */
async function touch(time, name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  const event = { timeStamp: time, nativeEvent: { pageX: 99, pageY: 600 } };
  fireEvent(control, 'touchStart', event);
  fireEvent.press(control, event);
}

it('neither answers, skips nor starts a timer by the second half of a double tap', async () => {
  const { account, device } = await signedInPhone();
  launch(device, 'assessment');
  await touch(1000, 'Start');
  await touch(1200, 'Agree', 'radio');
  expect(screen.getByRole('radio', { name: 'Agree' })).not.toBeChecked();
  await touch(2000, 'Next');
  await touch(2200, 'Next');
  await touch(2300, 'Neutral', 'radio');
  await wait(GUARD_MS);
  expect(screen.getByRole('radio', { name: 'Neutral' })).not.toBeChecked();
  await touch(3000, 'Agree', 'radio');
  await see('Saved');
  expect(storedPicks(account)).toEqual({ 'P1-2': '3' });

  await touch(3500, 'Submit part');
  await touch(4000, 'Submit');
  await touch(4200, 'Start');
  await touch(5000, 'Refresh');
  await see('Not started');
  expect(account.attempts.all()).toHaveLength(1);
});

it('shows a pick at once, and takes it back if the phone cannot store it', async () => {
  const { device, account } = await inPartOne();
  const db = await device.openDatabase('student.db');
  await db.execAsync('PRAGMA query_only = ON');
  fireEvent.press(screen.getByRole('radio', { name: 'Agree' }));
  expect(screen.getByRole('radio', { name: 'Agree' })).toBeChecked();
  expect(screen.getByText('Saving…')).toBeVisible();

  await see(/could not store your pick for question 1\./);
  expect(screen.getByText('Not saved')).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Agree' })).not.toBeChecked();
  expect(storedPicks(account)).toEqual({});

  await tap('Submit part');
  await tap('Submit');
  await see(/This phone could not save/);
  await tap('Keep answering');
  await db.execAsync('PRAGMA query_only = OFF');
  await tap('Agree', 'radio');
  await see('Saved');
  expect(screen.queryByText(/could not store/)).toBeNull();
});

it('follows the server’s replies, whatever NetInfo says', async () => {
  const { server, account } = await inPartOne();
  const netInfoSays = (isConnected) =>
    act(async () => {
      for (const [listener] of jest.mocked(NetInfo.addEventListener).mock.calls) {
        listener({ isConnected, isInternetReachable: isConnected } as never);
      }
    });
  server.failure = () => 'offline';
  await netInfoSays(true);
  await tap('Agree', 'radio');
  await see('Saved on device');
  await netInfoSays(false);
  server.failure = () => null;
  await act(async () => returnToForeground());
  await see('Saved');
  expect(storedPicks(account)).toEqual({ 'P1-1': '3' });
});

it('says how many are unanswered, and warns only while that is too many', async () => {
  await inPartOne();
  for (const left of ['3 questions are', '2 questions are', '1 question is']) {
    await pickAndMoveOn();
    await tap('Submit part');
    await see(new RegExp(`^${left} unanswered`));
    expect(screen.queryByText(/may get no result/) === null).toBe(left === '1 question is');
    await tap('Keep answering');
  }
  expect(screen.queryByRole('button', { name: 'Next' })).toBeNull();
  await tap('Review');
  expect(await screen.findByLabelText('Question 4, unanswered, current')).toBeVisible();
});

it('locks a part submitted offline, says what is waiting, and warns at sign-out', async () => {
  const { server, attempt } = await inPartOne();
  server.failure = () => 'offline';
  await tap('Agree', 'radio');
  await tap('Submit part');
  await tap('Submit');
  await see('Saved on device and waiting to be sent: 1 answer and your submission.');
  expect(screen.queryByRole('button', { name: /Resume|Start/ })).toBeNull();

  await tap('Profile', 'tab');
  await tap('Sign out');
  await see('1 answer is not sent yet');
  expect(screen.queryByText(/does not stop the timer/)).toBeNull();
  await tap('Stay signed in');
  server.failure = () => null;
  await act(async () => returnToForeground());
  await waitFor(() => expect(attempt.state).toBe('submitted'));
  await tap('Sign out');
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
});

it('keeps the notice of a refused answer until OK is tapped', async () => {
  const { account, attempt } = await inPartOne();
  account.attempts.submit(attempt.id);
  await wait(1000);
  await tap('Agree', 'radio');
  await see('1 answer did not count. The part had already closed.');
  await tap('OK');
  await waitFor(() => expect(screen.queryByText(/did not count/)).toBeNull());
});

it.each([
  ['P1', 'Part 1 is not started'],
  ['P2', 'Submit Part 1 first'],
  ['P3', 'There is no such part'],
])('starts no timer from a link to %s', async (partId, message) => {
  const { server, device } = await signedInPhone();
  launch(device, `assessment/${partId}`);
  await see(message);
  await tap('Go to overview');
  expect(within(await screen.findByLabelText('Part 1')).getByText('Not started')).toBeVisible();
  expect(server.calls).not.toContain('startPart');
});

it('needs a connection to load and to start, and says so', async () => {
  const { server, device } = await signedInPhone();
  server.failure = () => 'offline';
  launch(device, 'assessment');
  await see('No connection');
  server.failure = () => null;
  await tap('Try again');
  await see(/The timer cannot be paused.*no right answers/);
  server.failure = () => 'offline';
  await tap('Start');
  await see('Could not start. No connection');
  server.failure = () => null;
  await tap('Start');
  expect(await see('Statement 1 of P1')).toBeVisible();
});
