import accountRoutes from './account.js';
import authRoutes from './auth.js';
import citiesRoutes from './cities.js';
import eventsRoutes from './events.js';
import forumRoutes from './forum.js';
import magazineRoutes from './magazine.js';
import mediaRoutes from './media.js';
import notificationsRoutes from './notifications.js';
import peopleRoutes from './people.js';
import placesRoutes from './places.js';
import safetyRoutes from './safety.js';
import savedRoutes from './saved.js';
import searchRoutes from './search.js';

export default [
  ...accountRoutes,
  ...authRoutes,
  ...citiesRoutes,
  ...eventsRoutes,
  ...forumRoutes,
  ...magazineRoutes,
  ...mediaRoutes,
  ...notificationsRoutes,
  ...peopleRoutes,
  ...placesRoutes,
  ...safetyRoutes,
  ...savedRoutes,
  ...searchRoutes,
];
