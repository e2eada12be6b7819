import type { booking as source } from '../tr/booking';

export const booking: typeof source = {
  slots: {
    date: 'Date',
    taken: 'taken',
    takenWithBell: 'taken, alert me if it frees up',
    periods: {
      morning: 'Morning',
      afternoon: 'Afternoon',
      evening: 'Evening',
      afterMidnight: 'After midnight · {{nextWeekday}}',
    },
  },
};
