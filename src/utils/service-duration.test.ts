import { i18n } from '@/i18n';
import { formatServiceDuration } from './service-duration';

test.each([
  ['Haircut', '60 min'],
  ['600 lira special', '60 min'],
  ['60 minutes', undefined],
])('the duration beside "%s" is %s', async (name, expectedText) => {
  await i18n.changeLanguage('en');

  expect(formatServiceDuration({ name, durationMin: 60 })).toBe(expectedText);
});
