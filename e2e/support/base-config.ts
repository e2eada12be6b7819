import { fileURLToPath } from 'node:url';
import which from 'which';

const APP_PORT = 8099;
const appUrl = process.env.E2E_APP_URL ?? `http://localhost:${APP_PORT}`;

function resolveRootPath(path) {
  return fileURLToPath(new URL(`../../${path}`, import.meta.url));
}

export const PHONE_VIEWPORT = { width: 390, height: 844 };

/** The Playwright settings that the flows and the screenshots share. */
export const baseConfig = {
  globalSetup: resolveRootPath('server/test/global-setup.ts'),
  outputDir: resolveRootPath('test-results'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: appUrl,
    viewport: PHONE_VIEWPORT,
    locale: 'tr-TR',
    // A device outside Istanbul shows that no screen uses the device's zone.
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: ['--disable-quic'],
    },
  },
  webServer: process.env.E2E_APP_URL
    ? undefined
    : {
        command: `npx expo export --platform web && npx sirv dist --single --quiet --port ${APP_PORT}`,
        cwd: resolveRootPath('dev'),
        url: appUrl,
        env: { EXPO_OFFLINE: '1' },
        timeout: 600_000,
      },
};
