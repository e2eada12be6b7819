import { expect } from 'vitest';
import {
  createTestBusiness,
  createTestPitch,
  createTestUser,
} from '../../../test/factories.ts';
import { test } from '../../../test/fixtures.ts';
import {
  createTestBooking,
  sendAsOwner,
} from '../../../test/panel-factories.ts';
import { MONDAY, toInstant, TUESDAY } from '../../../test/time.ts';

const BOOKINGS_PATH = `/exports/bookings?from=${MONDAY}&to=${MONDAY}`;

async function getCsvLines(business, path) {
  const { text } = await sendAsOwner(business, 'get', path).expect(200);
  return text.trimEnd().split('\r\n');
}

test('the customer export is a Turkish Excel file', async ({ server }) => {
  const business = await createTestBusiness(server);
  await createTestBooking(business, toInstant(MONDAY, '10:00'), {
    customerPhone: '5320000000',
    status: 'completed',
    totalKurus: 125050,
  });

  expect(await getCsvLines(business, '/exports/customers')).toEqual([
    '\uFEFFAd;Telefon;Ziyaret;Gelmedi;Toplam harcama (TL);Son ziyaret;Engellendi;Not',
    'Burak Işık;0532 000 00 00;1;0;1250,50;11.01.2027;Hayır;',
  ]);
});

test('the booking export has the business dates of the period, in local time', async ({
  server,
}) => {
  const pitch = await createTestPitch(server);
  await createTestBooking(pitch, toInstant(TUESDAY, '00:30'), {
    customerPhone: '+49 1512 3456789',
  });
  await createTestBooking(pitch, toInstant(TUESDAY, '10:00'));

  expect((await getCsvLines(pitch, BOOKINGS_PATH)).slice(1)).toEqual([
    '11.01.2027;00:30;01:30;Burak Işık;00 49 1512 3456789;Saha 1;60 dakika;2400,00;Onaylı;Elle eklendi',
  ]);
});

test("an export with no rows has its headers, in the caller's language", async ({
  server,
}) => {
  const owner = await createTestUser(server, { locale: 'en' });
  const business = await createTestBusiness(server, { owner });

  expect(await getCsvLines(business, BOOKINGS_PATH)).toEqual([
    '\uFEFFBusiness day;Start;End;Customer;Phone;Staff / pitch;Services;Total (TRY);Status;Source',
  ]);
});

test('an export is a named UTF-8 download', async ({ server }) => {
  const business = await createTestBusiness(server);

  const { headers } = await sendAsOwner(business, 'get', '/exports/customers');

  expect(headers).toMatchObject({
    'content-type': 'text/csv; charset=utf-8',
    'content-disposition': 'attachment; filename=customers.csv',
  });
});

test.for([
  ['=1+1', "'=1+1"],
  ['+1+1', "'+1+1"],
  ['-1+1', "'-1+1"],
  ['@SUM(A1)', "'@SUM(A1)"],
  ['a;=1+1', '"a;=1+1"'],
  ['a\n=1+1', '"a\n=1+1"'],
])(
  'the note %j cannot run as a formula',
  async ([note, expectedCell], { server }) => {
    const business = await createTestBusiness(server);
    const { customerId } = await createTestBooking(
      business,
      toInstant(MONDAY, '10:00'),
    );
    await sendAsOwner(business, 'patch', `/customers/${customerId}`, { note });

    const [, line] = await getCsvLines(business, '/exports/customers');

    expect(line).toBe(`Burak Işık;;0;0;0,00;;Hayır;${expectedCell}`);
  },
);

test('the customer export omits a walk-in without a name', async ({
  server,
}) => {
  const business = await createTestBusiness(server);
  await createTestBooking(business, toInstant(MONDAY, '10:00'), {
    customerName: undefined,
  });

  const [, ...customerLines] = await getCsvLines(
    business,
    '/exports/customers',
  );

  expect(customerLines).toEqual([]);
});
