import {
  createTestBusiness,
  createTestUser,
  postBooking,
  postManualBooking,
} from '../../server/test/factories.ts';
import { MONDAY, toInstant, TUESDAY } from '../../server/test/time.ts';
import { expect, test } from '../support/fixtures.ts';
import { confirmDialog, exportFile } from './panel-page.ts';

test('staff find a customer, write a note and block further bookings', async ({
  server,
  openApp,
}) => {
  const business = await createTestBusiness(server);
  const customer = await createTestUser(server, { name: 'İsmail Şahin' });
  await postBooking(customer, business, toInstant(MONDAY, '10:00')).expect(201);
  await postManualBooking(business, toInstant(MONDAY, '11:00')).expect(201);
  const page = await openApp({
    user: business.owner,
    business,
    path: '/customers',
  });

  await expect(page.getByText('Burak Işık')).toBeVisible();
  await page.getByRole('searchbox').fill('ismail');
  await expect(page.getByText('Burak Işık')).toBeHidden();
  await page.getByRole('button', { name: 'İsmail Şahin' }).click();

  await page.getByRole('button', { name: 'Not ekle' }).click();
  await page.getByLabel('Özel not').fill('Yanlar 2 numara');
  await page.getByRole('button', { name: 'Kaydet' }).click();
  await expect(
    page.getByRole('button', { name: 'Özel not Yanlar 2 numara' }),
  ).toBeVisible();

  await page.getByRole('switch').click();
  await confirmDialog(page, 'Engelle');
  await expect(page.getByRole('switch')).toBeChecked();
  const refusal = await postBooking(
    customer,
    business,
    toInstant(TUESDAY, '10:00'),
  );
  expect(refusal.body.code).toBe('customer_blocked');
});

test('a booking of the history opens in the agenda', async ({
  server,
  openApp,
}) => {
  const business = await createTestBusiness(server);
  await postManualBooking(business, toInstant(TUESDAY, '11:00')).expect(201);
  const page = await openApp({
    user: business.owner,
    business,
    path: '/customers',
  });

  await page.getByRole('button', { name: 'Burak Işık' }).click();
  await page.getByRole('button', { name: '12 Oca 2027 · 11:00' }).click();

  await expect(page.getByRole('dialog')).toContainText('11:00 – 11:30');
});

test('the customer list is exported with the exact bytes of the server', async ({
  server,
  openApp,
}) => {
  const business = await createTestBusiness(server);
  await postManualBooking(business, toInstant(MONDAY, '11:00')).expect(201);
  const page = await openApp({
    user: business.owner,
    business,
    path: '/customers',
  });

  const file = await exportFile(page, 'Müşterileri dışa aktar');

  const reply = await business.owner.api.get(
    `${business.panelPath}/exports/customers`,
  );
  expect(file.name).toBe('musteriler-2027-01-11.csv');
  expect(file.bytes.toString()).toMatch(/^\uFEFF.*Burak Işık/s);
  expect(file.bytes).toEqual(Buffer.from(reply.text));
});
