import {
  createTestBusiness,
  createTestPitch,
  createTestUser,
  createWeeklyHours,
  postBooking,
} from '../../server/test/factories.ts';
import {
  MONDAY,
  SATURDAY,
  toInstant,
  TUESDAY,
} from '../../server/test/time.ts';
import { expect, test } from '../support/fixtures.ts';
import {
  createPitchWithEveningPrice,
  expectBookingCard,
  getButton,
  getFreeSlot,
  getFreeSlots,
  getGridPath,
  getTakenSlot,
  openSummary,
  selectDate,
} from './booking-page.ts';

/** Counts the taps that the page receives; resolves with the function that reads the count. */
async function startTapCounter(page) {
  await page.evaluate(() => {
    window.tapCount = 0;
    document.addEventListener(
      'pointerdown',
      () => (window.tapCount += 1),
      true,
    );
  });
  return () => page.evaluate(() => window.tapCount);
}

test('acceptance check 3: Monday has slots from 09:00 to 18:30 in 30-minute steps', async ({
  server,
  openApp,
}) => {
  const business = await createTestBusiness(server);
  const user = await createTestUser(server);
  const page = await openApp({ user, path: getGridPath(business) });

  await selectDate(page, '11 Ocak Pazartesi');

  // prettier-ignore
  await expect(getFreeSlots(page)).toHaveText([
    '09:00', '09:30', '10:00', '10:30', '11:00', '11:30', '12:00', '12:30', '13:00', '13:30',
    '14:00', '14:30', '15:00', '15:30', '16:00', '16:30', '17:00', '17:30', '18:00', '18:30',
  ]);
});

test('acceptance check 4: two services total ₺400 and 60 minutes, and are confirmed with a notice', async ({
  server,
  openApp,
}) => {
  const business = await createTestBusiness(server);
  const user = await createTestUser(server);
  const page = await openApp({ user, path: `/book/${business.id}` });

  await page.getByRole('checkbox', { name: 'Saç kesimi' }).click();
  await page.getByRole('checkbox', { name: 'Sakal tıraşı' }).click();
  await getButton(page, 'Devam').click();
  await openSummary(page, '14:30');
  await expect(page.getByText('14:30 – 15:30 · 60 dk')).toBeVisible();
  await expect(page.getByText('₺400')).toBeVisible();
  await getButton(page, 'Onayla').click();

  await expect(page.getByRole('status')).toHaveText('Randevun onaylandı');
  await expectBookingCard(page, '14:30 – 15:30');
  await page.getByRole('tab', { name: 'Bildirimler' }).click();
  await expect(
    page.getByRole('button', { name: /Okunmadı.*onay.*14:30/i }),
  ).toBeVisible();
});

test('acceptance check 5: of two simultaneous confirmations, one succeeds and one sees "Slot just taken"', async ({
  server,
  openApp,
}) => {
  const business = await createTestBusiness(server);
  const pages = [];
  const heldRoutes = [];
  for (const name of ['Ali Demir', 'Can Öz']) {
    const user = await createTestUser(server, { name });
    const page = await openApp({ user, path: getGridPath(business) });
    await openSummary(page, '14:00');
    await page.route(`${server.url}/bookings`, (route) =>
      heldRoutes.push(route),
    );
    pages.push(page);
  }

  for (const page of pages) await getButton(page, 'Onayla').click();
  await expect.poll(() => heldRoutes.length).toBe(2);
  await Promise.all(heldRoutes.map((route) => route.continue()));

  const getOutcome = (page) =>
    page.getByText(/^(Bu saat az önce doldu|Yaklaşan \(1\))$/).textContent();
  const outcomes = await Promise.all(pages.map(getOutcome));
  expect(outcomes.toSorted()).toEqual([
    'Bu saat az önce doldu',
    'Yaklaşan (1)',
  ]);
  const refusedPage = pages[outcomes.indexOf('Bu saat az önce doldu')];
  await getButton(refusedPage, 'Boşalırsa haber ver').click();
  await expect(
    refusedPage.getByText('Bu saat için alarmın kurulu'),
  ).toBeVisible();
});

test('acceptance check 10: a full-day closure empties the grid and says "Closed"', async ({
  server,
  openApp,
}) => {
  const business = await createTestBusiness(server);
  await business.owner.api
    .post(`${business.panelPath}/closures`)
    .send({ startDate: TUESDAY, endDate: TUESDAY, reason: 'Bayram' })
    .expect(201);
  const user = await createTestUser(server);
  const page = await openApp({ user, path: getGridPath(business) });

  await selectDate(page, '12 Ocak Salı');

  await expect(page.getByRole('heading', { name: 'Kapalı' })).toBeVisible();
  await expect(getFreeSlots(page)).toHaveCount(0);
});

const SHORTEST_PATHS = [
  {
    type: 'barber',
    createBusiness: createTestBusiness,
    resourceNames: ['Emre', 'Hakan'],
    buttonNames: ['Randevu al', 'Saç kesimi ile devam et'],
    expectedCard: /11:00 – 11:30.*Hakan/,
    expectedTapCount: 7,
  },
  {
    type: 'barber',
    createBusiness: createTestBusiness,
    resourceNames: ['Emre', 'Hakan'],
    buttonNames: ['Seç: Saç kesimi', 'Devam'],
    expectedCard: /11:00 – 11:30.*Hakan/,
    expectedTapCount: 7,
  },
  {
    type: 'pitch',
    createBusiness: createTestPitch,
    resourceNames: ['Saha 1', 'Saha 2'],
    buttonNames: ['Seç: 90 dakika'],
    expectedCard: /11:00 – 12:30.*Saha 2/,
    expectedTapCount: 6,
  },
];

