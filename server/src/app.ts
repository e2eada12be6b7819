import express, { type Express } from 'express';
import helmet from 'helmet';
import type { AppContext } from './context.ts';
import { handleError } from './http/error-handler.ts';
import { ApiError } from './http/errors.ts';
import { createRequestLogger } from './http/request-logger.ts';
import { createRouter } from './http/router.ts';
import { routes } from './routes.ts';

export function createApp(context: AppContext): Express {
  const app = express();
  app.disable('etag');
  app.set('trust proxy', context.config.trustedProxies);
  app.use(createRequestLogger(context.logger));
  app.use(helmet());
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.use(createRouter(context, routes));
  app.use((request) => {
    throw new ApiError(
      'not_found',
      `No route matches ${request.method} ${request.path}`,
    );
  });
  app.use(handleError);
  return app;
}
