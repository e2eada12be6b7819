export const agenda = {
  bookingCount_one: '{{count}} randevu',
  bookingCount_other: '{{count}} randevu',
  bookingCount_zero: 'Randevu yok',
  pickDate: 'Tarih seç',
  addBooking: 'Randevu ekle',
  now: 'Şu an: {{time}}',
  inactiveResource: 'Pasif',
  closedRange: {
    closure: 'Kapalı',
    break: 'Mola',
    off_shift: 'Mesai dışı',
  },
  closedDay: {
    title: 'İşletme kapalı',
    hint: 'Başka bir gün seç ya da yana kaydır.',
  },
  noResources: {
    barber: 'Henüz çalışan yok',
    pitch: 'Henüz saha yok',
    hint: 'Kataloğa eklenince ajandada kendi sütunu açılır.',
    action: 'Kataloğu aç',
  },
  source: {
    app: 'Uygulamadan',
    manual: 'Elle eklendi',
    series: 'Abonelik',
  },
  sheet: {
    title: 'Randevu',
    history_one: '{{count}} ziyaret · {{noShowCount}} gelmedi',
    history_other: '{{count}} ziyaret · {{noShowCount}} gelmedi',
    firstVisit: 'İlk ziyaret',
    openCustomer: 'Müşterinin geçmişini açar',
    customPrice: 'Özel fiyat',
    blocked: 'Uygulamada engelli',
    markCompleted: 'Tamamlandı',
    markNoShow: 'Gelmedi',
    clearMark: 'İşareti kaldır',
    move: 'Taşı',
    cancel: 'İptal et',
    skipWeek: 'Bu haftayı atla',
  },
  statusChanged: {
    confirmed: 'İşaret kaldırıldı',
    completed: 'Tamamlandı olarak işaretlendi',
    noshow: 'Gelmedi olarak işaretlendi',
    cancelled: 'Randevu iptal edildi',
  },
  cancelDialog: {
    title: 'Randevu iptal edilsin mi?',
    message:
      '{{name}}\n{{time}}\n\nSaat boşalır. Müşteri uygulamayı kullanıyorsa haber veririz.',
    confirm: 'Randevuyu iptal et',
  },
  skipDialog: {
    title: 'Bu hafta atlansın mı?',
    message:
      '{{name}}\n{{time}}\n\nYalnızca bu haftanın saati boşalır, abonelik sürer.',
    confirm: 'Haftayı atla',
  },
  moveDialog: {
    title: 'Randevu taşınsın mı?',
    message: '{{name}}\nŞimdiki: {{previous}}\nYeni: {{next}}',
  },
  keepBooking: 'Randevu kalsın',
  calendar: {
    previousWeek: 'Önceki hafta',
    nextWeek: 'Sonraki hafta',
    thisWeek: 'Bu hafta',
    allResources: {
      barber: 'Herkes',
      pitch: 'Tüm sahalar',
    },
  },
};
