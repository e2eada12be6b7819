import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { mockApi } from '@test/api-mock';
import { OWNER_MEMBERSHIP, renderScreen } from '@test/render-screen';
import { ReportsScreen } from './ReportsScreen';

const REPORT = {
  from: '2027-01-10',
  to: '2027-01-11',
  revenueKurus: 65000,
  previousRevenueKurus: 57780,
  revenueChangePercent: 12.5,
  bookingCount: 3,
  noShowCount: 1,
  cancelledCount: 0,
  occupancyPercent: 72,
  dailyTotals: [
    { date: '2027-01-10', revenueKurus: 25000, bookingCount: 1 },
    { date: '2027-01-11', revenueKurus: 40000, bookingCount: 2 },
  ],
  topServices: [
    {
      serviceId: 'service-1',
      name: 'Haircut',
      bookingCount: 2,
      revenueKurus: 65000,
    },
  ],
};
const CSV_BYTES = [0xef, 0xbb, 0xbf, 0xc5, 0x9f];

async function renderReport(
  overrides = {},
  { businessDate = '2027-01-11', ...options } = {},
) {
  const requests = mockApi({
    'GET /businesses/business-1': { businessDate },
    'GET /panel/businesses/business-1/reports': { ...REPORT, ...overrides },
    'GET /panel/businesses/business-1/exports/bookings': new Uint8Array(
      CSV_BYTES,
    ).buffer,
  });
  renderScreen(<ReportsScreen />, { membership: OWNER_MEMBERSHIP, ...options });
  await screen.findByText('Occupancy');
  return requests;
}

test.each([
  [12.5, 'Revenue: ₺650, Up 12.5%'],
  [-8, 'Revenue: ₺650, Down 8%'],
  [0, 'Revenue: ₺650, No change'],
  [null, 'Revenue: ₺650, No prior revenue'],
])('a change of %s reads "%s"', async (revenueChangePercent, expectedLabel) => {
  await renderReport({ revenueChangePercent });

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('a period without open minutes has no occupancy figure', async () => {
  await renderReport({ occupancyPercent: null });

  expect(screen.getByLabelText(/^Occupancy: Closed/)).toBeOnTheScreen();
});

test('a preset requests its dates', async () => {
  const requests = await renderReport();

  await userEvent.press(screen.getByRole('radio', { name: 'Last month' }));

  await screen.findByText('Occupancy');
  expect(requests.at(-1).query).toEqual({
    from: '2026-12-01',
    to: '2026-12-31',
  });
});

test('"Today" is the previous date while its opening runs past midnight', async () => {
  const requests = await renderReport({}, { businessDate: '2027-01-10' });

  await userEvent.press(screen.getByRole('radio', { name: 'Today' }));

  await screen.findByText('Occupancy');
  expect(requests.at(-1).query).toEqual({
    from: '2027-01-10',
    to: '2027-01-10',
  });
});

test('a period that has not begun shows no change in revenue', async () => {
  await renderReport({
    from: '2027-02-01',
    to: '2027-02-07',
    revenueKurus: 0,
    revenueChangePercent: -100,
  });

  expect(screen.getByLabelText('Revenue: ₺0')).toBeOnTheScreen();
});

test('counts are grouped in thousands', async () => {
  await renderReport({ bookingCount: 2251 });

  expect(screen.getByText('2,251 bookings')).toBeOnTheScreen();
});

test('the chart starts on its highest bar', async () => {
  await renderReport();

  expect(
    screen.getByRole('radio', { name: 'Monday, January 11: ₺400' }),
  ).toBeChecked();
});

test.each([
  ['radio', 'Sunday, January 10: ₺250'],
  ['button', 'Previous bar'],
])('the %s "%s" shows the value of that day', async (role, name) => {
  await renderReport();

  await userEvent.press(screen.getByRole(role, { name }));

  expect(screen.getByText('₺250 · 1 booking')).toBeOnTheScreen();
});

test('a period without revenue shows a hint in place of the chart', async () => {
  await renderReport({ revenueKurus: 0 });

  expect(screen.getByText('No revenue in this period')).toBeOnTheScreen();
  expect(screen.queryByText('Daily revenue')).toBeNull();
});

test('the export shares the bytes of the reply', async () => {
  const shareFile = jest.fn();
  await renderReport({}, { deviceServices: { fileSharing: { shareFile } } });

  await userEvent.press(screen.getByRole('button', { name: /Export/ }));

  await waitFor(() =>
    expect(shareFile).toHaveBeenCalledWith({
      name: 'bookings-2027-01-10-2027-01-11.csv',
      mimeType: 'text/csv',
      bytes: new Uint8Array(CSV_BYTES),
    }),
  );
});

test('the export needs the bookings permission', async () => {
  await renderReport(
    {},
    { membership: { ...OWNER_MEMBERSHIP, permissions: ['reports'] } },
  );

  expect(screen.queryByRole('button', { name: /Export/ })).toBeNull();
});