for (const path of SHORTEST_PATHS) {
  test(`a chosen ${path.type} is booked from Discover through "${path.buttonNames[0]}" in ${path.expectedTapCount} taps`, async ({
    server,
    openApp,
  }) => {
    const { resourceNames } = path;
    const business = await path.createBusiness(server, { resourceNames });
    const page = await openApp({ user: await createTestUser(server) });
    const getTapCount = await startTapCounter(page);

    await page
      .getByRole('button', { name: new RegExp(`^${business.name}`) })
      .click();
    for (const name of path.buttonNames) await getButton(page, name).click();
    await page.getByRole('radio', { name: resourceNames[1] }).click();
    await openSummary(page, '11:00');
    await getButton(page, 'Onayla').click();

    await expectBookingCard(page, path.expectedCard);
    expect(await getTapCount()).toBe(path.expectedTapCount);
  });
}

test("a match past midnight is on Friday's grid and dated Saturday", async ({
  server,
  openApp,
}) => {
  const pitch = await createTestPitch(server);
  const user = await createTestUser(server);
  const page = await openApp({ user, path: getGridPath(pitch) });

  await selectDate(page, '15 Ocak Cuma');
  await expect(getFreeSlots(page)).toHaveCount(31);
  await openSummary(page, '01:00');
  await expect(page.getByText('16 Ocak Cumartesi')).toBeVisible();
  await getButton(page, 'Onayla').click();

  await expectBookingCard(page, '01:00 – 02:00 · Cuma gecesi');
  const { body } = await user.api.get('/bookings');
  expect(body.items[0].start).toBe(toInstant(SATURDAY, '01:00'));
});

test("a price rule's slots show and charge its price", async ({
  server,
  openApp,
}) => {
  const pitch = await createPitchWithEveningPrice(server);
  const user = await createTestUser(server);
  const page = await openApp({ user, path: getGridPath(pitch) });

  await expect(getFreeSlot(page, '18:30')).toContainText('₺2.400');
  await expect(getFreeSlot(page, '19:00')).toContainText('₺3.000');
  await openSummary(page, '19:00');
  await getButton(page, 'Onayla').click();

  await expectBookingCard(page, /₺3\.000.*19:00 – 20:00/);
});

test("the grid follows a barber's own hours and break", async ({
  server,
  openApp,
}) => {
  const business = await createTestBusiness(server, {
    resourceNames: ['Emre', 'Hakan'],
  });
  await business.owner.api
    .put(`${business.panelPath}/resources/${business.resources[1].id}/hours`)
    .send({
      weeklyHours: createWeeklyHours('12:00', '15:00', [1]),
      breaks: [
        {
          weekdays: [1],
          startTime: '13:00',
          endTime: '14:00',
          label: 'Öğle arası',
        },
      ],
    })
    .expect(200);
  const user = await createTestUser(server);
  const page = await openApp({ user, path: getGridPath(business) });

  await page.getByRole('radio', { name: 'Hakan' }).click();

  await expect(getFreeSlots(page)).toHaveText([
    '12:00',
    '12:30',
    '14:00',
    '14:30',
  ]);
});

test('an open grid shows a slot as taken once another phone books it', async ({
  server,
  openApp,
}) => {
  const business = await createTestBusiness(server);
  const user = await createTestUser(server);
  const otherUser = await createTestUser(server);
  const page = await openApp({ user, path: getGridPath(business) });
  await getFreeSlot(page, '10:00').click();

  await postBooking(otherUser, business, toInstant(MONDAY, '10:00')).expect(
    201,
  );

  await expect(getTakenSlot(page, '10:00')).toBeVisible();
  await expect(getButton(page, 'Devam')).toBeDisabled();
});

test('a phone in Berlin books and shows 19:00 in Istanbul time', async ({
  server,
  openApp,
}) => {
  const pitch = await createTestPitch(server);
  const user = await createTestUser(server);
  const page = await openApp({
    user,
    path: getGridPath(pitch),
    contextOptions: { timezoneId: 'Europe/Berlin' },
  });

  await openSummary(page, '19:00');
  await expect(page.getByText('19:00 – 20:00')).toBeVisible();
  await getButton(page, 'Onayla').click();

  await expectBookingCard(page, '19:00 – 20:00');
  const { body } = await user.api.get('/bookings');
  expect(body.items[0].start).toBe('2027-01-11T16:00:00.000Z');
  await page.getByRole('tab', { name: 'Bildirimler' }).click();
  await expect(
    page.getByRole('button', { name: /Okunmadı.*19:00/i }),
  ).toBeVisible();
});

test('a retry after a lost reply confirms the same single booking', async ({
  server,
  openApp,
}) => {
  const business = await createTestBusiness(server);
  const user = await createTestUser(server);
  const page = await openApp({ user, path: getGridPath(business) });
  await openSummary(page, '14:00');
  await page.route(
    `${server.url}/bookings`,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await getButton(page, 'Onayla').click();
  await getButton(page, 'Tekrar dene').click();

  await expectBookingCard(page, '14:00 – 14:30');
  await expect(page.getByRole('tab', { name: 'Yaklaşan (1)' })).toBeVisible();
});
