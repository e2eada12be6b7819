import type { reports as source } from '../tr/reports';

export const reports: typeof source = {
  presets: {
    today: 'Today',
    last7Days: '7 days',
    thisMonth: 'This month',
    lastMonth: 'Last month',
    last12Months: '12 months',
  },
  customRange: 'Pick dates',
  rangeTitle: 'Report period',
  rangeTooLong: 'Pick a period of at most {{max}} days.',
  revenue: 'Revenue',
  increase: 'Up {{percent}}',
  decrease: 'Down {{percent}}',
  unchanged: 'No change',
  noPreviousRevenue: 'No prior revenue',
  occupancy: 'Occupancy',
  noShows: 'No-shows',
  cancellations: 'Cancellations',
  chartTitle: {
    day: 'Daily revenue',
    week: 'Weekly revenue',
    month: 'Monthly revenue',
  },
  previousBar: 'Previous bar',
  nextBar: 'Next bar',
  topServices: 'Top services',
  emptyTitle: 'No revenue in this period',
  emptyHint:
    'Revenue appears here as bookings are completed. You can also pick another period.',
  method:
    'Revenue is the total of completed bookings. The equally long period just before earned {{amount}}.',
  export: 'Export bookings (CSV)',
  exportFileName: 'bookings-{{from}}-{{to}}.csv',
};
