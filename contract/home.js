import * as z from 'zod';

import { postCardSchema } from './posts.js';

export const homeSchema = z.object({ posts: z.array(postCardSchema) }).meta({ id: 'Home' });
