import { idempotencyHeadersSchema } from '@guzhi/contract/common';
import { MAX_JSON_BYTES } from '@guzhi/contract/limits';

import { bindSession } from '../features/auth/sessionService.js';
import { authorizeRequest } from './access.js';
import { requireSupportedAppVersion } from './appVersion.js';
import { parseInput, readJsonBody } from './requestInput.js';
import { describeRoute, getSuccessStatus } from './routeDescription.js';

const readIdempotencyKey = (request) =>
  parseInput(idempotencyHeadersSchema, request.headers)['idempotency-key'];

// `?tag=` means the same as no `tag`.
const readQuery = (c) =>
  Object.fromEntries(Object.entries(c.req.query()).filter(([, value]) => value !== ''));

const readInput = async (c, { params, query, body, isIdempotent, maxBodyBytes }) => ({
  params: params && parseInput(params, c.req.param()),
  query: query && parseInput(query, readQuery(c)),
  body:
    body && parseInput(body, await readJsonBody(c.env.incoming, maxBodyBytes ?? MAX_JSON_BYTES)),
  idempotencyKey: isIdempotent ? readIdempotencyKey(c.env.incoming) : undefined,
});

/**
 * Serves and documents one route definition. docs/architecture.md lists its fields.
 * `handle(context, request)` returns the resource, nothing for a 204, or a `Response`.
 */
export const addRoute = (app, context, route) => {
  app.openAPIRegistry.registerPath(describeRoute(route));

  app.on(route.method, route.path, async (c) => {
    c.set('routePath', route.path);
    requireSupportedAppVersion(context.config, c.req.header('x-app-version'));
    const viewer = await authorizeRequest(context, route, c.req.header('authorization'));
    c.set('viewerId', viewer?.id);

    // Two requests that each locked a session and then deleted it would deadlock.
    const requestContext = viewer && !route.endsSession ? bindSession(context, viewer) : context;
    const result = await route.handle(requestContext, {
      c,
      viewer,
      ...(await readInput(c, route)),
    });
    if (result instanceof Response) return result;
    return route.response ? c.json(result, getSuccessStatus(route)) : c.body(null, 204);
  });
};
