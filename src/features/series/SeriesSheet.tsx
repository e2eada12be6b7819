import { useMutation, useQuery } from '@tanstack/react-query';
import Calendar from 'lucide-react-native/icons/calendar';
import Phone from 'lucide-react-native/icons/phone';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { requestConfirmation } from '@/components/confirmation-store';
import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { QueryContent } from '@/components/QueryContent';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { showToast } from '@/components/toast-store';
import { formatCustomerName } from '@/features/customers/format';
import { usePanel } from '@/features/panel/panel-context';
import type { Series } from '@/services/api/generated';
import {
  endSeriesMutation,
  getSeriesOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { spacing } from '@/theme/tokens';
import { callPhone } from '@/utils/links';
import {
  formatAgreedPrice,
  formatEnd,
  formatPattern,
  formatSelection,
} from './format';
import { SeriesWeekRow } from './SeriesWeekRow';

interface SeriesSheetProps {
  series: Series;
  onClose(): void;
}

export function SeriesSheet({ series, onClose }: SeriesSheetProps): ReactNode {
  const { t } = useTranslation();
  const { customerName, customerPhone } = series;
  const path = { ...usePanel().path, seriesId: series.id };
  const query = useQuery(getSeriesOptions({ path }));
  const endSeries = useMutation({
    ...endSeriesMutation(),
    onSuccess() {
      showToast(t('series.end.done'));
      onClose();
    },
  });

  const confirmEnd = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t('series.end.title'),
      message: t('series.end.message'),
      confirmLabel: t('series.end.action'),
      isDestructive: true,
    });
    if (isConfirmed) endSeries.mutate({ path });
  };

  return (
    <Sheet
      title={formatPattern(series)}
      onClose={onClose}
      footer={
        <Button
          label={t('series.end.action')}
          variant="destructive"
          isBusy={endSeries.isPending}
          requiresConnection
          onPress={confirmEnd}
        />
      }
    >
      <ListRow
        leading={<Avatar name={customerName} />}
        title={formatCustomerName(customerName, customerPhone)}
        subtitle={formatSelection(series)}
        trailing={
          customerPhone && (
            <IconButton
              icon={Phone}
              variant="tonal"
              label={t('common.call')}
              onPress={() => callPhone(customerPhone)}
            />
          )
        }
        style={styles.customer}
      />
      <Row gap="sm" style={styles.badges}>
        <Badge icon={Tag} label={formatAgreedPrice(series)} />
        <Badge icon={Calendar} tone="neutral" label={formatEnd(series)} />
      </Row>
      <AppText role="heading" variant="subheading" style={styles.heading}>
        {t('series.weeks')}
      </AppText>
      <QueryContent query={query}>
        {({ bookings }) =>
          bookings.length === 0 ? (
            <AppText color="muted">{t('series.noUpcomingWeeks')}</AppText>
          ) : (
            <ListGroup>
              {bookings.map((booking) => (
                <SeriesWeekRow key={booking.id} booking={booking} />
              ))}
            </ListGroup>
          )
        }
      </QueryContent>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  customer: { paddingHorizontal: 0, paddingVertical: 0 },
  badges: { flexWrap: 'wrap' },
  heading: { marginTop: spacing.sm },
});
