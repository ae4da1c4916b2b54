import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 15_000 });

// React records a stack for every element that it makes, and Jest asks for 100 frames of each.
Error.stackTraceLimit = 8;

// Queries report on a timer, which can fall between two steps of a test.
notifyManager.setNotifyFunction((notify) => act(notify));

// These components redraw on timers of their own, which a test cannot wrap in act().
const SELF_TIMED = ['BottomTabView', 'ForwardRef(FlashList)', 'ViewHolderCollection'];
const logError = console.error;
console.error = (message, ...values) => {
  const expected = String(message).includes('not wrapped in act') && SELF_TIMED.includes(values[0]);
  if (!expected) logError(message, ...values);
};

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('../fake/fakeBottomSheet'));
jest.mock('react-native-gesture-handler', () => ({
  GestureHandlerRootView: jest.requireActual('react-native').View,
}));
// Jest runs as iOS, which has no Back button.
jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android')
);
jest.mock('expo-font', () => ({ loadAsync: async () => undefined, isLoaded: () => true }));
jest.mock('~/platform/device', () => ({ thisDevice: jest.fn() }));
// Nothing is painted here, and a timer's update would fall outside `act`.
jest.mock('~/hooks/afterPaint', () => ({
  afterPaint: (work) => work(),
  useIsPainted: (isReady = true) => isReady,
}));
// FlashList lays out nothing until it has measured its window.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));
// A query that waits to be collected would keep Jest running.
jest.mock('~/data/storage/queryClient', () => ({
  createQueryClient() {
    const client = jest.requireActual('~/data/storage/queryClient').createQueryClient();
    const { queries, mutations } = client.getDefaultOptions();
    client.setDefaultOptions({
      queries: { ...queries, gcTime: Infinity },
      mutations: { ...mutations, gcTime: Infinity },
    });
    return client;
  },
}));
