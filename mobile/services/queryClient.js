import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

export const CURRENT_USER_QUERY_KEY = ['me'];
export const HOME_QUERY_KEY = ['home'];
export const RECENT_SEARCHES_QUERY_KEY = ['recentSearches'];
export const SAVED_ITEMS_QUERY_KEY = ['savedItems'];

const STALE_TIME_MS = 30_000;
const MUTATION_GC_TIME_MS = 1000;

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // A collected query would leave the persisted cache too, which has its own size limit.
        gcTime: Infinity,
        // Automatic retries would hide a 15 s timeout for a minute. Screens offer a retry instead.
        retry: false,
      },
      // The default mode queues an offline write and sends it later, unseen by the user.
      mutations: { networkMode: 'always', gcTime: MUTATION_GC_TIME_MS },
    },
  });

/** Makes queries pause while offline, and refetch on reconnect and on return to the foreground. */
export const subscribeToDeviceState = (network) => {
  onlineManager.setEventListener((setOnline) => network.subscribe(setOnline));
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (appState) =>
      setFocused(appState === 'active'),
    );
    return () => subscription.remove();
  });
};
