export const settings = {
  title: 'Ayarlar',
  businessSection: 'İşletme',
  bookingSection: 'Randevu kuralları',
  unlistedTitle: 'Keşfet’te görünmüyorsun',
  unlisted: {
    barber: 'En az bir açık gün, bir berber ve bir hizmet gerekiyor.',
    pitch: 'En az bir açık gün, bir saha ve bir hizmet gerekiyor.',
  },
  contact: {
    title: 'Ad ve telefon',
    name: 'İşletme adı',
    phone: 'İşletme telefonu',
    phoneHint: 'Müşteriler seni bu numaradan arar.',
  },
  location: {
    title: 'Adres ve konum',
    address: 'Adres',
    district: 'İlçe ya da semt',
    label: 'Haritadaki konum',
    placeholder: 'Bağlantı ya da 40.98, 29.02',
    hint: 'Google ya da Apple Haritalar bağlantısını veya koordinatları yapıştır.',
    parsed: 'Enlem {{latitude}} · Boylam {{longitude}}',
    useDevice: 'Konumumu kullan',
    preview: 'Haritada kontrol et',
    denied:
      'Konum izni kapalı. Ayarlardan açabilir ya da konumu yapıştırabilirsin.',
    unavailable:
      'Konumun alınamadı. Konum servislerini açıp tekrar dene ya da konumu yapıştır.',
    errors: {
      empty: 'Konumunu kullan ya da bir harita bağlantısı yapıştır.',
      invalid:
        'Koordinatları 40.98, 29.02 gibi, önce enlem olacak şekilde yaz.',
      outOfRange: 'Enlem en fazla 90, boylam en fazla 180 olabilir.',
      shortLink:
        'Kısa bağlantılarda koordinat yok. Haritada işletmenin üstüne basılı tut ve çıkan koordinatları kopyala.',
      unreadableLink:
        'Bu bağlantıdan konum okunamadı. Haritada işletmenin üstüne basılı tut ve çıkan koordinatları kopyala.',
    },
  },
  slotStep: {
    title: 'Randevu aralığı',
    hint: 'Müşterilere gösterilen başlangıç saatleri bu aralıkla ilerler.',
    option: '{{minutes}} dakikada bir',
  },
  cutoff: {
    title: 'İptal süresi',
    hint: 'Müşteri bu süreye kadar uygulamadan iptal edebilir ya da saatini değiştirebilir. Sonrasında seni arar.',
    untilStart: 'Randevu başlayana kadar',
    minutes: '{{minutes}} dakika öncesine kadar',
    oneHour: '1 saat öncesine kadar',
    hours: '{{hours}} saat öncesine kadar',
  },
  photo: {
    add: 'Fotoğraf ekle',
    change: 'Değiştir',
    changeLabel: 'Fotoğrafı değiştir',
    remove: 'Kaldır',
    removeLabel: 'Fotoğrafı kaldır',
    removeTitle: 'Fotoğraf kaldırılsın mı?',
    removeMessage: 'Müşteriler fotoğraf yerine çizim bir kapak görür.',
    saved: 'Fotoğraf kaydedildi',
    removed: 'Fotoğraf kaldırıldı',
    tooLarge:
      'Bu fotoğraf çok büyük. En fazla {{megabytes}} MB olan bir fotoğraf seç.',
  },
  close: {
    action: 'İşletmeyi kalıcı olarak kapat',
    hint: 'Birkaç gün ara vereceksen çalışma saatlerinden tatil ekle.',
    title: 'İşletme kapatılsın mı?',
    message:
      '“{{name}}” Keşfet’ten kalkar, sen ve ekibin panele giremezsiniz. Bu geri alınamaz.',
    confirm: 'İşletmeyi kapat',
    done: 'İşletme kapatıldı',
  },
};
