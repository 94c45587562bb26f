import { accountRoutes } from './features/account/accountRoutes.js';
import { articleRoutes } from './features/articles/articleRoutes.js';
import { authRoutes } from './features/auth/authRoutes.js';
import { blockRoutes } from './features/blocks/blockRoutes.js';
import { cityRoutes } from './features/cities/cityRoutes.js';
import { contactRoutes } from './features/contacts/contactRoutes.js';
import { eventRoutes } from './features/events/eventRoutes.js';
import { geocodingRoutes } from './features/geocoding/geocodingRoutes.js';
import { healthRoutes } from './features/health/healthRoutes.js';
import { homeRoutes } from './features/home/homeRoutes.js';
import { legalRoutes } from './features/legal/legalRoutes.js';
import { mediaRoutes } from './features/media/mediaRoutes.js';
import { moderationRoutes } from './features/moderation/moderationRoutes.js';
import { notificationRoutes } from './features/notifications/notificationRoutes.js';
import { peopleRoutes } from './features/people/peopleRoutes.js';
import { placeRoutes } from './features/places/placeRoutes.js';
import { reviewRoutes } from './features/places/reviewRoutes.js';
import { postRoutes } from './features/posts/postRoutes.js';
import { replyRoutes } from './features/posts/replyRoutes.js';
import { savedItemRoutes } from './features/savedItems/savedItemRoutes.js';
import { searchRoutes } from './features/search/searchRoutes.js';
import { shareRoutes } from './features/share/shareRoutes.js';
import { userRoutes } from './features/users/userRoutes.js';

export const ROUTES = [
  ...healthRoutes,
  ...authRoutes,
  ...userRoutes,
  ...cityRoutes,
  ...geocodingRoutes,
  ...homeRoutes,
  ...mediaRoutes,
  ...postRoutes,
  ...replyRoutes,
  ...placeRoutes,
  ...reviewRoutes,
  ...eventRoutes,
  ...notificationRoutes,
  ...peopleRoutes,
  ...contactRoutes,
  ...blockRoutes,
  ...moderationRoutes,
  ...articleRoutes,
  ...shareRoutes,
  ...searchRoutes,
  ...savedItemRoutes,
  ...accountRoutes,
  ...legalRoutes,
];
