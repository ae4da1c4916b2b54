import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter } from 'react-native';

export const tap = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export async function signIn(email, password) {
  await type('E-mail', email);
  await type('Password', password);
  await tap('Sign in');
}

/** Android's Back button. */
export const pressBack = () => act(() => void DeviceEventEmitter.emit('hardwareBackPress'));

/** The sheet or dialog in front, or null. */
export const overlayInFront = () =>
  screen.UNSAFE_queryAllByProps({ 'aria-modal': true })[0] ?? null;

export function returnToForeground() {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  calls.forEach(([event, listener], index) => {
    const removed = results[index].value.remove.mock.calls.length > 0;
    if (event === 'change' && !removed) listener('active');
  });
}
