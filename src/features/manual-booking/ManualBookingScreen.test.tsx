import { usePreventRemove } from '@react-navigation/native';
import { onlineManager } from '@tanstack/react-query';
import {
  AGENDA_ROUTE,
  createAgendaReply,
  toInstant,
} from '@test/agenda-factories';
import { pickHour } from '@test/editor-steps';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createErrorReply, mockApi } from '@test/api-mock';
import {
  CATALOG,
  createQuote,
  createSlot,
  FORM_REPLIES,
  listBodies,
  PANEL_PATH,
  START_AT_10,
  START_AT_11,
} from '@test/manual-booking-fixtures';
import { pressWhenEnabled } from '@test/press-when-enabled';
import { OWNER_MEMBERSHIP, renderScreen } from '@test/render-screen';
import { router } from '@test/router-mock';
import { ManualBookingScreen } from './ManualBookingScreen';

const CREATE = `POST ${PANEL_PATH}/bookings`;

function renderForm(
  replies = {},
  params = { start: START_AT_10, resourceId: 'emre' },
) {
  const requests = mockApi({
    ...FORM_REPLIES,
    [CREATE]: { businessDate: '2027-01-11' },
    ...replies,
  });
  renderScreen(<ManualBookingScreen />, {
    membership: OWNER_MEMBERSHIP,
    params,
  });
  return requests;
}

async function saveBooking() {
  await pressWhenEnabled('button', 'Save');
  await screen.findByText('Booking added');
}

test("a link's customer, resource and start are saved in one press", async () => {
  const requests = renderForm(
    {},
    {
      start: START_AT_11,
      resourceId: 'hakan',
      customerName: 'Can Öz',
      customerPhone: '+905321112233',
    },
  );

  await saveBooking();

  expect(listBodies(requests, CREATE)).toEqual([
    {
      customerName: 'Can Öz',
      customerPhone: '+905321112233',
      serviceIds: ['haircut'],
      resourceId: 'hakan',
      start: START_AT_11,
    },
  ]);
});

test("saving opens the agenda on the booking's date", async () => {
  renderForm();

  await saveBooking();

  await waitFor(() =>
    expect(router.dismissTo).toHaveBeenCalledWith({
      pathname: '/agenda',
      params: { date: '2027-01-11' },
    }),
  );
});

test('a suggested customer is saved by id', async () => {
  const customer = {
    id: 'customer-1',
    name: 'Can Öz',
    phone: null,
    lastServiceIds: [],
  };
  const requests = renderForm({
    [`GET ${PANEL_PATH}/customer-suggestions`]: { items: [customer] },
  });

  await userEvent.paste(await screen.findByLabelText('Customer name'), 'can');
  await pressWhenEnabled('button', /Can Öz/);
  await saveBooking();

  expect(listBodies(requests, CREATE)).toEqual([
    {
      customerId: 'customer-1',
      serviceIds: ['haircut'],
      resourceId: 'emre',
      start: START_AT_10,
    },
  ]);
});

test("with any barber, the slot's free one is named", async () => {
  renderForm({}, {});

  await pressWhenEnabled('radio', '11:00');

  expect(await screen.findByText('Today 11:00 · Emre')).toBeOnTheScreen();
});

test('a time off the grid asks for a barber', async () => {
  renderForm({}, {});

  await pressWhenEnabled('button', 'Now');

  expect(
    await screen.findByText('Choose a barber for this time.'),
  ).toBeOnTheScreen();
});

test("today's past slots are hidden", async () => {
  const slots = [
    createSlot(START_AT_10, { isPast: true }),
    createSlot(START_AT_11),
  ];
  renderForm(
    { [`GET ${PANEL_PATH}/slots`]: { date: '2027-01-11', slots } },
    {},
  );

  await screen.findByRole('radio', { name: '11:00' });

  expect(screen.queryByRole('radio', { name: '10:00' })).not.toBeOnTheScreen();
});

