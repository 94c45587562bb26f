import { positionSchema } from '@guzhi/contract/people';
import { meSchema, updateMeSchema } from '@guzhi/contract/users';

import { getMe, updateLocation, updateMe } from './userService.js';

export const userRoutes = [
  {
    method: 'get',
    path: '/me',
    summary: 'Read the signed-in user',
    response: meSchema,
    handle: (context, { viewer }) => getMe(context, viewer.id),
  },
  {
    method: 'patch',
    path: '/me',
    summary: 'Update the signed-in user; displayName and cityId complete onboarding',
    access: 'session',
    allowsSuspended: true,
    body: updateMeSchema,
    response: meSchema,
    handle: (context, { viewer, body }) => updateMe(context, viewer, body),
  },
  {
    method: 'put',
    path: '/me/location',
    summary: 'Store the grid cell of a position, for a member who opted in to People',
    body: positionSchema,
    response: meSchema,
    handle: (context, { viewer, body }) => updateLocation(context, viewer, body),
  },
];
