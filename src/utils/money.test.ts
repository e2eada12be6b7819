import { i18n } from '@/i18n';
import { formatPrice, parsePrice } from './money';

test.each([
  ['tr', '250', 25000],
  ['tr', '250,50', 25050],
  ['tr', '250,5', 25050],
  ['tr', '250.50', 25050],
  ['tr', '1.250', 125000],
  ['tr', '1.250,50', 125050],
  ['tr', ' ₺ 1 250 ', 125000],
  ['tr', '250 tl', 25000],
  ['en', '1,250', 125000],
  ['en', '1,250.50', 125050],
  ['en', '250,50', 25050],
])('in %s, "%s" is %d kuruş', async (locale, text, expectedKurus) => {
  await i18n.changeLanguage(locale);

  expect(parsePrice(text)).toBe(expectedKurus);
});

test.each([
  ['tr', '1,250'],
  ['en', '1.250'],
])('in %s, "%s" is ambiguous', async (locale, text) => {
  await i18n.changeLanguage(locale);

  expect(parsePrice(text)).toBe('ambiguous');
});

test.each(['', 'abc', '-5', '1.2.3', '1.250.50', '1250,505', '1e3'])(
  '"%s" is not a price',
  (text) => {
    expect(parsePrice(text)).toBe('invalid');
  },
);

test.each([
  ['tr', 125050, '₺1.250,50'],
  ['en', 125050, '₺1,250.50'],
  ['tr', 25000, '₺250'],
  ['tr', 5, '₺0,05'],
])('in %s, %d kuruş reads %s', async (locale, kurus, expectedText) => {
  await i18n.changeLanguage(locale);

  expect(formatPrice(kurus)).toBe(expectedText);
});
