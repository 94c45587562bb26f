import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';

import AppProviders from './context/AppProviders';
import AppNavigation from './navigation/AppNavigation';
import { usePendingLink } from './navigation/usePendingLink';
import { deleteOrphanedDraftFiles } from './services/uploads/deleteOrphanedDraftFiles';

// The splash covers the time in which the session and the cache are read from the device.
SplashScreen.preventAutoHideAsync();

/** `adapters` holds everything that needs the phone's hardware or a vendor's SDK. */
const App = ({ adapters }) => {
  // Signing in remounts everything inside the providers, so the link waits outside them.
  const pendingLink = usePendingLink(adapters.transport.apiUrl);

  useEffect(() => {
    deleteOrphanedDraftFiles(adapters.draftFiles).catch(adapters.crashReporter.recordError);
  }, [adapters]);

  return (
    <AppProviders adapters={adapters}>
      <StatusBar style="light" />
      <AppNavigation pendingLink={pendingLink} />
    </AppProviders>
  );
};

export default App;
