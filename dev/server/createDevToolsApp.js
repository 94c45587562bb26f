import { Hono } from 'hono';
import { cors } from 'hono/cors';

import { TEST_LOGINS } from '../sampleContent/memberProfiles.js';
import { LOOPBACK_ADDRESS } from './network.js';
import { signInWithoutCode } from './signInWithoutCode.js';

// The Host check stops a page whose own domain resolves to loopback, which sends no Origin.
const requireLocalCaller = (previewOrigins) => async (c, next) => {
  const origin = c.req.header('origin');
  const isAllowedHost = new URL(c.req.url).hostname === LOOPBACK_ADDRESS;
  if (isAllowedHost && (!origin || previewOrigins.includes(origin))) return next();
  return c.text(`Host must be ${LOOPBACK_ADDRESS}, and Origin must be the preview's`, 403);
};

/** Routes that hand out sessions and caught mail. Serve them on loopback only. */
export const createDevToolsApp = (server, previewOrigins = []) =>
  new Hono()
    .use(requireLocalCaller(previewOrigins), cors({ origin: previewOrigins }))
    .get('/logins', (c) => c.json(TEST_LOGINS))
    .post('/logins', async (c) => c.json(await signInWithoutCode(server, await c.req.json())))
    .get('/mails', (c) => c.json(server.mails));
