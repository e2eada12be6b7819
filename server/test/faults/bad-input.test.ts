import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect } from 'vitest';
import { routes } from '../../src/routes.ts';
import { CUSTOMER_REQUESTS } from '../customer-requests.ts';
import { test } from '../fixtures.ts';
import { PANEL_REQUESTS } from '../panel-requests.ts';
import {
  createPopulatedBusiness,
  fillPlaceholders,
} from '../populated-business.ts';

const RUNS_PER_ROUTE = 150;
const REQUESTS = { ...CUSTOMER_REQUESTS, ...PANEL_REQUESTS };

function encodeCursor(key) {
  return Buffer.from(JSON.stringify(key)).toString('base64url');
}

const extremeValue = fc.constantFrom(
  null,
  '',
  ' ',
  'a\u0000b',
  '\ud800',
  '%_\\',
  "'; select 1 --",
  'x'.repeat(3000),
  -1,
  0,
  0.5,
  2 ** 31,
  2 ** 53,
  1e308,
  'NaN',
  'Infinity',
  '2027-02-30',
  '0000-01-01',
  '2017-01-01',
  '2099-12-31',
  '9999-12-31',
  '24:00',
  '2027-01-13T25:00:00Z',
  '2017-01-01T00:00:00Z',
  '2099-12-31T23:59:00-23:59',
  '0000-01-01T00:00:00Z',
  '00000000-0000-0000-0000-000000000000',
  [],
  [null],
  [[]],
  {},
  { length: 1e9 },
);
const badValue = fc.oneof(
  { weight: 6, arbitrary: extremeValue },
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
  fc
    .array(fc.oneof(extremeValue, fc.uuid()), { maxLength: 4 })
    .map(encodeCursor),
);

function listValuePaths(value, path) {
  const entries =
    value && typeof value === 'object' ? Object.entries(value) : [];
  return [
    path,
    ...entries.flatMap(([key, child]) => listValuePaths(child, [...path, key])),
  ];
}

/** Every declared field, the body as a whole, and each nested value of the valid body. */
function listInputPaths(route, request) {
  const fieldPaths = ['params', 'query', 'headers', 'body'].flatMap((part) =>
    Object.keys(route[part]?.shape ?? {}).map((field) => [part, field]),
  );
  return [
    ...fieldPaths,
    ...(route.body ? listValuePaths(request.body, ['body']) : []),
  ];
}

function replaceValue(request, path, value) {
  const copy = structuredClone(request);
  const parent = path.slice(0, -1).reduce((object, key) => object[key], copy);
  parent[path.at(-1)] = value;
  return copy;
}

function encodeValue(value) {
  return encodeURIComponent(
    (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed(),
  );
}

function sendRequest(server, caller, route, { params, query, headers, body }) {
  const path = route.path.replace(/:(\w+)/g, (_, name) =>
    encodeValue(params[name] ?? randomUUID()),
  );
  const search = Object.entries(query).map(
    ([name, value]) => `${name}=${encodeValue(value)}`,
  );
  return fetch(`${server.url}${path}?${search.join('&')}`, {
    method: route.method.toUpperCase(),
    headers: {
      ...Object.fromEntries(
        Object.entries(headers).map(([name, value]) => [
          name,
          encodeValue(value),
        ]),
      ),
      Authorization: `Bearer ${caller.token}`,
      'Content-Type': 'application/json',
    },
    body: JSON.stringify(body),
  });
}

async function prepareRequest(server, route) {
  const { ids, owner, customer } = await createPopulatedBusiness(server);
  const { query = {}, body } = fillPlaceholders(
    REQUESTS[route.operationId] ?? {},
    ids,
  );
  return {
    caller: route.path.startsWith('/panel') ? owner : customer,
    request: { params: ids, query, headers: {}, body },
  };
}

const routesWithInput = routes.filter(
  (route) => route.params || route.query || route.body,
);

test.for(routesWithInput)(
  '$operationId answers any input with a success or a coded 4xx',
  { timeout: 120_000 },
  async (route, { server }) => {
    const { caller, request } = await prepareRequest(server, route);
    const inputPath = fc.constantFrom(...listInputPaths(route, request));

    await fc.assert(
      fc.asyncProperty(inputPath, badValue, async (path, value) => {
        const response = await sendRequest(
          server,
          caller,
          route,
          replaceValue(request, path, value),
        );

        expect(response.status).toBeLessThan(500);
        if (response.ok) await response.body?.cancel();
        else expect(await response.json()).toHaveProperty('code');
      }),
      { seed: 1, numRuns: RUNS_PER_ROUTE },
    );
  },
);

test.for(routes.filter((route) => route.body))(
  '$operationId refuses an oversized body',
  async (route, { server }) => {
    const { caller, request } = await prepareRequest(server, route);
    const padding = 'x'.repeat(route.bodyLimit ? 20_000_000 : 100_000);

    const response = await sendRequest(
      server,
      caller,
      route,
      replaceValue(request, ['body', 'padding'], padding),
    );

    expect(await response.json()).toMatchObject({ code: 'payload_too_large' });
  },
);
