import { OpenAPIHono } from '@hono/zod-openapi';

import { addRoute } from './http/addRoute.js';
import { createErrorHandler, handleUnknownRoute } from './http/errorHandler.js';
import { createRequestLogger } from './http/requestLogger.js';
import { ROUTES } from './routes.js';

export const createApp = (context, middleware) => {
  const app = new OpenAPIHono();
  app.use(createRequestLogger(context.logger), ...middleware);
  app.onError(createErrorHandler(context.logger));
  app.notFound(handleUnknownRoute);

  for (const route of ROUTES) addRoute(app, context, route);

  app.openAPIRegistry.registerComponent('securitySchemes', 'session', {
    type: 'http',
    scheme: 'bearer',
  });
  app.doc31('/openapi.json', { openapi: '3.1.0', info: { title: 'Guzhi API', version: '1' } });
  return app;
};
