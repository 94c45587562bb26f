import { once } from 'node:events';

import { serve } from '@hono/node-server';
import { Hono } from 'hono';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';

/** A loopback stand-in for Apple and Google: a key set, and Apple's token and revoke endpoints. */
export const startIdentityProviderServer = async () => {
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  const publicJwk = await exportJWK(publicKey);
  const formRequests = [];

  const app = new Hono();
  app.get('/auth/keys', (c) => c.json({ keys: [publicJwk] }));
  app.on('POST', ['/auth/token', '/auth/revoke'], async (c) => {
    const fields = await c.req.parseBody();
    formRequests.push({ path: c.req.path, fields });
    return c.json({ refresh_token: `refresh-${fields.code}` });
  });
  const server = serve({ fetch: app.fetch, hostname: '127.0.0.1', port: 0 });
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    formRequests,
    signIdToken: (claims, key = privateKey) =>
      new SignJWT(claims)
        .setProtectedHeader({ alg: 'RS256' })
        .setExpirationTime(claims.exp ?? '10m')
        .sign(key),
    stop: () => server.close(),
  };
};
