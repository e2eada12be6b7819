import {
  createTestBooking,
  createTestManualBooking,
  insertHoliday,
  listNoticeEvents,
} from '../../server/test/booking-factories.ts';
import {
  createTestBusiness,
  createTestMember,
  createTestPitch,
} from '../../server/test/factories.ts';
import {
  FRIDAY,
  MONDAY,
  SATURDAY,
  THURSDAY,
  toInstant,
  WEDNESDAY,
} from '../../server/test/time.ts';
import {
  createBusyBusiness,
  dragBlock,
  getBlock,
  swipe,
} from '../support/agenda.ts';
import { expect, test } from '../support/fixtures.ts';

const HOUR_HEIGHT = 104;

function openAgenda(openApp, business, user = business.owner) {
  return openApp({ user, business, path: '/agenda' });
}

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

test('staff mark a no-show and correct it to completed', async ({
  server,
  openApp,
}) => {
  const business = await createTestBusiness(server);
  await createTestBooking(server, business, toInstant(MONDAY, '15:00'));
  server.clock.setTime(MONDAY, '15:10');
  const page = await openAgenda(openApp, business);
  const block = getBlock(page, 'Ali Demir');
  await expect(page.getByRole('timer')).toBeInViewport();

  await block.click();
  await getButton(page, 'Gelmedi').click();
  await expect(block).toHaveAccessibleName(/Gelmedi/);

  await block.click();
  await expect(page.getByText('0 ziyaret · 1 kez gelmedi')).toBeVisible();
  await getButton(page, 'Tamamlandı').click();
  await expect(block).toHaveAccessibleName(/Tamamlandı/);
});

test('an open agenda shows a booking from another phone, and staff cancel it', async ({
  server,
  openApp,
}) => {
  const business = await createTestBusiness(server);
  const page = await openAgenda(openApp, business);
  await expect(page.getByText('Randevu yok')).toBeVisible();

  const { user } = await createTestBooking(
    server,
    business,
    toInstant(MONDAY, '10:00'),
  );
  await getBlock(page, 'Ali Demir').click();
  await getButton(page, 'İptal et').click();
  await getButton(page, 'Randevuyu iptal et').click();

  await expect(page.getByText('Randevu yok')).toBeVisible();
  expect(await listNoticeEvents(server, user)).toHaveLength(2);
});

test('a drag moves a booking to a free time of another barber, but not to a taken one', async ({
  server,
  openApp,
}) => {
  const business = await createTestBusiness(server, {
    resourceNames: ['Emre', 'Hakan'],
  });
  await createTestBooking(server, business, toInstant(MONDAY, '10:00'));
  await createTestManualBooking(business, toInstant(MONDAY, '11:00'));
  const page = await openAgenda(openApp, business);
  const block = getBlock(page, 'Ali Demir');

  await dragBlock(page, block, { x: 0, y: HOUR_HEIGHT });
  await page.mouse.up();
  await getButton(page, 'Taşı').click();
  await expect(page.getByText('Bu saat az önce doldu')).toBeVisible();
  await expect(page.getByTestId('dragged-block')).toBeHidden();
  await expect(block).toHaveAccessibleName(/10:00 – 10:30, Emre/);

  await dragBlock(page, block, { x: 170, y: 1.25 * HOUR_HEIGHT });
  await page.mouse.up();
  await getButton(page, 'Taşı').click();
  await expect(block).toHaveAccessibleName(/11:15 – 11:45, Hakan/);
});

test('a drag held at the edge scrolls to the twelfth barber', async ({
  server,
  openApp,
}) => {
  const page = await openAgenda(openApp, await createBusyBusiness(server));

  await dragBlock(page, getBlock(page, 'Müşteri 25'), { x: 275, y: 0 });
  await expect(getHeading(page, 'Oğuz')).toBeInViewport({ ratio: 0.9 });
  await page.mouse.up();

  await expect(page.getByText('Yeni: 10:00 · Oğuz')).toBeVisible();
});

