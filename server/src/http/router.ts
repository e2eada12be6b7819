import { promisify } from 'node:util';
import express, { type Router } from 'express';
import type { AppContext } from '../context.ts';
import { authorizeRequest } from './access.ts';
import type { Route } from './define-route.ts';
import { parseInput } from './parse-input.ts';

const DEFAULT_BODY_LIMIT = '64kb';

export function createRouter(context: AppContext, routes: Route[]): Router {
  const router = express.Router();
  for (const route of routes) {
    const readJsonBody = promisify(
      express.json({ limit: route.bodyLimit ?? DEFAULT_BODY_LIMIT }),
    );
    router[route.method](route.path, async (request, response) => {
      // Access comes first, so that a refused caller's body is never read.
      const caller = await authorizeRequest(context.db, request, route.access);
      if (route.body) await readJsonBody(request, response);

      const result = await route.handler({
        context,
        user: caller.user,
        member: caller.member,
        params: route.params && parseInput(route.params, request.params),
        query: route.query && parseInput(route.query, request.query),
        headers: route.headers && parseInput(route.headers, request.headers),
        body: route.body && parseInput(route.body, request.body ?? {}),
        request,
        response,
      });
      if (route.response) response.status(route.status ?? 200).json(result);
      else if (!route.rawContentType) response.status(204).end();
    });
  }
  return router;
}
