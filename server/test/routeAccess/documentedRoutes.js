import { randomUUID } from 'node:crypto';

/** Every operation in /openapi.json, as `{name: 'GET /posts/{id}', isPublic, isWrite}`. */
export const listDocumentedRoutes = async (server) => {
  const { body } = await server.anonymousApi.get('/openapi.json');
  return Object.entries(body.paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { security }]) => ({
      name: `${method.toUpperCase()} ${path}`,
      isPublic: security.length === 0,
      isWrite: method !== 'get',
    })),
  );
};

export const getRouteNames = (routes) => routes.map((route) => route.name).sort();

/** A path parameter that `params` lacks gets a random id. */
export const callRoute = (api, routeName, { params = {}, query, body } = {}) => {
  const [method, pathPattern] = routeName.split(' ');
  const path = pathPattern.replace(/\{(\w+)\}/g, (_, name) => params[name] ?? randomUUID());
  return api.sendRequest(method, `${path}?${new URLSearchParams(query)}`, body);
};
