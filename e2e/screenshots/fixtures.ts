import { createRequire } from 'node:module';
import { createInstance } from 'i18next';
import { DEMO_LOGINS, seedDemoData } from '../../server/dev/demo/seed.ts';
import { signInTestUser } from '../../server/test/factories.ts';
import { MONDAY } from '../../server/test/time.ts';
import { expectNoSeriousViolations } from '../support/accessibility.ts';
import { test as flowTest } from '../support/fixtures.ts';
import { OUTPUT_DIRECTORY } from './contact-sheet.ts';

export { expect } from '@playwright/test';

// Node treats the app's source as CommonJS.
const require = createRequire(import.meta.url);
const { en } = require('../../src/i18n/en/index.ts');
const { tr } = require('../../src/i18n/tr/index.ts');

/** A name of the longest allowed length. */
export const LONGEST_NAME =
  'Muhammed Abdurrahman Şerafettin Karamustafaoğulları Gökdoğan';

export const test = flowTest.extend({
  /** The app's translate function in the project's language. */
  t: async ({ locale }, use) => {
    const resources = { tr: { translation: tr }, en: { translation: en } };
    await use(
      await createInstance().init({
        lng: locale,
        resources,
        interpolation: { escapeValue: false },
      }),
    );
  },

  /** Loads the demo data at Monday 11:51; yields a signed-in user per demo role, with their `business` if any. */
  demo: async ({ server, locale }, use) => {
    server.clock.setTime(MONDAY, '11:51');
    await seedDemoData(server.context);
    await server.db.updateTable('users').set({ locale }).execute();
    const usersByRole = {};
    for (const { role, phone } of DEMO_LOGINS) {
      const row = await server.db
        .selectFrom('users')
        .selectAll()
        .where('phone', '=', phone)
        .executeTakeFirstOrThrow();
      const user = await signInTestUser(server, row);
      const [membership] = (await user.api.get('/me')).body.memberships;
      usersByRole[role] = {
        user,
        business: membership && { id: membership.businessId },
      };
    }
    await use(usersByRole);
  },

  /** Saves the page in light and dark, and checks its accessibility in both. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  capture: async ({}, use, { project }) => {
    await use(async (page, stateName) => {
      // A phone has no hover state.
      await page.mouse.move(0, 0);
      // react-native-web can miss a change of color scheme during a render.
      await waitForStableLayout(page);
      for (const colorScheme of ['dark', 'light']) {
        await page.emulateMedia({ colorScheme });
        await waitForStableLayout(page);
        const fileName = `${stateName}.${project.name}-${colorScheme}.png`;
        await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${fileName}` });
        await expectNoSeriousViolations(page, fileName);
      }
    });
  },
});

function waitForStableLayout(page) {
  return page.evaluate(async () => {
    let stableFrameCount = 0;
    let previousHtml;
    for (let frame = 0; frame < 120 && stableFrameCount < 8; frame += 1) {
      await new Promise(requestAnimationFrame);
      const html = document.body.innerHTML;
      stableFrameCount = html === previousHtml ? stableFrameCount + 1 : 0;
      previousHtml = html;
    }
  });
}
