import { defineConfig } from '@playwright/test';
import { baseConfig, PHONE_VIEWPORT } from '../support/base-config.ts';

const VIEWPORTS = [PHONE_VIEWPORT, { width: 320, height: 568 }];
const LOCALES = ['tr', 'en'];

export default defineConfig(baseConfig, {
  testMatch: '*.screens.ts',
  timeout: 600_000,
  globalTeardown: './contact-sheet.ts',
  projects: VIEWPORTS.flatMap((viewport) =>
    LOCALES.map((locale) => ({
      name: `${viewport.width}-${locale}`,
      use: { viewport, locale },
    })),
  ),
});
