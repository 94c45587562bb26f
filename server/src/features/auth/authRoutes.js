import {
  appleSignInSchema,
  emailSignInSchema,
  googleSignInSchema,
  requestCodeSchema,
  sessionSchema,
} from '@guzhi/contract/auth';

import { getClientAddress, getClientNetwork } from '../../http/clientAddress.js';
import { sendSignInCode, signInWithCode } from './emailSignInService.js';
import { signInWithProvider } from './providerSignInService.js';
import { endSession } from './sessionService.js';

export const authRoutes = [
  {
    method: 'post',
    path: '/auth/code',
    summary: 'Mail a sign-in code',
    access: 'public',
    body: requestCodeSchema,
    handle: (context, { c, body }) => {
      const ipAddress = getClientAddress(c.env.incoming, context.config.trustedProxyCount);
      return sendSignInCode(context, body, getClientNetwork(ipAddress));
    },
  },
  {
    method: 'post',
    path: '/auth/email',
    summary: 'Sign in with a mailed code',
    access: 'public',
    body: emailSignInSchema,
    response: sessionSchema,
    handle: (context, { body }) => signInWithCode(context, body),
  },
  {
    method: 'post',
    path: '/auth/apple',
    summary: 'Sign in with an Apple ID token',
    access: 'public',
    body: appleSignInSchema,
    response: sessionSchema,
    handle: (context, { body }) => signInWithProvider(context, 'apple', body),
  },
  {
    method: 'post',
    path: '/auth/google',
    summary: 'Sign in with a Google ID token',
    access: 'public',
    body: googleSignInSchema,
    response: sessionSchema,
    handle: (context, { body }) => signInWithProvider(context, 'google', body),
  },
  {
    method: 'delete',
    path: '/auth/session',
    summary: 'Sign out, and close the sockets of this session',
    access: 'session',
    allowsSuspended: true,
    endsSession: true,
    handle: (context, { viewer }) => endSession(context, viewer),
  },
];
