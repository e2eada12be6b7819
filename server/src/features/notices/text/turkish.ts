import {
  formatInstant,
  formatPrice,
  type NoticeText,
  type TranslatedParams,
} from './format.ts';

function formatTime(instant: string): string {
  return formatInstant(instant, 'tr', 'D MMMM dddd, HH:mm');
}

/** `customerName` is empty once the account is deleted. */
function formatCustomer(customerName: string, resourceName: string): string {
  return `${customerName || 'Bir müşteri'} · ${resourceName}`;
}

// A Turkish suffix depends on the sound before it, so none follows a value.
export function renderTurkishText(params: TranslatedParams): NoticeText {
  const { businessName, start } = params;
  const slot = `${businessName} · ${formatTime(start)}`;
  switch (params.event) {
    case 'booking_confirmed':
      return { title: 'Randevun onaylandı', body: slot };
    case 'booking_moved':
      return {
        title: 'Randevu saatin değişti',
        body: `${slot}. Önceki saat: ${formatTime(params.previousStart)}`,
      };
    case 'booking_updated':
      return {
        title: 'Randevun güncellendi',
        body: `${slot}. Toplam: ${formatPrice(params.totalKurus, 'tr')}`,
      };
    case 'booking_cancelled':
      return {
        title: params.isByBusiness
          ? 'İşletme randevunu iptal etti'
          : 'Randevun iptal edildi',
        body: slot,
      };
    case 'booking_reminder':
      return { title: 'Randevun yaklaşıyor', body: slot };
    case 'series_confirmed':
      return {
        title: 'Aboneliğin başladı',
        body: `${businessName} · Her hafta aynı saat senin. İlk randevu: ${formatTime(start)}`,
      };
    case 'series_ended':
      return {
        title: 'Aboneliğin sona erdi',
        body: `${businessName} · ${formatInstant(start, 'tr', 'dddd HH:mm')}. Kalan haftalar iptal edildi.`,
      };
    case 'customer_booked':
      return {
        title: 'Yeni randevu',
        body: `${formatCustomer(params.customerName, params.resourceName)}\n${slot}`,
      };
    case 'customer_moved':
      return {
        title: 'Müşteri saatini değiştirdi',
        body: `${formatCustomer(params.customerName, params.resourceName)}\n${slot}. Önceki saat: ${formatTime(params.previousStart)}`,
      };
    case 'customer_cancelled':
      return {
        title: params.isSeriesEnded
          ? 'Müşteri aboneliğini sonlandırdı'
          : 'Müşteri randevusunu iptal etti',
        body: `${formatCustomer(params.customerName, params.resourceName)}\n${slot}`,
      };
    case 'slot_freed':
      return params.isFullyFree
        ? {
            title: 'Sıra sende! Beklediğin saat boşaldı',
            body: `${slot}. İlk ayırtan alır.`,
          }
        : {
            title: params.hasFreeTime
              ? 'Beklediğin saatin bir kısmı boşaldı'
              : 'Bir randevu değişti ama beklediğin saat boşalmadı',
            body: `${slot}. Yakın saatlere göz at ya da yeniden alarm kur.`,
          };
  }
}
