export const notify = {
  titleLabel: 'Başlık',
  bodyLabel: 'Mesaj',
  titleExample: { barber: 'Bayramda açığız', pitch: 'Bu akşam sahada yer var' },
  bodyExample: {
    barber: 'Arife günü geç saate kadar buradayız. Yerini şimdiden ayırt.',
    pitch: 'Takımını topla, saatini uygulamadan hemen ayırt.',
  },
  preview: 'Önizleme',
  now: 'şimdi',
  recipientCount_one: '{{count}} müşteriye gidecek',
  recipientCount_other: '{{count}} müşteriye gidecek',
  recipientHint:
    'Senden randevu almış ve duyuruları açık olanlar. Günde bir duyuru gönderebilirsin.',
  noRecipientsTitle: 'Henüz alıcı yok',
  noRecipientsHint:
    'Duyurular, senden randevu almış ve uygulamada duyuruları açık olan müşterilere gider.',
  send: 'Duyuruyu gönder',
  confirmTitle: 'Duyuru gönderilsin mi?',
  confirmMessage_one:
    '{{count}} müşteriye hemen gider ve geri alınamaz. Bugün başka duyuru gönderemezsin.',
  confirmMessage_other:
    '{{count}} müşteriye hemen gider ve geri alınamaz. Bugün başka duyuru gönderemezsin.',
  confirm: 'Gönder',
  sentCount_one: '{{count}} müşteriye gönderildi',
  sentCount_other: '{{count}} müşteriye gönderildi',
  limitTitle: 'Bugünün duyurusu gönderildi',
  nextAllowed: 'Sonraki duyuru için en erken: {{date}} {{time}}',
  lastBroadcast: 'Son duyuru',
};