test('swipes change the day and the week, and an empty cell starts a booking', async ({
  server,
  openApp,
}) => {
  const business = await createTestBusiness(server);
  const page = await openAgenda(openApp, business);
  await expect(getHeading(page, 'Emre')).toBeVisible();

  await swipe(page, 'right');
  await expect(getHeading(page, '10 Ocak Pazar')).toBeVisible();
  await expect(page.getByText('İşletme kapalı')).toBeVisible();

  await swipe(page, 'left');
  await expect(getHeading(page, '11 Ocak Pazartesi')).toBeVisible();

  const weekStrip = await page.getByRole('radio').first().boundingBox();
  await swipe(page, 'left', weekStrip.y + 20);
  await expect(getHeading(page, '18 Ocak Pazartesi')).toBeVisible();

  const hourLabel = await page.getByText('11:00').boundingBox();
  await page.mouse.click(200, hourLabel.y + 0.75 * HOUR_HEIGHT);
  await expect(page).toHaveURL(
    ({ pathname, searchParams }) =>
      pathname === '/manual-booking' &&
      searchParams.get('start') === toInstant('2027-01-18', '11:30'),
  );

  await getButton(page, 'Geri').click();
  await expect(getHeading(page, '18 Ocak Pazartesi')).toBeVisible();
});

test('a tap at the edge of a 15-minute block, or just outside it, opens that booking', async ({
  server,
  openApp,
}) => {
  const business = await createTestBusiness(server, {
    slotStepMin: 15,
    services: [{ name: 'Ense tıraşı', durationMin: 15, priceKurus: 10000 }],
  });
  await createTestBooking(server, business, toInstant(MONDAY, '10:00'));
  await createTestManualBooking(business, toInstant(MONDAY, '10:15'));
  const page = await openAgenda(openApp, business);
  const block = getBlock(page, 'Ali Demir');
  const customerLink = page.getByRole('link', { name: /^Ali Demir/ });

  await block.click({ position: { x: 100, y: 30 } });
  await expect(customerLink).toBeVisible();

  await page.reload();
  await block.hover();
  const { x, y } = await block.boundingBox();
  await page.mouse.click(x + 100, y - 4);
  await expect(customerLink).toBeVisible();
});

test('at 01:00 a pitch is still on the day that it opened', async ({
  server,
  openApp,
}) => {
  const pitch = await createTestPitch(server);
  await createTestManualBooking(pitch, toInstant(SATURDAY, '01:00'));
  server.clock.setTime(SATURDAY, '01:00');

  const page = await openAgenda(openApp, pitch);

  await expect(getHeading(page, '15 Ocak Cuma')).toBeVisible();
  await expect(getBlock(page, 'Burak Işık')).toBeInViewport();
});

test('a member with only the agenda permission can read a booking but not change it', async ({
  server,
  openApp,
}) => {
  const business = await createTestBusiness(server);
  const member = await createTestMember(server, business, ['agenda']);
  await createTestBooking(server, business, toInstant(MONDAY, '10:00'));
  const page = await openAgenda(openApp, business, member);

  await getBlock(page, 'Ali Demir').click();

  await expect(page.getByText('İlk ziyaret')).toBeVisible();
  await expect(getButton(page, 'Ara')).toBeVisible();
  await expect(
    page.getByRole('button', {
      name: /^(Randevu ekle|Tamamlandı|Taşı|Düzenle|İptal et)$/,
    }),
  ).toHaveCount(0);
});

test('a week closed from Monday to Wednesday loads, filters by barber and opens a day', async ({
  server,
  openApp,
}) => {
  const business = await createTestBusiness(server, {
    resourceNames: ['Emre', 'Hakan'],
  });
  await insertHoliday(server, business, MONDAY, WEDNESDAY);
  await createTestManualBooking(business, toInstant(THURSDAY, '10:00'));
  await createTestManualBooking(business, toInstant(FRIDAY, '10:00'), {
    resourceId: business.resources[1].id,
  });
  const page = await openApp({
    user: business.owner,
    business,
    path: '/calendar',
  });
  await expect(getButton(page, '13 Ocak Çarşamba, Kapalı')).toBeVisible();
  await expect(page.getByText('2 randevu')).toBeVisible();

  await page.getByRole('radio', { name: 'Emre' }).click();
  await expect(page.getByText('1 randevu')).toBeVisible();

  await getButton(page, '14 Ocak Perşembe, 1 randevu').click();
  await expect(getHeading(page, '14 Ocak Perşembe')).toBeVisible();
  await expect(getBlock(page, 'Burak Işık')).toBeVisible();
});
