import assert from 'node:assert/strict';

import { ROUTES } from '../src/routes.js';

/** Fails any request whose response lacks a field of the route's schema, or has an extra one. */
export const checkResponseContract = async (c, next) => {
  await next();
  const route = ROUTES.find(
    ({ method, path }) => path === c.get('routePath') && method === c.req.method.toLowerCase(),
  );
  if (!route?.response || !c.res.ok) return;

  const body = await c.res.clone().json();
  try {
    assert.deepEqual(route.response.parse(body), body);
  } catch (error) {
    console.error(`${c.req.method} ${route.path} breaks its response schema: ${error.message}`);
    throw error;
  }
};
