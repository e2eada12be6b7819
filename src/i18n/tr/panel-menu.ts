export const panelMenu = {
  switcherLabel: 'İşletme değiştir: {{businessName}}',
  switcherTitle: 'İşletmelerin',
  owner: 'İşletme sahibi',
  member: 'Ekip üyesi',
  catalogHint: {
    barber: 'Berberler, hizmetler ve fiyatlar',
    pitch: 'Sahalar, süreler ve fiyatlar',
  },
  hoursHint: 'Haftalık saatler ve tatiller',
  seriesHint: 'Her hafta tekrarlanan randevular',
  notify: 'Duyuru gönder',
  notifyHint: 'Müşterilerine haber ver',
  members: 'Ekip',
  membersHint: 'Davetler ve yetkiler',
  settingsHint: 'Bilgiler, fotoğraf ve iptal süresi',
  export: 'Randevuları dışa aktar',
  exportHint: 'Seçtiğin tarihler, CSV olarak',
  limitedAccess:
    'Yalnızca yetkin olan ekranları görüyorsun. Fazlası için işletme sahibiyle konuş.',
  customerSide: 'Müşteri tarafına geç',
  leave: 'İşletmeden ayrıl',
  leaveTitle: 'İşletmeden ayrılmak istiyor musun?',
  leaveMessage:
    '{{businessName}} panelini artık açamazsın. Geri dönmek için yeni bir davet gerekir.',
  leaveConfirm: 'Ayrıl',
  left: 'İşletmeden ayrıldın',
};
