import { parseLocation } from './parse-location';

test.each([
  '40.98, 29.02',
  ' 40.98,29.02 ',
  '40.98 29.02',
  '40,98 29,02',
  '40,98, 29,02',
  '40,98,29,02',
  '40,98; 29,02',
  '(40,9800000, 29,0200000)',
  '40.98° N, 29.02° E',
  '40,98° K, 29,02° D',
  `40°58'48.0"N 29°01'12.0"E`,
  'https://www.google.com/maps/@40.98,29.02,17z',
  'https://maps.google.com/?q=40.98,29.02',
  'google.com.tr/maps/search/40.98,+29.02?entry=tts',
  'https://www.google.com/maps/search/?api=1&query=40.98%2C29.02',
  'https://maps.apple.com/?address=Moda&ll=40.98,29.02&q=Usta%20Makas',
  'https://maps.apple.com/place?coordinate=40.98%2C29.02&name=Usta',
  'Usta Makas\nhttps://maps.google.com/?q=40.98,29.02',
])('reads %s', (text) => {
  expect(parseLocation(text)).toEqual({ lat: 40.98, lng: 29.02 });
});

test("prefers a Google link's pin to the center of its view", () => {
  const link =
    'https://www.google.com/maps/place/Usta/@41.1,28.9,12z/data=!4m6!8m2!3d40.98!4d29.02!16s';

  expect(parseLocation(link)).toEqual({ lat: 40.98, lng: 29.02 });
});

test.each(['-33.87, -70.65', '33.87° S, 70.65° W', '33,87° G, 70,65° B'])(
  'reads %s as south and west',
  (text) => {
    expect(parseLocation(text)).toEqual({ lat: -33.87, lng: -70.65 });
  },
);

test.each([
  [' ', 'empty'],
  ['Kadıköy', 'invalid'],
  ['40,98', 'invalid'],
  ['140.98, 29.02', 'outOfRange'],
  ['https://maps.app.goo.gl/Xy12Ab', 'shortLink'],
  ['https://maps.apple/p/Xy12Ab', 'shortLink'],
  ['https://www.google.com/maps/place/Usta+Makas', 'unreadableLink'],
  ['https://yandex.com.tr/harita/?ll=29.02%2C40.98', 'unreadableLink'],
])('refuses "%s" as %s', (text, expectedError) => {
  expect(parseLocation(text)).toBe(expectedError);
});
