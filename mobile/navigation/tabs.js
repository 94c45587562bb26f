import EventsScreen from '../screens/events/EventsScreen';
import ForumScreen from '../screens/forum/ForumScreen';
import HomeScreen from '../screens/home/HomeScreen';
import PeopleScreen from '../screens/people/PeopleScreen';
import PlacesScreen from '../screens/places/PlacesScreen';

/** The tabs by route name, in display order. `icon` needs an `-outline` variant in Ionicons. */
export const TABS = {
  Home: { component: HomeScreen, icon: 'home', labelKey: 'home.tabs.home' },
  Places: { component: PlacesScreen, icon: 'storefront', labelKey: 'places.title' },
  Forum: {
    component: ForumScreen,
    icon: 'chatbubbles',
    labelKey: 'home.tabs.forum',
    isRaised: true,
  },
  Events: { component: EventsScreen, icon: 'calendar', labelKey: 'events.title' },
  People: { component: PeopleScreen, icon: 'people', labelKey: 'people.title' },
};
