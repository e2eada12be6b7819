import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Phone from 'lucide-react-native/icons/phone';
import Repeat from 'lucide-react-native/icons/repeat';
import Globe from 'lucide-react-native/icons/globe';
import UserX from 'lucide-react-native/icons/user-x';
import X from 'lucide-react-native/icons/x';
import { formatNightOf } from '@/features/booking/format';
import { formatCustomerName } from '@/features/customers/format';
import { i18n } from '@/i18n';
import type { PanelBooking } from '@/services/api/generated';
import type { ToneName } from '@/theme/palette';
import { formatDate, getLocalDate } from '@/utils/dates';
import { joinDetails } from '@/utils/join-details';

interface BookingAppearance {
  tone: ToneName;
  icon: LucideIcon;
}

export const STATUS_APPEARANCES = {
  confirmed: { tone: 'blue', icon: Globe },
  completed: { tone: 'green', icon: Check },
  noshow: { tone: 'red', icon: UserX },
  cancelled: { tone: 'neutral', icon: X },
} satisfies Record<string, BookingAppearance>;

export const ORIGIN_APPEARANCES = {
  app: STATUS_APPEARANCES.confirmed,
  manual: { tone: 'violet', icon: Phone },
  series: { tone: 'violet', icon: Repeat },
} satisfies Record<string, BookingAppearance>;

type BookingOrigin = keyof typeof ORIGIN_APPEARANCES;

export function getBookingOrigin(booking: PanelBooking): BookingOrigin {
  return booking.seriesId ? 'series' : booking.source;
}

export function formatOrigin(origin: BookingOrigin): string {
  return i18n.t(
    origin === 'series' ? 'common.series' : `agenda.source.${origin}`,
  );
}

/** A confirmed booking is drawn by its origin, any other by its status. */
export function getBookingAppearance(booking: PanelBooking): BookingAppearance {
  return booking.status === 'confirmed'
    ? ORIGIN_APPEARANCES[getBookingOrigin(booking)]
    : STATUS_APPEARANCES[booking.status];
}

export function formatCustomerLabel(booking: PanelBooking): string {
  return formatCustomerName(booking.customerName, booking.customerPhone);
}

export function formatServiceNames({ services }: PanelBooking): string {
  return services.map(({ name }) => name).join(', ');
}

/** The calendar date, and for a start after midnight the night that it belongs to. */
export function formatBookingDate({
  start,
  businessDate,
}: PanelBooking): string {
  return joinDetails(
    formatDate(getLocalDate(start)),
    formatNightOf(start, businessDate),
  );
}
