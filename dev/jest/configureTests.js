import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure } from '@testing-library/react-native';

// With the default delay of 1 s, one test's cache can reach AsyncStorage during the next test.
jest.mock('@tanstack/query-async-storage-persister', () => {
  const library = jest.requireActual('@tanstack/query-async-storage-persister');
  return {
    createAsyncStoragePersister: (options) =>
      library.createAsyncStoragePersister({ ...options, throttleTime: 0 }),
  };
});

configure({ asyncUtilTimeout: 15_000 });

const runInAct = (callback, args) => {
  act(() => {
    callback(...args);
  });
};

// React Query, the tab navigator, FlashList and animations update components from timers, which
// fire outside every act() scope of a test.
const nodeSetTimeout = globalThis.setTimeout;
globalThis.setTimeout = (callback, delay, ...args) =>
  nodeSetTimeout(runInAct, delay, callback, args);

beforeEach(() => AsyncStorage.clear());
