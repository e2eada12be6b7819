import {
  createAgendaBooking,
  createAgendaDay,
  createAgendaResource,
  toInstant,
} from '@test/agenda-factories';
import { TEST_USER } from '@test/render-screen';
import { startSession } from '@/services/session/session-store';
import { createDayLayout } from './day-layout';

const VIEWPORT_WIDTH = 340;

function layOutDay(overrides) {
  return createDayLayout(
    createAgendaDay('2027-01-11', overrides),
    VIEWPORT_WIDTH,
    1,
  );
}

function createBooking(startTime, endTime) {
  return createAgendaBooking({
    start: toInstant(startTime),
    end: toInstant(endTime),
  });
}

beforeEach(() => startSession('test-token', TEST_USER));

test.each([
  [1, 340],
  [4, 85],
  [12, 97],
])('%i resources get columns of %i points', (length, expectedWidth) => {
  const resources = Array.from({ length }, (_, index) =>
    createAgendaResource(`Barber ${index}`),
  );

  expect(layOutDay({ resources }).columnWidth).toBe(expectedWidth);
});

test('a 15-minute booking gets a block of 32 points', () => {
  const { frames } = layOutDay({ bookings: [createBooking('10:00', '10:15')] });

  expect(frames).toMatchObject([{ top: 128, height: 32 }]);
});

test('only overlapping bookings share the width of their column', () => {
  const bookings = [
    createBooking('10:00', '11:00'),
    createBooking('10:30', '11:00'),
    createBooking('11:00', '11:30'),
  ];

  expect(layOutDay({ bookings }).frames).toMatchObject([
    { left: 0, width: 85 },
    { left: 85, width: 85 },
    { left: 0, width: 170 },
  ]);
});

test('the scale runs past midnight with the opening', () => {
  const opening = {
    start: toInstant('10:00'),
    end: toInstant('02:00', '2027-01-12'),
  };

  expect(layOutDay({ opening }).scale.hourCount).toBe(16);
});

test('the scale covers a booking before the opening', () => {
  const { scale } = layOutDay({ bookings: [createBooking('07:30', '08:00')] });

  expect(scale.startMs).toBe(Date.parse(toInstant('07:00')));
});
