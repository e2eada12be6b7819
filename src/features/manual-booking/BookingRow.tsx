import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/ListRow';
import { formatCustomerName } from '@/features/customers/format';
import type { PanelBooking } from '@/services/api/generated';
import { formatRelativeDateTime } from '@/utils/dates';
import { joinDetails } from '@/utils/join-details';

/** The booking as it is before a sheet changes it. */
export function BookingRow({ booking }: { booking: PanelBooking }): ReactNode {
  return (
    <ListRow
      leading={<Avatar name={booking.customerName} />}
      title={formatCustomerName(booking.customerName, booking.customerPhone)}
      subtitle={joinDetails(
        formatRelativeDateTime(booking.start),
        booking.resourceName,
      )}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0, paddingVertical: 0 },
});
