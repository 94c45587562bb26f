import ForumScreen from '../screens/forum/ForumScreen';
import HomeScreen from '../screens/home/HomeScreen';

/** The tabs by route name, in display order. `icon` needs an `-outline` variant in Ionicons. */
export const TABS = {
  Home: { component: HomeScreen, icon: 'home', labelKey: 'home.tabs.home' },
  Forum: {
    component: ForumScreen,
    icon: 'chatbubbles',
    labelKey: 'home.tabs.forum',
    isRaised: true,
  },
};
