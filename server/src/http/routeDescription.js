import { errorSchema, idempotencyHeadersSchema } from '@guzhi/contract/common';

const describeJson = (schema) => ({ 'application/json': { schema } });

const describeSuccessContent = ({ response, contentTypes }) => {
  if (response) return describeJson(response);
  return contentTypes && Object.fromEntries(contentTypes.map((contentType) => [contentType, {}]));
};

export const getSuccessStatus = ({ status, response, contentTypes }) =>
  status ?? (response || contentTypes ? 200 : 204);

/** Turns a route definition into its OpenAPI operation. */
export const describeRoute = (route) => ({
  method: route.method,
  path: route.path.replace(/:(\w+)/g, '{$1}'),
  summary: route.summary,
  tags: [route.path.split('/')[1]],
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
      content: describeSuccessContent(route),
    },
    default: { description: 'Error', content: describeJson(errorSchema) },
  },
  ...route.openapi,
});
