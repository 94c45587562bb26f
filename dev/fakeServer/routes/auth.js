import {
  appleSignInSchema,
  emailSignInSchema,
  googleSignInSchema,
  requestCodeSchema,
  sessionSchema,
} from '@guzhi/contract/auth';
import { meSchema, updateMeSchema } from '@guzhi/contract/users';

import { findRecord } from '../records.js';

const createSignInRoute = (provider, bodySchema) => ({
  method: 'POST',
  path: `/auth/${provider}`,
  isPublic: true,
  body: bodySchema,
  response: sessionSchema,
  handle: ({ token, user }) => ({ token, user }),
});

export default [
  { method: 'POST', path: '/auth/code', isPublic: true, body: requestCodeSchema, handle: () => {} },
  createSignInRoute('email', emailSignInSchema),
  createSignInRoute('apple', appleSignInSchema),
  createSignInRoute('google', googleSignInSchema),
  { method: 'DELETE', path: '/auth/session', handle: () => {} },
  { method: 'GET', path: '/me', response: meSchema, handle: ({ user }) => user },
  {
    method: 'PATCH',
    path: '/me',
    body: updateMeSchema,
    response: meSchema,
    handle: ({ body, user, records }) =>
      Object.assign(user, body, body.cityId && { city: findRecord(records.cities, body.cityId) }),
  },
];
