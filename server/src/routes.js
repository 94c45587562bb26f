import { authRoutes } from './features/auth/authRoutes.js';
import { healthRoutes } from './features/health/healthRoutes.js';
import { homeRoutes } from './features/home/homeRoutes.js';
import { postRoutes } from './features/posts/postRoutes.js';
import { replyRoutes } from './features/posts/replyRoutes.js';
import { userRoutes } from './features/users/userRoutes.js';

export const ROUTES = [
  ...healthRoutes,
  ...authRoutes,
  ...userRoutes,
  ...homeRoutes,
  ...postRoutes,
  ...replyRoutes,
];
