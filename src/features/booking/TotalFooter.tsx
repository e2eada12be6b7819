import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import type { Slot } from '@/services/api/generated';
import { formatDateTime } from '@/utils/dates';
import { joinDetails } from '@/utils/join-details';
import { formatPrice } from '@/utils/money';
import { formatLowestTotal } from './lowest-total';
import type { BookingFlow } from './use-booking-flow';

interface TotalFooterProps {
  flow: BookingFlow;
  /** Once a slot is chosen, the footer shows its time and exact total. */
  slot?: Slot;
  canContinue: boolean;
}

export function TotalFooter({
  flow: { business, movedBooking, selection, goForward },
  slot,
  canContinue,
}: TotalFooterProps): ReactNode {
  const { t } = useTranslation();
  const { serviceIds, durationMin } = selection;
  const serviceCount = serviceIds.length;
  const countKey = serviceCount === 1 ? 'oneService' : 'manyServices';
  const exactTotalKurus = (slot ?? movedBooking)?.totalKurus;
  const details = slot
    ? formatDateTime(slot.start, 'medium')
    : joinDetails(
        business.type === 'barber' &&
          t(`booking.${countKey}`, { serviceCount }),
        t('common.duration', { minutes: durationMin }),
      );

  return (
    <Row>
      <View aria-live="polite" style={styles.half}>
        <AppText variant="heading" isNumeric>
          {exactTotalKurus === undefined
            ? formatLowestTotal(
                business.services.filter(({ id }) => serviceIds.includes(id)),
              )
            : formatPrice(exactTotalKurus)}
        </AppText>
        <AppText variant="caption" weight="regular" color="muted">
          {details}
        </AppText>
      </View>
      <Button
        label={t('common.continue')}
        isDisabled={!canContinue}
        onPress={() => goForward()}
        style={styles.half}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
