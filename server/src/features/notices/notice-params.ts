interface SlotParams {
  businessName: string;
  /** ISO 8601 instant. */
  start: string;
  businessDate: string;
}

interface StaffParams extends SlotParams {
  customerName: string;
  resourceName: string;
}

/** What a notice stores; its text is rendered in the reader's current locale. */
export type NoticeParams =
  | ({ event: 'booking_confirmed' } & SlotParams)
  | ({ event: 'booking_moved'; previousStart: string } & SlotParams)
  | ({ event: 'booking_updated'; totalKurus: number } & SlotParams)
  | ({ event: 'booking_cancelled'; isByBusiness: boolean } & SlotParams)
  | ({ event: 'booking_reminder' } & SlotParams)
  | ({ event: 'series_confirmed' } & SlotParams)
  | ({ event: 'series_ended' } & SlotParams)
  | ({ event: 'customer_booked' } & StaffParams)
  | ({ event: 'customer_moved'; previousStart: string } & StaffParams)
  | ({ event: 'customer_cancelled'; isSeriesEnded?: boolean } & StaffParams)
  | ({
      event: 'slot_freed';
      serviceIds: string[];
      resourceId: string | null;
      isFullyFree: boolean;
      /** False when no minute of the slot can be had on a qualified resource. */
      hasFreeTime: boolean;
    } & SlotParams)
  | { event: 'broadcast'; businessName: string; title: string; body: string };

export const NOTICE_KINDS = [
  'confirm',
  'reminder',
  'freed',
  'cancel',
  'broadcast',
] as const;

export type NoticeKind = (typeof NOTICE_KINDS)[number];

export const NOTICE_KIND_BY_EVENT = {
  booking_confirmed: 'confirm',
  booking_moved: 'confirm',
  booking_updated: 'confirm',
  series_confirmed: 'confirm',
  customer_booked: 'confirm',
  customer_moved: 'confirm',
  booking_cancelled: 'cancel',
  series_ended: 'cancel',
  customer_cancelled: 'cancel',
  booking_reminder: 'reminder',
  slot_freed: 'freed',
  broadcast: 'broadcast',
} as const satisfies Record<NoticeParams['event'], NoticeKind>;
