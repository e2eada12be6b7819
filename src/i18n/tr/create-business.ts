export const createBusiness = {
  title: 'İşletme oluştur',
  submit: 'İşletmeyi yayınla',
  suggestions: 'Tek dokunuşla ekle',
  steps: {
    type: {
      title: 'Ne işletiyorsun?',
      hint: 'Saatleri ve hizmetleri ona göre hazırlayalım. Birkaç dakikada randevu almaya başlarsın.',
    },
    details: {
      title: 'Müşteriler seni nasıl bulsun?',
      hint: 'Bu bilgiler işletme sayfanda görünür.',
    },
    hours: {
      title: 'Ne zaman açıksın?',
      hint: 'Tatilleri ve molaları sonra panelden ekleyebilirsin.',
    },
    services: {
      title: 'Hizmetler ve fiyatlar',
      hint: 'Bunlar örnek fiyatlar. Kendi süreni ve fiyatını yazmak için hizmete dokun.',
    },
  },
  barber: {
    description: 'Müşteriler hizmetini ve berberini seçer.',
    resources: {
      title: 'Koltukta kimler var?',
      hint: 'Her berberin ajandada kendi sütunu olur.',
    },
  },
  pitch: {
    description: 'Takımlar sahayı ve maç süresini seçer.',
    resources: {
      title: 'Kaç sahan var?',
      hint: 'Her sahanın ajandada kendi sütunu olur.',
    },
  },
  presets: {
    pitch: 'Saha {{number}}',
    match: '{{minutes}} dakika',
    haircut: 'Saç kesimi',
    beard: 'Sakal tıraşı',
    haircutAndBeard: 'Saç + sakal',
    kids: 'Çocuk tıraşı',
    skinCare: 'Cilt bakımı',
  },
  openDayRequired: 'En az bir günü aç.',
  limitReached: 'Bir hesapla daha fazla işletme açılamıyor. Önce birini kapat.',
  created: {
    title: 'Yayındasın!',
    hint: 'Müşteriler seni artık Keşfet’te görüyor ve randevu alabiliyor.',
    next: 'Panelden fotoğraf ekleyebilir, ekibini davet edebilir ve telefonla gelen randevuları yazabilirsin.',
    openPanel: 'Paneli aç',
    openDiscover: 'Keşfet’te gör',
  },
};
