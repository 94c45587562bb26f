import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import ToastHost from '../components/ToastHost';
import { colors } from '../constants/theme';
import ErrorBoundary from '../screens/system/ErrorBoundary';
import { AdaptersContext } from './AdaptersContext';
import SessionProvider from './SessionProvider';

const AppProviders = ({ adapters, children }) => (
  <GestureHandlerRootView style={styles.root}>
    <SafeAreaProvider>
      <KeyboardProvider>
        <ErrorBoundary onError={adapters.crashReporter.recordError}>
          <AdaptersContext value={adapters}>
            <SessionProvider>{children}</SessionProvider>
          </AdaptersContext>
        </ErrorBoundary>
        <ToastHost />
      </KeyboardProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});

export default AppProviders;
