const tr = {
  customerHeaders: {
    name: 'Ad',
    phone: 'Telefon',
    visitCount: 'Ziyaret',
    noShowCount: 'Gelmedi',
    totalSpent: 'Toplam harcama (TL)',
    lastVisit: 'Son ziyaret',
    isBlocked: 'Engellendi',
    note: 'Not',
  },
  bookingHeaders: {
    date: 'İş günü',
    start: 'Başlangıç',
    end: 'Bitiş',
    customer: 'Müşteri',
    phone: 'Telefon',
    resource: 'Çalışan / saha',
    services: 'Hizmetler',
    total: 'Tutar (TL)',
    status: 'Durum',
    source: 'Kaynak',
  },
  statuses: {
    confirmed: 'Onaylı',
    cancelled: 'İptal edildi',
    completed: 'Tamamlandı',
    noshow: 'Gelmedi',
  },
  sources: { app: 'Uygulama', manual: 'Elle eklendi' },
  yes: 'Evet',
  no: 'Hayır',
};

const en: typeof tr = {
  customerHeaders: {
    name: 'Name',
    phone: 'Phone',
    visitCount: 'Visits',
    noShowCount: 'No-shows',
    totalSpent: 'Total spent (TRY)',
    lastVisit: 'Last visit',
    isBlocked: 'Blocked',
    note: 'Note',
  },
  bookingHeaders: {
    date: 'Business day',
    start: 'Start',
    end: 'End',
    customer: 'Customer',
    phone: 'Phone',
    resource: 'Staff / pitch',
    services: 'Services',
    total: 'Total (TRY)',
    status: 'Status',
    source: 'Source',
  },
  statuses: {
    confirmed: 'Confirmed',
    cancelled: 'Cancelled',
    completed: 'Completed',
    noshow: 'No-show',
  },
  sources: { app: 'App', manual: 'Manual' },
  yes: 'Yes',
  no: 'No',
};

export const LABELS_BY_LOCALE = { tr, en };
