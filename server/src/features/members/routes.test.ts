import { expect } from 'vitest';
import {
  createTestBusiness,
  createTestMember,
  createTestUser,
} from '../../../test/factories.ts';
import { test } from '../../../test/fixtures.ts';
import {
  createAsOwner,
  getAsOwner,
  sendAsOwner,
} from '../../../test/panel-factories.ts';
import { MONDAY } from '../../../test/time.ts';

async function createBusinessWithMember(server) {
  const business = await createTestBusiness(server);
  const member = await createTestMember(server, business, [
    'agenda',
    'reports',
  ]);
  return { business, member, path: `/members/${member.memberId}` };
}

async function listMemberships(user) {
  return (await user.api.get('/me').expect(200)).body.memberships;
}

test('an invited account gets its permissions at once', async ({ server }) => {
  const business = await createTestBusiness(server);
  const user = await createTestUser(server, { phone: '+905320000000' });

  await createAsOwner(business, '/members', {
    phone: '0532 000 00 00',
    permissions: ['reports', 'agenda', 'agenda'],
  });

  expect(await listMemberships(user)).toEqual([
    {
      businessId: business.id,
      businessName: 'Usta Makas',
      businessType: 'barber',
      isOwner: false,
      permissions: ['agenda', 'reports'],
    },
  ]);
});

test("an invitation never reveals the account's name", async ({ server }) => {
  const business = await createTestBusiness(server);
  const { phone } = await createTestUser(server, { name: 'Gizli İsim' });

  const member = await createAsOwner(business, '/members', {
    phone,
    permissions: ['agenda'],
  });

  expect(
    JSON.stringify([member, await getAsOwner(business, '/members')]),
  ).not.toContain('Gizli');
});

test('the list has the owner first, then invitations under their labels', async ({
  server,
}) => {
  const business = await createTestBusiness(server);

  await createAsOwner(business, '/members', {
    phone: '5320000000',
    name: 'Hakan',
    permissions: ['agenda'],
  });

  expect((await getAsOwner(business, '/members')).items).toMatchObject([
    { name: 'Kemal Usta', isOwner: true, isPending: false },
    { name: 'Hakan', isOwner: false, isPending: true, phone: '+905320000000' },
  ]);
});

test('of simultaneous invitations to one phone, one is saved', async ({
  server,
}) => {
  const business = await createTestBusiness(server);

  const replies = await Promise.all(
    ['0532 000 00 00', '5320000000'].map((phone) =>
      sendAsOwner(business, 'post', '/members', {
        phone,
        permissions: ['agenda'],
      }),
    ),
  );

  expect(replies.map(({ body }) => body.code).sort()).toEqual([
    'member_exists',
    undefined,
  ]);
});

test.for([[['members']], [[]]])(
  'the permissions %j cannot be granted',
  async ([permissions], { server }) => {
    const { business, path } = await createBusinessWithMember(server);

    const { body } = await sendAsOwner(business, 'patch', path, {
      permissions,
    }).expect(400);

    expect(body.fieldErrors).toHaveProperty('permissions');
  },
);

test('a revoked permission is refused on the next request', async ({
  server,
}) => {
  const { business, member, path } = await createBusinessWithMember(server);
  const reportPath = `${business.panelPath}/reports?from=${MONDAY}&to=${MONDAY}`;
  await member.api.get(reportPath).expect(200);

  await sendAsOwner(business, 'patch', path, {
    permissions: ['agenda'],
  }).expect(200);

  expect((await member.api.get(reportPath)).status).toBe(403);
});

test('a removed member loses the business', async ({ server }) => {
  const { business, member, path } = await createBusinessWithMember(server);

  await sendAsOwner(business, 'delete', path).expect(204);

  expect(await listMemberships(member)).toEqual([]);
});

test('a member can leave', async ({ server }) => {
  const { business, member } = await createBusinessWithMember(server);

  await member.api.delete(`${business.panelPath}/membership`).expect(204);

  expect(await listMemberships(member)).toEqual([]);
});

test.for([
  ['be removed', 'delete', '/members/:memberId'],
  ['be restricted', 'patch', '/members/:memberId'],
  ['leave', 'delete', '/membership'],
])('the owner cannot %s', async ([, method, pathPattern], { server }) => {
  const business = await createTestBusiness(server);
  const path = pathPattern.replace(':memberId', business.owner.memberId);

  const { body } = await sendAsOwner(business, method, path, {
    permissions: ['agenda'],
  });

  expect(body.code).toBe('owner_required');
});

test('a transfer makes the member the owner', async ({ server }) => {
  const { business, member } = await createBusinessWithMember(server);

  await sendAsOwner(business, 'put', '/owner', {
    memberId: member.memberId,
  }).expect(204);

  expect(await listMemberships(member)).toMatchObject([
    {
      isOwner: true,
      permissions: expect.arrayContaining(['members', 'catalog']),
    },
  ]);
});

test('after a transfer the previous owner keeps every permission but members', async ({
  server,
}) => {
  const { business, member } = await createBusinessWithMember(server);

  await sendAsOwner(business, 'put', '/owner', {
    memberId: member.memberId,
  }).expect(204);

  expect(await listMemberships(business.owner)).toMatchObject([
    {
      isOwner: false,
      permissions: [
        'agenda',
        'bookings',
        'catalog',
        'hours',
        'customers',
        'reports',
        'notify',
      ],
    },
  ]);
});

test('ownership cannot go to a pending invitation', async ({ server }) => {
  const business = await createTestBusiness(server);
  const { id } = await createAsOwner(business, '/members', {
    phone: '5320000000',
    permissions: ['agenda'],
  });

  const { body } = await sendAsOwner(business, 'put', '/owner', {
    memberId: id,
  });

  expect(body.code).toBe('member_not_signed_up');
});

test('of two simultaneous transfers, the second is refused', async ({
  server,
}) => {
  const { business, member } = await createBusinessWithMember(server);
  const otherMember = await createTestMember(server, business, ['agenda']);

  const replies = await Promise.all(
    [member, otherMember].map(({ memberId }) =>
      sendAsOwner(business, 'put', '/owner', { memberId }),
    ),
  );

  expect(replies.map(({ status }) => status).sort()).toEqual([204, 403]);
});

test('a member who owns 10 businesses cannot receive another', async ({
  server,
}) => {
  const { business, member } = await createBusinessWithMember(server);
  for (let index = 0; index < 10; index += 1) {
    await createTestBusiness(server, { owner: member });
  }

  const { body } = await sendAsOwner(business, 'put', '/owner', {
    memberId: member.memberId,
  });

  expect(body.code).toBe('item_limit_reached');
});
