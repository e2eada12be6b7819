export const discover = {
  searchPlaceholder: 'İşletme veya semt ara',
  allTypes: 'Tümü',
  nearMe: 'Yakınımda',
  favorites: 'Favorilerin',
  otherBusinesses: 'Diğer işletmeler',
  priceFrom: '{{price}}+',
  priceFromLabel: 'En düşük fiyat: {{price}}',
  nextFreeSlotLabel: 'İlk boş saat: {{time}}',
  noFreeSlot: 'Boş saat yok',
  empty: {
    title: 'Henüz işletme yok',
    hint: 'Berber dükkânın ya da halı sahan mı var? Listeye ilk ekleyen sen ol.',
    action: 'İşletmeni ekle',
  },
  emptyType: {
    barber: 'Henüz berber yok',
    pitch: 'Henüz halı saha yok',
    hint: 'Yeni işletmeler eklendikçe burada görünecek.',
    action: 'Tümünü göster',
  },
  location: {
    locating: 'Konumun bulunuyor…',
    deniedTitle: 'Konum izni kapalı',
    deniedHint:
      'İşletmeleri ada göre sıraladık. Yakındakileri görmek için konum izni ver.',
    unavailableTitle: 'Konumun bulunamadı',
    unavailableHint:
      'İşletmeleri ada göre sıraladık. Telefonunda konumun açık olduğundan emin ol.',
  },
};
