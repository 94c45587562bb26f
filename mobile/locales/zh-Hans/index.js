import auth from './auth.json';
import cities from './cities.json';
import common from './common.json';
import contacts from './contacts.json';
import errors from './errors.json';
import events from './events.json';
import forum from './forum.json';
import home from './home.json';
import location from './location.json';
import magazine from './magazine.json';
import media from './media.json';
import moderation from './moderation.json';
import notifications from './notifications.json';
import onboarding from './onboarding.json';
import people from './people.json';
import places from './places.json';
import profile from './profile.json';
import safety from './safety.json';
import saved from './saved.json';
import search from './search.json';
import settings from './settings.json';

export default {
  auth,
  cities,
  common,
  contacts,
  errors,
  events,
  forum,
  home,
  location,
  magazine,
  media,
  moderation,
  notifications,
  onboarding,
  people,
  places,
  profile,
  safety,
  saved,
  search,
  settings,
};
