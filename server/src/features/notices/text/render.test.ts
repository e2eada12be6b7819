import { expect, test } from 'vitest';
import { NOTICE_KIND_BY_EVENT } from '../notice-params.ts';
import { renderNoticeText } from './render.ts';

const PARAMS = {
  businessName: 'Moda Arena',
  start: '2027-01-15T21:30:00.000Z',
  previousStart: '2027-01-15T16:00:00.000Z',
  customerName: '',
  resourceName: 'Saha 1',
};

const TRANSLATED_EVENTS = Object.keys(NOTICE_KIND_BY_EVENT).filter(
  (event) => event !== 'broadcast',
);

test.each(TRANSLATED_EVENTS)(
  '%s names the local time in both languages',
  (event) => {
    const params = { ...PARAMS, event, totalKurus: 100 };

    expect(renderNoticeText(params, 'tr').body).toMatch(/Cumartesi,? 00:30/);
    expect(renderNoticeText(params, 'en').body).toMatch(/Saturday.* at 00:30/);
  },
);

test.each([
  ['tr', 125050, '₺1.250,50'],
  ['en', 125050, '₺1,250.50'],
  ['tr', 25000, '₺250'],
])('in %s, %i kuruş reads %s', (locale, totalKurus, expectedPrice) => {
  const { body } = renderNoticeText(
    { ...PARAMS, event: 'booking_updated', totalKurus },
    locale,
  );

  expect(body.split(' ').at(-1)).toBe(expectedPrice);
});

test.each([
  [true, 'Part of your slot is free'],
  [false, 'A booking changed, but your slot is not free'],
])(
  'with hasFreeTime %s, a slot that is not fully free reads: %s',
  (hasFreeTime, expectedTitle) => {
    const { title } = renderNoticeText(
      { ...PARAMS, event: 'slot_freed', isFullyFree: false, hasFreeTime },
      'en',
    );

    expect(title).toBe(expectedTitle);
  },
);

test('a deleted customer has a neutral name', () => {
  const { body } = renderNoticeText(
    { ...PARAMS, event: 'customer_cancelled' },
    'tr',
  );

  expect(body).toMatch(/^Bir müşteri · Saha 1/);
});
