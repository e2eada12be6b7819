import { expect } from 'vitest';
import { createTestUser } from '../../../test/factories.ts';
import { test } from '../../../test/fixtures.ts';

test('the profile has its defaults and the business time zone', async ({
  server,
}) => {
  const user = await createTestUser(server);

  const { body } = await user.api.get('/me');

  expect(body).toEqual({
    id: user.id,
    phone: user.phone,
    name: 'Ali Demir',
    locale: 'tr',
    notificationsEnabled: true,
    broadcastsEnabled: true,
    createdAt: '2027-01-11T05:00:00.000Z',
    utcOffsetMin: 180,
    memberships: [],
  });
});

test.for([
  { name: 'Ayşe Işık' },
  { locale: 'en' },
  { notificationsEnabled: false },
  { broadcastsEnabled: false },
  {},
])(
  'the change %o leaves the other fields alone',
  async (changes, { server }) => {
    const user = await createTestUser(server);
    const { body: profile } = await user.api.get('/me');

    const { body } = await user.api.patch('/me').send(changes);

    expect(body).toEqual({ ...profile, ...changes });
  },
);

test('a blank name is refused', async ({ server }) => {
  const user = await createTestUser(server);

  const { body } = await user.api.patch('/me').send({ name: '  ' });

  expect(body.fieldErrors).toHaveProperty('name');
});

test('a push token that is not safe in a URL path is refused', async ({
  server,
}) => {
  const user = await createTestUser(server);

  const { body } = await user.api
    .put('/me/push-token')
    .send({ token: 'a/b', platform: 'ios' });

  expect(body.fieldErrors).toHaveProperty('token');
});
