import { NavigationContainer, useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, Keyboard, Modal } from 'react-native';

import { Button } from '~/components/Button';
import { Dialog } from '~/components/Dialog';
import { LiveText } from '~/components/LiveText';
import { OverlayHost } from '~/components/OverlayHost';
import { Sheet } from '~/components/Sheet';
import { Text } from '~/components/Text';

import { sheets } from './fake/fakeBottomSheet';
import { overlayInFront, pressBack, tap } from './support/gestures';

const Stack = createNativeStackNavigator();

/** Its count is lost if it is ever unmounted, as a scroll position would be. */
function Counter() {
  const [count, setCount] = useState(0);
  const navigation = useNavigation();
  return (
    <>
      <Button label={`Count ${count}`} onPress={() => setCount(count + 1)} />
      <Button label="Leave" onPress={() => navigation.navigate('Other')} />
    </>
  );
}

function Page() {
  const [depth, setDepth] = useState(0);
  const deeper = <Button label="Deeper" onPress={() => setDepth(depth + 1)} />;
  return (
    <>
      {deeper}
      {depth > 0 && (
        <Sheet title="Course" onClose={() => setDepth(0)}>
          <Counter />
          {deeper}
        </Sheet>
      )}
      {depth > 1 && (
        <Sheet title="Glossary" onClose={() => setDepth(1)}>
          {deeper}
        </Sheet>
      )}
      {depth > 2 && (
        <Dialog
          title="Sure?"
          confirm={{ label: 'Yes', onPress() {} }}
          onCancel={() => setDepth(2)}
        />
      )}
    </>
  );
}
const Other = () => <Text>Another screen</Text>;

function openPage() {
  render(
    <NavigationContainer>
      <OverlayHost>
        <Stack.Navigator>
          <Stack.Screen name="Page" component={Page} />
          <Stack.Screen name="Other" component={Other} />
        </Stack.Navigator>
      </OverlayHost>
    </NavigationContainer>
  );
  return tap('Deeper');
}
const nameInFront = () => overlayInFront()?.props['aria-label'];

afterEach(() => jest.useRealTimers());

it('closes the keyboard on Back, then each overlay from the top, with no native Modal', async () => {
  await openPage();
  await tap('Count 0');
  // Each finds one button, since screen readers reach only the overlay in front.
  await tap('Deeper');
  await tap('Deeper');
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledTimes(3);

  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
  jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);
  pressBack();
  expect(dismiss).toHaveBeenCalledTimes(1);
  expect(nameInFront()).toBe('Sure?');
  pressBack();
  expect(nameInFront()).toBe('Glossary');
  fireEvent(overlayInFront(), 'accessibilityEscape');
  expect(screen.getByText('Count 1')).toBeVisible();
  pressBack();
  expect(overlayInFront()).toBeNull();
});

it('keeps a sheet as it was while another screen is in front, whose Back it leaves alone', async () => {
  await openPage();
  await tap('Count 0');
  await tap('Leave');
  expect(screen.getByText('Another screen')).toBeVisible();
  expect(screen.getByText('Count 1', { includeHiddenElements: true })).not.toBeVisible();
  pressBack();
  expect(screen.queryByText('Another screen')).toBeNull();
  expect(screen.getByText('Count 1')).toBeVisible();
});

it('mounts a sheet again until it moves, and then no more', async () => {
  jest.useFakeTimers();
  Object.assign(sheets, { stuck: 2, mounted: 0 });
  await openPage();
  for (let second = 0; second < 20; second++) act(() => jest.advanceTimersByTime(1000));
  expect(sheets).toEqual({ stuck: 0, mounted: 3 });
});

it('announces the count that typing settles on, and not the first one shown', () => {
  jest.useFakeTimers();
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  render(<LiveText>1,640 colleges</LiveText>);
  jest.advanceTimersByTime(1000);
  for (const count of ['90 colleges', '4 colleges']) screen.rerender(<LiveText>{count}</LiveText>);
  jest.advanceTimersByTime(1000);
  expect(announce.mock.calls).toEqual([['4 colleges']]);
});
