import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

// With the default delay of 1 s, one test's cache can reach AsyncStorage during the next test.
jest.mock('@tanstack/query-async-storage-persister', () => {
  const library = jest.requireActual('@tanstack/query-async-storage-persister');
  return {
    createAsyncStoragePersister: (options) =>
      library.createAsyncStoragePersister({ ...options, throttleTime: 0 }),
  };
});

configure({ asyncUtilTimeout: 15_000 });

beforeEach(() => AsyncStorage.clear());
