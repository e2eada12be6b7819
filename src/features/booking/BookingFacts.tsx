import type { LucideIcon } from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import Goal from 'lucide-react-native/icons/goal';
import MapPin from 'lucide-react-native/icons/map-pin';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import type { BookingBusiness } from '@/services/api/generated';
import {
  formatDate,
  formatTimeRange,
  getLocalDate,
  MINUTE_MS,
} from '@/utils/dates';
import { joinDetails } from '@/utils/join-details';
import { formatAddress, formatNightOf } from './format';

interface BookingFactsProps {
  business: BookingBusiness;
  start: string;
  end: string;
  businessDate: string;
  /** Undefined for any resource. */
  resourceName?: string;
}

/** When, with whom and where. */
export function BookingFacts({
  business,
  start,
  end,
  businessDate,
  resourceName,
}: BookingFactsProps): ReactNode {
  const { t } = useTranslation();
  const minutes = (Date.parse(end) - Date.parse(start)) / MINUTE_MS;
  return (
    <>
      <FactRow
        icon={Calendar}
        title={formatDate(getLocalDate(start))}
        subtitle={joinDetails(
          formatTimeRange(start, end),
          t('common.duration', { minutes }),
          formatNightOf(start, businessDate),
        )}
      />
      <FactRow
        icon={business.type === 'pitch' ? Goal : User}
        title={resourceName ?? t('booking.anyResource')}
        subtitle={t(
          resourceName
            ? `common.businessType.${business.type}`
            : `booking.${business.type}.anyResourceHint`,
        )}
      />
      <FactRow
        icon={MapPin}
        title={business.name}
        subtitle={formatAddress(business)}
      />
    </>
  );
}

interface FactRowProps {
  icon: LucideIcon;
  title: string;
  subtitle: string;
}

function FactRow({ icon, title, subtitle }: FactRowProps): ReactNode {
  return (
    <Row>
      <IconTile icon={icon} />
      <View style={styles.text}>
        <AppText variant="subheading">{title}</AppText>
        <AppText variant="bodySmall" color="muted">
          {subtitle}
        </AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
