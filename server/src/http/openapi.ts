import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { isPanelAccess } from './access.ts';
import type { Route } from './define-route.ts';
import { errorSchema } from './error-schema.ts';
import { STATUS_BY_ERROR_CODE, type ErrorCode } from './errors.ts';

export function createOpenApiDocument(routes: Route[]): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearer', {
    type: 'http',
    scheme: 'bearer',
  });
  for (const route of routes) {
    registry.registerPath({
      operationId: route.operationId,
      method: route.method,
      path: route.path.replace(/:(\w+)/g, '{$1}'),
      summary: route.summary,
      description: `Access: ${[route.access].flat().join(' or ')}.`,
      security: route.access === 'public' ? [] : [{ bearer: [] }],
      request: {
        params: route.params,
        query: route.query,
        headers: route.headers,
        body: route.body && {
          required: true,
          content: { 'application/json': { schema: route.body } },
        },
      },
      responses: { ...describeSuccess(route), ...describeErrors(route) },
    });
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Sıra Sende API', version: '1.0.0' },
  });
}

function describeSuccess(route: Route): RouteConfig['responses'] {
  if (!route.response && !route.rawContentType) {
    return { 204: { description: 'No content' } };
  }
  return {
    [route.status ?? 200]: {
      description: 'Success',
      content: {
        [route.rawContentType ?? 'application/json']: {
          schema: route.response ?? { type: 'string' },
        },
      },
    },
  };
}

function describeErrors(route: Route): RouteConfig['responses'] {
  const codes = new Set<ErrorCode>(['validation_failed']);
  if (route.access !== 'public') codes.add('unauthorized');
  if (isPanelAccess(route.access)) codes.add('forbidden');
  if (route.params) codes.add('not_found');
  for (const code of route.errorCodes ?? []) codes.add(code);

  const responses: RouteConfig['responses'] = {};
  for (const code of codes) {
    const status = STATUS_BY_ERROR_CODE[code];
    responses[status] = {
      description: [...codes]
        .filter((other) => STATUS_BY_ERROR_CODE[other] === status)
        .join(', '),
      content: { 'application/json': { schema: errorSchema } },
    };
  }
  return responses;
}
