import {
  createTestBusiness,
  createTestPitch,
  createTestUser,
} from '../../server/test/factories.ts';
import { expect, test } from '../support/fixtures.ts';

const MODA = { latitude: 40.9833, longitude: 29.0256 };

/** By name: Ada, Işık, İsmail. By distance from Moda: İsmail, Işık, Ada. */
async function createThreeBusinesses(server) {
  await createTestBusiness(server, {
    name: 'Ada Berber',
    district: 'Sarıyer',
    lat: 41.1633,
  });
  await createTestPitch(server, {
    name: 'Işık Arena',
    district: 'Üsküdar',
    lat: 41.0193,
  });
  await createTestBusiness(server, { name: 'İsmail Usta', lat: 40.9869 });
}

/** The list recycles its rows, so document order is not display order. */
function listCardNames(page) {
  return page
    .getByRole('button', { name: /İlk boş saat/ })
    .evaluateAll((cards) =>
      cards
        .sort(
          (first, second) =>
            first.getBoundingClientRect().y - second.getBoundingClientRect().y,
        )
        .map((card) => card.ariaLabel.split(',')[0]),
    );
}

function expectCards(page, expectedNames) {
  return expect.poll(() => listCardNames(page)).toEqual(expectedNames);
}

test('search ignores Turkish case and diacritics, and combines with the type filter', async ({
  server,
  openApp,
}) => {
  await createThreeBusinesses(server);
  const page = await openApp({ user: await createTestUser(server) });

  for (const [search, expectedName] of [
    ['ismail', 'İsmail Usta'],
    ['ISIK', 'Işık Arena'],
    ['kadikoy', 'İsmail Usta'],
  ]) {
    await page.getByRole('searchbox').fill(search);
    await expectCards(page, [expectedName]);
  }

  await page.getByRole('radio', { name: 'Halı saha' }).click();
  await expect(page.getByText('Sonuç bulunamadı')).toBeVisible();

  await page.getByRole('searchbox').clear();
  await expectCards(page, ['Işık Arena']);
});

test('near me sorts by distance, which the business screen also shows', async ({
  server,
  openApp,
}) => {
  await createThreeBusinesses(server);
  const page = await openApp({
    user: await createTestUser(server),
    contextOptions: { geolocation: MODA, permissions: ['geolocation'] },
  });

  await page.getByRole('checkbox', { name: 'Yakınımda' }).click();
  await expectCards(page, ['İsmail Usta', 'Işık Arena', 'Ada Berber']);

  await page.getByRole('button', { name: /^İsmail Usta/ }).click();
  await expect(page.getByText('Moda Caddesi No: 48')).toBeVisible();
  await expect(
    page.getByText('Kadıköy · 0,4 km').filter({ visible: true }),
  ).toBeVisible();
});

test('with location denied, the list stays sorted by name', async ({
  server,
  openApp,
}) => {
  await createThreeBusinesses(server);
  const page = await openApp({
    user: await createTestUser(server),
    contextOptions: { permissions: [] },
  });

  await page.getByRole('checkbox', { name: 'Yakınımda' }).click();

  await expect(page.getByText('Konum izni kapalı')).toBeVisible();
  await expectCards(page, ['Ada Berber', 'Işık Arena', 'İsmail Usta']);
});

test('scrolling loads the next page', async ({ server, openApp }) => {
  const user = await createTestUser(server);
  for (let number = 10; number <= 34; number += 1) {
    await createTestBusiness(server, { owner: user, name: `Berber ${number}` });
  }
  const page = await openApp({ user });
  await page.getByRole('button', { name: /^Berber 10/ }).hover();

  await expect
    .poll(async () => {
      await page.mouse.wheel(0, 3000);
      return listCardNames(page);
    })
    .toContain('Berber 34');
});

test('a favorite moves to the top until it is removed', async ({
  server,
  openApp,
}) => {
  await createThreeBusinesses(server);
  const page = await openApp({ user: await createTestUser(server) });
  const heart = page.getByRole('checkbox', { name: 'Favori: Işık Arena' });

  await heart.click();
  await expectCards(page, ['Işık Arena', 'Ada Berber', 'İsmail Usta']);

  await page.getByRole('button', { name: /^Işık Arena/ }).click();
  await expect(page.getByText('Maç süreleri')).toBeVisible();
  await heart.click();
  await page.getByRole('button', { name: 'Geri' }).click();
  await expectCards(page, ['Ada Berber', 'Işık Arena', 'İsmail Usta']);
});

test('a link opens its business, and back leads to Discover', async ({
  server,
  openApp,
}) => {
  const business = await createTestBusiness(server);
  const page = await openApp({
    user: await createTestUser(server),
    path: `/business/${business.id}`,
  });

  await expect(page.getByRole('heading', { name: 'Usta Makas' })).toBeVisible();
  await expect(page.getByText('Kapalı · Açılış: Bugün 09:00')).toBeVisible();

  await page.getByRole('button', { name: 'Geri' }).click();
  await expectCards(page, ['Usta Makas']);
});
