import express, { type Express } from 'express';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';
import type { AppContext } from './context.ts';
import { handleError } from './http/error-handler.ts';
import { ApiError } from './http/errors.ts';
import { createRouter } from './http/router.ts';
import { routes } from './routes.ts';

export function createApp(context: AppContext): Express {
  const app = express();
  app.disable('etag');
  app.use(pinoHttp({ logger: context.logger }));
  app.use(helmet());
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
