import { test as baseTest, expect } from '@playwright/test';
import { createTestDatabase } from '../../server/test/databases.ts';
import { startTestServer } from '../../server/test/test-server.ts';
import { expectNoSeriousViolations } from './accessibility.ts';

export { expect };

/** The stored session of a user from `createTestUser`. */
async function createStoredSession(user, panelBusinessId) {
  const { body } = await user.api.get('/me').expect(200);
  return {
    token: user.token,
    user: body,
    side: panelBusinessId ? 'panel' : 'customer',
    panelBusinessId: panelBusinessId ?? null,
    pushChoice: 'postponed',
  };
}

function seedLocalStorage(entries) {
  if (localStorage.getItem('devApiUrl')) return;
  for (const [key, value] of Object.entries(entries))
    localStorage.setItem(key, value);
}

export const test = baseTest.extend({
  /** The real API on its own empty database, with the clock at Monday 2027-01-11 08:00. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  server: async ({}, use) => {
    const database = await createTestDatabase(
      process.env.TEST_TEMPLATE_DATABASE,
    );
    const server = await startTestServer(database.url);
    await use(server);
    await server.stop();
    await database.drop();
  },

  /**
   * Opens the app on a new phone, at the server's time: signed out, as `user`,
   * or in the panel of `business`. Each phone's last screen is checked for
   * accessibility, and any uncaught error fails the test.
   */
  openApp: async ({ browser, server }, use) => {
    const pages = [];
    const pageErrors = [];
    await use(
      async ({
        user,
        business,
        path = '/',
        contextOptions,
        session: sessionOverrides,
      } = {}) => {
        const context = await browser.newContext(contextOptions);
        const session = user && {
          ...(await createStoredSession(user, business?.id)),
          ...sessionOverrides,
        };
        await context.clock.setSystemTime(server.clock.now());
        await context.addInitScript(seedLocalStorage, {
          devApiUrl: server.url,
          ...(session && {
            session: JSON.stringify(session),
            locale: session.user.locale,
          }),
        });
        const page = await context.newPage();
        page.on('pageerror', (error) => pageErrors.push(error.stack));
        pages.push(page);
        await page.goto(path);
        return page;
      },
    );
    for (const page of pages) {
      if (!page.isClosed()) await expectNoSeriousViolations(page, page.url());
      await page.context().close();
    }
    expect(pageErrors).toEqual([]);
  },
});
