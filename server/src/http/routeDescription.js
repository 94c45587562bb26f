import { errorSchema, idempotencyHeadersSchema } from '@guzhi/contract/common';

const describeJson = (schema) => ({ 'application/json': { schema } });

export const getSuccessStatus = (route) => route.status ?? (route.response ? 200 : 204);

/** Turns a route definition into its OpenAPI operation. */
export const describeRoute = (route) => ({
  method: route.method,
  path: route.path.replace(/:(\w+)/g, '{$1}'),
  summary: route.summary,
  security: route.access === 'public' ? [] : [{ session: [] }],
  request: {
    params: route.params,
    query: route.query,
    headers: route.isIdempotent ? idempotencyHeadersSchema : undefined,
    body: route.body && { required: true, content: describeJson(route.body) },
  },
  responses: {
    [getSuccessStatus(route)]: {
      description: 'Success',
      content: route.response && describeJson(route.response),
    },
    default: { description: 'Error', content: describeJson(errorSchema) },
  },
  ...route.openapi,
});
