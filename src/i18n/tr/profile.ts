export const profile = {
  editName: 'Adını düzenle',
  businesses: 'İşletmelerin',
  createBusiness: 'İşletme oluştur',
  createBusinessHint: 'Berberini ya da halı sahanı randevuya aç',
  preferences: 'Tercihler',
  language: 'Dil',
  notifications: 'Anlık bildirimler',
  notificationsHint: 'Onaylar, hatırlatmalar ve boşalan saatler',
  broadcasts: 'İşletme duyuruları',
  broadcastsHint: 'Gittiğin yerlerden duyurular',
  account: 'Hesap',
  signOut: 'Çıkış yap',
  signOutTitle: 'Çıkış yapmak istiyor musun?',
  signOutMessage:
    'Randevuların saklanır. Tekrar giriş yapana kadar bu telefona bildirim gelmez.',
  version: 'Sıra Sende · Sürüm {{version}}',
  deletion: {
    title: 'Hesabı sil',
    bookings: 'Yaklaşan randevuların ve alarmların iptal edilir.',
    personalData: 'Adın, numaran ve bildirimlerin silinir.',
    totals: 'Geçmiş randevuların işletmelerin raporlarında isimsiz kalır.',
    acknowledge: 'Geri alınamayacağını anlıyorum',
    confirm: 'Hesabımı kalıcı olarak sil',
    done: 'Hesabın silindi',
    ownerTitle: 'Önce işletmeni devret ya da kapat',
    ownerMessage: 'Bir işletmenin sahibiyken hesabını silemezsin.',
    transfer: 'Devret',
    close: 'İşletmeyi kapat',
  },
  privacy: {
    title: 'Aydınlatma metni',
    intro:
      'Verilerini yalnızca aşağıdaki amaçlarla kullanırız. Satmayız, reklam için izlemeyiz. Bu metin 6698 sayılı Kişisel Verilerin Korunması Kanunu (KVKK) kapsamında hazırlandı.',
    controller: 'Veri sorumlusu',
    sections: {
      collected: {
        title: 'Neleri saklıyoruz?',
        items: [
          'Uygulamaya girdiğin telefon numarası ve ad; dil ve bildirim tercihlerin.',
          'Randevuların, saat alarmların, favorilerin, bildirimlerin ve işletme üyeliklerin.',
          'Bir işletmenin senin için girdiği ad, numara, not, gelmedi işareti ve randevu engeli.',
          'Bildirimleri açarsan telefonunun bildirim anahtarı.',
          'İşletme açarsan onun adı, telefonu, adresi, konumu ve fotoğrafı. Bunları tüm kullanıcılar görür.',
        ],
      },
      purposes: {
        title: 'Neden kullanıyoruz?',
        items: [
          'Giriş yapman, randevu alman ve haberdar olman için. Dayanak: sözleşmenin kurulması ve ifası.',
          'Kötüye kullanımı önlemek için giriş denemelerini numarana ve IP adresine göre sayarız. Dayanak: meşru menfaat.',
          'İşletme duyuruları telefonuna yalnızca izin verirsen gelir. İznini Profil ekranından geri alabilirsin.',
          'Yakınımda sıralamasında konumun sunucuya gönderilir ama orada saklanmaz.',
        ],
      },
      recipients: {
        title: 'Kimler görüyor?',
        items: [
          'Randevu aldığın işletme adını, numaranı ve oradaki randevularını görür. Diğer müşteriler görmez.',
          'SMS sağlayıcısı, giriş kodunu iletmek için numaranı alır.',
          'Bildirimler Apple ya da Google üzerinden iletilir. Harita açılınca Mapbox IP adresini görür. Bu şirketlerin sunucuları yurt dışında olabilir.',
        ],
      },
      retention: {
        title: 'Ne kadar saklıyoruz?',
        items: [
          'Hesabın açık kaldığı sürece. Hesabını Profil ekranından silebilirsin.',
          'Silince adın, numaran ve hakkındaki notlar kaldırılır. Geçmiş randevuların işletmenin raporlarında isimsiz kalır.',
          'Çevrimdışı kullanım için telefonunda tutulan listeler çıkış yapınca silinir.',
        ],
      },
      rights: {
        title: 'Hakların neler?',
        items: [
          'Verilerinin nasıl işlendiğini ve kimlere aktarıldığını öğrenebilir, düzeltilmesini ya da silinmesini isteyebilirsin.',
          'Otomatik işlemenin aleyhine doğurduğu sonuca itiraz edebilir, zararının giderilmesini isteyebilirsin.',
          'Kanunun 11. maddesindeki bu haklar için veri sorumlusuna başvur. Sonuç alamazsan Kişisel Verileri Koruma Kuruluna şikâyet edebilirsin.',
        ],
      },
    },
  },
};
