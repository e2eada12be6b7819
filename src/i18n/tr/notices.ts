export const notices = {
  emptyTitle: 'Henüz bildirim yok',
  emptyHint:
    'Randevu onayları, hatırlatmalar ve boşalan saatler burada görünür.',
  findBusiness: 'Berber ya da saha bul',
  markAllRead: 'Tümünü okundu olarak işaretle',
  allMarkedRead: 'Tümü okundu olarak işaretlendi',
  unread: 'Okunmadı',
  tabWithUnread: 'Bildirimler, okunmamış: {{unreadCount}}',
  viewSlot: 'Saati gör',
  push: {
    channelName: 'Randevular ve duyurular',
    promptTitle: 'Sıra sana gelince haber verelim',
    staffPromptTitle: 'Hiçbir randevuyu kaçırma',
    freedBenefit: 'Beklediğin saat boşalınca hemen öğren.',
    reminderBenefit: 'Randevundan 2 saat önce hatırlatalım.',
    staffBenefit: 'Yeni randevuları ve iptalleri anında gör.',
    broadcastChoice: 'İşletme duyurularını da gönder',
    enable: 'Bildirimleri aç',
    postpone: 'Şimdi değil',
    hintTitle: 'Bu telefona bildirim gelmiyor',
    hintMessage:
      'Boşalan saatler ve hatırlatmalar yalnızca uygulamanın içinde görünür.',
  },
};
