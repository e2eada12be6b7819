export const agenda = {
  bookingCount_one: '{{count}} randevu',
  bookingCount_other: '{{count, number}} randevu',
  bookingCount_zero: 'Randevu yok',
  pickDate: 'Tarih seç',
  addBooking: 'Randevu ekle',
  now: 'Şu an: {{time}}',
  closedRange: {
    closure: 'Kapalı',
    break: 'Mola',
    off_shift: 'Mesai dışı',
  },
  closedDay: {
    title: 'İşletme kapalı',
    hint: 'Başka bir gün seç ya da yana kaydır.',
  },
  noResourcesHint: 'Kataloğa eklenince ajandada kendi sütunu açılır.',
  source: {
    app: 'Uygulamadan',
    manual: 'Elle eklendi',
  },
  sheet: {
    title: 'Randevu',
    firstVisit: 'İlk ziyaret',
    openCustomer: 'Müşterinin geçmişini açar',
    customPrice: 'Elle girilen fiyat',
    blocked: 'Uygulamada engellendi',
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
