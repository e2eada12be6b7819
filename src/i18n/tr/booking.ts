export const booking = {
  slots: {
    date: 'Tarih',
    taken: 'dolu',
    takenWithBell: 'dolu, boşalırsa haber ver',
    periods: {
      morning: 'Sabah',
      afternoon: 'Öğleden sonra',
      evening: 'Akşam',
      afterMidnight: 'Gece yarısından sonra · {{nextWeekday}}',
    },
  },
};
