import { act } from '@testing-library/react-native';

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
