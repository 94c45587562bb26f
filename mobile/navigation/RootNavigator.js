import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import * as SplashScreen from 'expo-splash-screen';
import { useState } from 'react';

import { colors } from '../constants/theme';
import SheetProvider from '../context/SheetProvider';
import NotificationListener from '../screens/notifications/components/NotificationListener';
import ModerationUpdates from '../screens/safety/components/ModerationUpdates';
import SavedItemPrefetcher from '../screens/saved/components/SavedItemPrefetcher';
import { navigationRef } from './navigationRef';
import PendingLinkOpener from './PendingLinkOpener';
import RealtimeConnection from './RealtimeConnection';
import { ROUTES_BY_STAGE } from './routes';

const Stack = createNativeStackNavigator();

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.primary, background: colors.background },
};

const RootNavigator = ({ stage, pendingLink }) => {
  const [isReady, setIsReady] = useState(false);

  const handleReady = () => {
    setIsReady(true);
    SplashScreen.hide();
  };

  return (
    <NavigationContainer ref={navigationRef} theme={NAVIGATION_THEME} onReady={handleReady}>
      <SheetProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {Object.entries(ROUTES_BY_STAGE[stage]).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
        {stage === 'signedIn' && (
          <>
            {isReady && <PendingLinkOpener pendingLink={pendingLink} />}
            {isReady && <NotificationListener />}
            <RealtimeConnection />
            <ModerationUpdates />
            <SavedItemPrefetcher />
          </>
        )}
      </SheetProvider>
    </NavigationContainer>
  );
};

export default RootNavigator;
