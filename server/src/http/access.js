import { isOnboarded } from '@guzhi/contract/users';

import { authenticateToken } from '../features/auth/sessionService.js';
import { ApiError, createSuspendedError } from './ApiError.js';

const STAFF_ROLES = ['editor', 'moderator'];

export const readBearerToken = (authorization) => authorization?.match(/^Bearer (\S+)$/i)?.[1];

/** Returns the viewer, or null on a public route. Throws when the route is closed to the caller. */
export const authorizeRequest = async (context, route, authorization) => {
  const { method, access, allowsSuspended } = route;
  if (access === 'public') return null;

  const viewer = await authenticateToken(context, readBearerToken(authorization));
  const isWrite = method !== 'get';
  if (isWrite && viewer.status === 'suspended' && !allowsSuspended) throw createSuspendedError();
  if (STAFF_ROLES.includes(access) && viewer.role !== access) {
    throw new ApiError('forbidden', `role (${viewer.role}) must be ${access}`);
  }
  // The queue shows hidden content and reporters' notes.
  if (access === 'moderator' && viewer.status === 'suspended') throw createSuspendedError();
  if (isWrite && access !== 'session' && !isOnboarded(viewer)) {
    throw new ApiError('onboarding_required', 'set displayName and cityId with PATCH /me first');
  }
  return viewer;
};
