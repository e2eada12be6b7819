export const business = {
  book: 'Randevu al',
  bookService: 'Seç: {{name}}',
  open: 'Açık',
  closesAt: 'Kapanış: {{time}}',
  opensAt: 'Açılış: {{time}}',
  openAllDay: '24 saat',
  hours: 'Çalışma saatleri',
  showHours: 'Çalışma saatlerini gösterir',
  services: { barber: 'Hizmetler', pitch: 'Maç süreleri' },
  resources: { barber: 'Berberler', pitch: 'Sahalar' },
  notBookable:
    'Bu işletme şu an uygulamadan randevu vermiyor. Arayarak bilgi alabilirsin.',
  policies: {
    title: 'Bilmen gerekenler',
    cancelUntilStart: 'Randevun başlayana kadar iptal edebilirsin.',
    cancelUntilMinutes:
      'Randevuna {{minutes}} dakika kalana kadar iptal edebilirsin.',
    cancelUntilHours:
      'Randevuna {{hours}} saat kalana kadar iptal edebilirsin.',
    alert: 'İstediğin saat doluysa alarm kur, boşalınca haber verelim.',
  },
  favorite: {
    label: 'Favori: {{name}}',
    added: 'Favorilerine eklendi',
    removed: 'Favorilerinden çıkarıldı',
  },
  shareMessage:
    '{{name}} ({{district}}) için Sıra Sende’den randevu al: {{link}}',
  notFound: {
    title: 'İşletme bulunamadı',
    hint: 'Kapanmış olabilir ya da bağlantı hatalı.',
    action: 'Diğer işletmelere bak',
  },
};
