import { describe, expect } from 'vitest';
import { routes } from '../src/routes.ts';
import {
  createTestBusiness,
  createTestMember,
  createTestUser,
  postBooking,
} from './factories.ts';
import { test } from './fixtures.ts';
import { createTestBooking } from './panel-factories.ts';
import { PANEL_REQUESTS } from './panel-requests.ts';
import {
  createPopulatedBusiness,
  fillPlaceholders,
  ID_PLACEHOLDER,
} from './populated-business.ts';
import { toInstant, TUESDAY } from './time.ts';

const GRANTABLE_PERMISSIONS = [
  'agenda',
  'bookings',
  'catalog',
  'hours',
  'customers',
  'reports',
  'notify',
];

const panelRoutes = routes.filter(
  ({ path, access }) =>
    path.startsWith('/panel') || !['public', 'user'].includes(access),
);

function getRequestTemplate(route) {
  const { query = {}, body } = PANEL_REQUESTS[route.operationId];
  return { path: route.path, query, body };
}

function sendRequest(caller, route, ids) {
  const { path, query, body } = fillPlaceholders(
    getRequestTemplate(route),
    ids,
  );
  return caller.api[route.method](path).query(query).send(body);
}

test('the table has exactly the panel routes', () => {
  expect(Object.keys(PANEL_REQUESTS).sort()).toEqual(
    panelRoutes.map(({ operationId }) => operationId).sort(),
  );
});

describe.for(
  panelRoutes.filter(({ operationId }) => operationId in PANEL_REQUESTS),
)('$operationId', (route) => {
  const { access, query, body } = PANEL_REQUESTS[route.operationId];
  const permissions = Array.isArray(access) ? access : [];
  const idNames = [
    ...JSON.stringify(getRequestTemplate(route)).matchAll(ID_PLACEHOLDER),
  ]
    .map(([, name]) => name)
    .filter((name) => name !== 'businessId');

  test('has every id field in its table entry', () => {
    const idFields = Object.keys({
      ...route.query?.shape,
      ...route.body?.shape,
    }).filter((field) => /(^id|Id)s?$/.test(field));

    expect(Object.keys({ ...query, ...body })).toEqual(
      expect.arrayContaining(idFields),
    );
  });

  test('refuses callers from outside the business', async ({ server }) => {
    const { ids } = await createPopulatedBusiness(server);
    const stranger = await createTestUser(server);
    const { owner: otherOwner } = await createTestBusiness(server);

    expect({
      noToken: (await sendRequest(server, route, ids)).status,
      stranger: (await sendRequest(stranger, route, ids)).status,
      otherOwner: (await sendRequest(otherOwner, route, ids)).status,
    }).toEqual({ noToken: 401, stranger: 403, otherOwner: 403 });
  });

  if (access !== 'member') {
    test('refuses a member who holds every other permission', async ({
      server,
    }) => {
      const business = await createPopulatedBusiness(server);
      const otherPermissions = GRANTABLE_PERMISSIONS.filter(
        (permission) => !permissions.includes(permission),
      );
      const member = await createTestMember(server, business, otherPermissions);

      const { status } = await sendRequest(member, route, business.ids);

      expect(status).toBe(403);
    });
  }

  test.for([access].flat())('admits %s alone', async (role, { server }) => {
    const business = await createPopulatedBusiness(server);
    const caller =
      role === 'owner'
        ? business.owner
        : await createTestMember(
            server,
            business,
            role === 'member' ? [] : [role],
          );

    const reply = await sendRequest(caller, route, business.ids);

    expect(reply.ok, reply.text).toBe(true);
  });

  test.for(idNames)(
    "does not find another business's %s",
    async (idName, { server }) => {
      const business = await createPopulatedBusiness(server);
      const otherBusiness = await createPopulatedBusiness(server);
      const ids = { ...business.ids, [idName]: otherBusiness.ids[idName] };

      const reply = await sendRequest(business.owner, route, ids);

      expect(reply.body).toMatchObject({ code: 'not_found' });
    },
  );
});

test("no customer reply has another customer's name or phone", async ({
  server,
}) => {
  const business = await createTestBusiness(server);
  const otherCustomer = await createTestUser(server, {
    name: 'Gizli Müşteri',
    phone: '+905441112233',
  });
  const customer = await createTestUser(server);
  const serviceIds = [business.services[0].id];
  const alertStart = toInstant(TUESDAY, '10:00');
  const manualStart = toInstant(TUESDAY, '11:00');
  const { body: otherBooking } = await postBooking(
    otherCustomer,
    business,
    alertStart,
  ).expect(201);
  await createTestBooking(business, manualStart, {
    customerPhone: otherCustomer.phone,
  });
  const replies = [
    await postBooking(customer, business, alertStart).expect(409),
    await postBooking(customer, business, toInstant(TUESDAY, '12:00')).expect(
      201,
    ),
  ];
  for (const start of [alertStart, manualStart]) {
    replies.push(
      await customer.api
        .post('/alerts')
        .send({ businessId: business.id, serviceIds, start })
        .expect(201),
    );
  }
  await otherCustomer.api.delete(`/bookings/${otherBooking.id}`);
  const ids = { businessId: business.id, bookingId: otherBooking.id };
  // The routes that reply with JSON, which leaves out the event stream and photos.
  const readRoutes = routes.filter(
    (route) =>
      route.method === 'get' && route.response && !panelRoutes.includes(route),
  );

  for (const route of readRoutes) {
    const path = route.path.replace(ID_PLACEHOLDER, (_, name) => ids[name]);
    replies.push(
      await customer.api
        .get(path)
        .query({ date: TUESDAY, serviceIds: serviceIds.join() }),
    );
  }

  const replyText = replies.map(({ text }) => text).join();
  expect(replyText).toContain('freed');
  expect(replyText).not.toMatch(/Gizli|5441112233/);
});
