import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { formatCustomerName } from '@/features/customers/format';
import type {
  AffectedBooking,
  CreateClosureData,
} from '@/services/api/generated';
import { formatDateTime } from '@/utils/dates';
import { joinDetails } from '@/utils/join-details';

export type AffectedBookingsQuery = CreateClosureData['query'];

interface AffectedBookingsSheetProps {
  bookings: AffectedBooking[];
  canKeep: boolean;
  onChoose(query: AffectedBookingsQuery): void;
  onClose(): void;
}

// The sheet is not virtualized, and a business can have thousands of future bookings.
const MAX_ROW_COUNT = 100;

export function AffectedBookingsSheet({
  bookings,
  canKeep,
  onChoose,
  onClose,
}: AffectedBookingsSheetProps): ReactNode {
  const { t } = useTranslation();
  const hiddenCount = bookings.length - MAX_ROW_COUNT;
  return (
    <Sheet
      title={t('hours.affected.title', { bookingCount: bookings.length })}
      onClose={onClose}
      footer={
        <>
          {canKeep && (
            <Button
              label={t('hours.affected.keep')}
              requiresConnection
              onPress={() => onChoose({ onAffected: 'keep' })}
            />
          )}
          <Button
            label={t('hours.affected.cancel')}
            variant="destructive"
            requiresConnection
            onPress={() => onChoose({ onAffected: 'cancel' })}
          />
        </>
      }
    >
      <Callout
        tone="amber"
        icon={TriangleAlert}
        message={t('hours.affected.hint')}
      />
      <ListGroup>
        {bookings.slice(0, MAX_ROW_COUNT).map((booking) => {
          const name = formatCustomerName(booking.customerName);
          return (
            <ListRow
              key={booking.id}
              leading={<Avatar name={name} size={40} tone="neutral" />}
              title={name}
              subtitle={joinDetails(
                formatDateTime(booking.start, 'medium'),
                booking.resourceName,
              )}
            />
          );
        })}
      </ListGroup>
      {hiddenCount > 0 && (
        <AppText variant="bodySmall" color="muted" isCentered>
          {t('hours.affected.more', { bookingCount: hiddenCount })}
        </AppText>
      )}
    </Sheet>
  );
}
