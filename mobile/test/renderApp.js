import { createFakeServer } from '@guzhi/dev/fakeServer/createFakeServer';
import { createTestAdapters } from '@guzhi/dev/jest/createTestAdapters';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, waitFor } from '@testing-library/react-native';

import App from '../App';
import AppProviders from '../context/AppProviders';
import SheetProvider from '../context/SheetProvider';
import { useCurrentUserQuery } from '../hooks/useCurrentUser';
import { applyLocale, getDeviceLocale } from '../locales/i18n';
import { navigationRef } from '../navigation/navigationRef';
import { TABS } from '../navigation/tabs';

const Stack = createNativeStackNavigator();

const renderRoot = async (
  createElement,
  { server = createFakeServer(), adapters: adapterOverrides, isSignedIn = true } = {},
) => {
  const adapters = createTestAdapters({ transport: server.transport, ...adapterOverrides });
  if (isSignedIn) await adapters.tokenStore.setToken(server.token);
  // The i18n instance outlives a test, unlike the process of a real launch.
  await applyLocale(getDeviceLocale());

  const { unmount } = render(createElement(adapters));
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  return { server, adapters, unmount };
};

/** Launches the whole app on the fake server. `options` is `{server, adapters, isSignedIn}`. */
export const renderApp = (options) =>
  renderRoot((adapters) => <App adapters={adapters} />, options);

/** Launches the app signed in, and opens a tab or stack screen by its route name. */
export const renderScreen = async (routeName, { params, ...options } = {}) => {
  const result = await renderApp(options);
  await waitFor(() => expect(navigationRef.getRootState().routeNames).toContain('Tabs'));
  await act(async () => {
    if (routeName in TABS) navigationRef.navigate('Tabs', { screen: routeName, params });
    else navigationRef.navigate(routeName, params);
  });
  return result;
};

const SingleScreenNavigator = ({ children }) => {
  const { data: user } = useCurrentUserQuery({ enabled: true });
  if (!user) return null;

  return (
    <NavigationContainer ref={navigationRef}>
      <SheetProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Test">{() => children}</Stack.Screen>
        </Stack.Navigator>
      </SheetProvider>
    </NavigationContainer>
  );
};

/** Renders `element` as the only screen of a signed-in app. */
export const renderWithProviders = (element, options) =>
  renderRoot(
    (adapters) => (
      <AppProviders adapters={adapters}>
        <SingleScreenNavigator>{element}</SingleScreenNavigator>
      </AppProviders>
    ),
    options,
  );

/** Runs `useHook` in a signed-in app. `result.current` is its latest return value. */
export const renderHookWithProviders = async (useHook, options) => {
  const result = { current: null };
  const recordValue = (value) => {
    result.current = value;
  };
  const HookHost = () => {
    recordValue(useHook());
    return null;
  };
  return { result, ...(await renderWithProviders(<HookHost />, options)) };
};