test.each([
  ['Phone', '0532', 'Enter a valid phone number.'],
  ['Customer name', '0532 111 22 33', 'Enter the number in the phone field.'],
])('%s "%s" is refused inline', async (label, text, expectedMessage) => {
  renderForm();

  await userEvent.paste(await screen.findByLabelText(label), text);
  await pressWhenEnabled('button', 'Save');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('warnings are ignored only after a confirmation', async () => {
  const errorReply = createErrorReply(409, 'booking_has_warnings', {
    warnings: ['over_customer_limit'],
  });
  const requests = renderForm({
    [CREATE]: ({ body }) => (body.ignoreWarnings ? {} : errorReply),
  });

  await pressWhenEnabled('button', 'Save');
  await pressWhenEnabled('button', 'Save anyway');
  await screen.findByText('Booking added');

  expect(
    listBodies(requests, CREATE).map((body) => body.ignoreWarnings),
  ).toEqual([undefined, true]);
});

test('a slot taken meanwhile is reported and cannot be saved again', async () => {
  let isTaken = false;
  renderForm({
    [`GET ${PANEL_PATH}/quote`]: () => createQuote({ isTaken }),
    [CREATE]: () => {
      isTaken = true;
      return createErrorReply(409, 'slot_taken');
    },
  });

  await pressWhenEnabled('button', 'Save');

  expect(
    await screen.findByText('This time is taken. Choose another.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('saving is disabled while offline', async () => {
  renderForm();
  await screen.findByText('₺250');

  act(() => onlineManager.setOnline(false));

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a catalog without services leads to the catalog screen', async () => {
  renderForm({ [`GET ${PANEL_PATH}/catalog`]: { ...CATALOG, services: [] } });

  await pressWhenEnabled('button', 'Open catalog');

  expect(router.push).toHaveBeenCalledWith('/catalog');
});

describe('on Saturday at 01:00, with Friday open until 02:00', () => {
  const FRIDAY = '2027-01-15';
  const SATURDAY = '2027-01-16';

  function renderNightForm(params) {
    Date.now.mockReturnValue(Date.parse(toInstant('01:00', SATURDAY)));
    const opening = {
      start: toInstant('10:00', FRIDAY),
      end: toInstant('02:00', SATURDAY),
    };
    const slots = [
      createSlot(toInstant('22:00', FRIDAY), { isPast: true }),
      createSlot(toInstant('01:30', SATURDAY)),
    ];
    return renderForm(
      {
        [AGENDA_ROUTE]: createAgendaReply({ [FRIDAY]: { opening } }),
        [`GET ${PANEL_PATH}/catalog`]: {
          ...CATALOG,
          weeklyHours: [{ day: 5, open: '10:00', close: '02:00' }],
        },
        [`GET ${PANEL_PATH}/slots`]: ({ query: { date } }) => ({
          date,
          slots: date === FRIDAY ? slots : [],
        }),
      },
      { resourceId: 'emre', ...params },
    );
  }

  test("a link without a date opens the rest of Friday's slots", async () => {
    renderNightForm();

    await screen.findByRole('radio', { name: /01:30/ });

    expect(screen.queryByRole('radio', { name: /22:00/ })).toBeNull();
  });

  test('Friday offers "Now"', async () => {
    const requests = renderNightForm({ date: FRIDAY });

    await pressWhenEnabled('button', 'Now');
    await saveBooking();

    expect(listBodies(requests, CREATE)[0].start).toBe(
      '2027-01-15T22:00:00.000Z',
    );
  });

  test('the other time 02:00 on Friday is on Saturday', async () => {
    const requests = renderNightForm({ date: FRIDAY });

    await pickHour('Other time', '02');
    await saveBooking();

    expect(listBodies(requests, CREATE)[0].start).toBe(
      '2027-01-15T23:00:00.000Z',
    );
  });
});

test("a link's blocked customer is labelled", async () => {
  renderForm(
    {},
    {
      customerId: 'customer-1',
      customerName: 'Can Öz',
      isCustomerBlocked: 'true',
    },
  );

  expect(await screen.findByText('No phone · Blocked')).toBeOnTheScreen();
});

test('a chosen time guards against leaving the form', async () => {
  renderForm();
  await screen.findByText('₺250');
  expect(usePreventRemove).toHaveBeenLastCalledWith(
    false,
    expect.any(Function),
  );

  await pressWhenEnabled('radio', '11:00');

  expect(usePreventRemove).toHaveBeenLastCalledWith(true, expect.any(Function));
});
