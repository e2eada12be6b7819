import supertest from 'supertest';
import { createSession } from '../src/features/auth/sessions.ts';
import { permissionSchema } from '../src/http/access.ts';

const FIRST_EFFECTIVE_DATE = '2020-01-01';
let phoneCount = 0;

export function createTestPhone() {
  phoneCount += 1;
  return `+90533${String(phoneCount).padStart(7, '0')}`;
}

export function createWeeklyHours(open, close, days = [0, 1, 2, 3, 4, 5, 6]) {
  return days.map((day) => ({ day, open, close }));
}

function insertRow(server, table, values) {
  return server.db
    .insertInto(table)
    .values(values)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** A signed-in user; `api` sends their token. */
export async function createTestUser(server, overrides = {}) {
  const createdAt = server.clock.now();
  const user = await insertRow(server, 'users', {
    phone: createTestPhone(),
    name: 'Ali Demir',
    createdAt,
    ...overrides,
  });
  return signInTestUser(server, user);
}

export async function signInTestUser(server, user) {
  const token = await createSession(server.db, user.id, server.clock.now());
  const api = supertest.agent(server.url).auth(token, { type: 'bearer' });
  return { ...user, token, api };
}

export async function createTestMember(server, business, permissions, user) {
  const memberUser =
    user ?? (await createTestUser(server, { name: 'Selin Kaya' }));
  const member = await insertRow(server, 'members', {
    businessId: business.id,
    userId: memberUser.id,
    phone: memberUser.phone,
    permissions,
    createdAt: server.clock.now(),
  });
  return { ...memberUser, memberId: member.id };
}

/** By default a barbershop open Monday to Saturday 09:00–19:00, with one barber and two 30-minute services. */
export async function createTestBusiness(server, options = {}) {
  const {
    owner = await createTestUser(server, { name: 'Kemal Usta' }),
    weeklyHours = createWeeklyHours('09:00', '19:00', [1, 2, 3, 4, 5, 6]),
    resourceNames = ['Emre'],
    services: serviceValues = [
      { name: 'Saç kesimi', durationMin: 30, priceKurus: 25000 },
      { name: 'Sakal tıraşı', durationMin: 30, priceKurus: 15000 },
    ],
    ...overrides
  } = options;
  const business = await insertRow(server, 'businesses', {
    ownerId: owner.id,
    type: 'barber',
    name: 'Usta Makas',
    phone: '+902163450000',
    address: 'Moda Caddesi No: 48',
    district: 'Kadıköy',
    lat: 40.9833,
    lng: 29.0256,
    slotStepMin: 30,
    createdAt: server.clock.now(),
    ...overrides,
  });
  const businessId = business.id;
  await insertRow(server, 'hoursVersions', {
    businessId,
    effectiveDate: FIRST_EFFECTIVE_DATE,
    weeklyHours: JSON.stringify(weeklyHours),
  });

  const resources = [];
  for (const [sortOrder, name] of resourceNames.entries()) {
    const kind = business.type === 'pitch' ? 'pitch' : 'staff';
    const resource = await insertRow(server, 'resources', {
      businessId,
      name,
      kind,
      sortOrder,
    });
    await insertRow(server, 'resourceVersions', {
      resourceId: resource.id,
      effectiveDate: FIRST_EFFECTIVE_DATE,
      active: true,
    });
    resources.push(resource);
  }

  const services = [];
  const resourceIds = resources.map(({ id }) => id);
  for (const [sortOrder, values] of serviceValues.entries()) {
    services.push(
      await insertRow(server, 'services', {
        businessId,
        sortOrder,
        resourceIds,
        ...values,
      }),
    );
  }

  return {
    ...business,
    owner: await createTestMember(
      server,
      business,
      permissionSchema.options,
      owner,
    ),
    resources,
    services,
    panelPath: `/panel/businesses/${businessId}`,
  };
}

/** One pitch, open every day 10:00–02:00, with 60- and 90-minute matches. */
export function createTestPitch(server, options = {}) {
  return createTestBusiness(server, {
    type: 'pitch',
    name: 'Moda Arena',
    weeklyHours: createWeeklyHours('10:00', '02:00'),
    resourceNames: ['Saha 1'],
    services: [
      { name: '60 dakika', durationMin: 60, priceKurus: 240000 },
      { name: '90 dakika', durationMin: 90, priceKurus: 330000 },
    ],
    ...options,
  });
}

/** Sends POST /bookings, by default for the business's first service and any resource. */
export function postBooking(user, business, start, overrides = {}) {
  return user.api.post('/bookings').send({
    businessId: business.id,
    serviceIds: [business.services[0].id],
    start,
    ...overrides,
  });
}

/** Sends a manual booking as the owner, by default for the first service and resource. */
export function postManualBooking(business, start, overrides = {}) {
  return business.owner.api.post(`${business.panelPath}/bookings`).send({
    customerName: 'Burak Işık',
    serviceIds: [business.services[0].id],
    resourceId: business.resources[0].id,
    start,
    ...overrides,
  });
}
