import WelcomeScreen from '../screens/auth/WelcomeScreen';
import CityPickerScreen from '../screens/cities/CityPickerScreen';
import contactRoutes from '../screens/contacts/routes';
import eventRoutes from '../screens/events/routes';
import forumRoutes from '../screens/forum/routes';
import magazineRoutes from '../screens/magazine/routes';
import moderationRoutes from '../screens/moderation/routes';
import notificationRoutes from '../screens/notifications/routes';
import OnboardingScreen from '../screens/onboarding/OnboardingScreen';
import placeRoutes from '../screens/places/routes';
import profileRoutes from '../screens/profile/routes';
import safetyRoutes from '../screens/safety/routes';
import savedRoutes from '../screens/saved/routes';
import searchRoutes from '../screens/search/routes';
import settingsRoutes from '../screens/settings/routes';
import LoadingUserScreen from '../screens/system/LoadingUserScreen';
import UpdateRequiredScreen from '../screens/system/UpdateRequiredScreen';
import TabNavigator from './TabNavigator';

/** The screens that exist in each stage of a session. The first of each is the initial one. */
export const ROUTES_BY_STAGE = {
  updateRequired: { UpdateRequired: UpdateRequiredScreen },
  signedOut: { Welcome: WelcomeScreen },
  loadingUser: { LoadingUser: LoadingUserScreen },
  onboarding: { Onboarding: OnboardingScreen, CityPicker: CityPickerScreen },
  signedIn: {
    Tabs: TabNavigator,
    CityPicker: CityPickerScreen,
    ...contactRoutes,
    ...eventRoutes,
    ...forumRoutes,
    ...magazineRoutes,
    ...moderationRoutes,
    ...notificationRoutes,
    ...placeRoutes,
    ...profileRoutes,
    ...safetyRoutes,
    ...savedRoutes,
    ...searchRoutes,
    ...settingsRoutes,
  },
};
