import { afterEach, jest } from '@jest/globals';
import { notifyManager, onlineManager, timeoutManager } from '@tanstack/react-query';
import { act, cleanup, configure } from '@testing-library/react-native';
import { lastNotice, openQuestion } from '@/lib/feedback';
import { queryClient } from '@/lib/queryClient';
import { session } from '@/lib/session';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-safe-area-context', () => {
  const mock = jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock');
  return mock.default;
});
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn(() => true) }));
jest.mock('socket.io-client', () => jest.requireActual('./fakeEmitter'));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
jest.mock('expo-av', () => ({
  Audio: { setAudioModeAsync: jest.fn(), Sound: { createAsync: jest.fn() } },
}));
jest.mock('expo-secure-store', () => {
  const items = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItem: (key: string, value: string) => items.set(key, value),
  };
});
jest.mock('expo-router', () => {
  const router = {
    push: jest.fn(),
    navigate: jest.fn(),
    replace: jest.fn(),
    back: jest.fn(),
    setParams: jest.fn(),
    canGoBack: () => true,
  };
  return {
    router,
    useRouter: () => router,
    useSegments: () => ['(main)', '(tabs)'],
    usePathname: jest.fn(() => '/'),
    useLocalSearchParams: jest.fn(() => ({})),
    Redirect: 'Redirect',
    Stack: 'Stack',
  };
});
// A list draws only the rows that fit, and nothing has a size here.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(2000),
    measureFirstChildLayout: box(2000),
    measureItemLayout: box(80),
  };
});

// FlashList redraws itself a frame after it mounts, which no test can wrap in act().
const logError = console.error;
console.error = (...parts) => {
  if (!['ViewHolderCollection', 'ForwardRef(FlashList)'].includes(parts[1])) logError(...parts);
};

configure({ asyncUtilTimeout: 15_000 });
notifyManager.setNotifyFunction((notify) => void act(notify));
// The cache's week-long timers must not keep the test run alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, ms) => (ms > 60_000 ? 0 : Number(setTimeout(callback, ms))),
  clearTimeout: (id) => clearTimeout(id),
  setInterval: (callback, ms) => Number(setInterval(callback, ms)),
  clearInterval: (id) => clearInterval(id),
});

afterEach(() => {
  cleanup();
  queryClient.clear();
  session.signOut();
  onlineManager.setOnline(true);
  lastNotice.set(null);
  openQuestion.set(null);
  jest.clearAllMocks();
});
