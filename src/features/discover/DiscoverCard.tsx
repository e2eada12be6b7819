import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Goal from 'lucide-react-native/icons/goal';
import Scissors from 'lucide-react-native/icons/scissors';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { BusinessCover } from '@/components/covers/BusinessCover';
import { Row } from '@/components/Row';
import { FavoriteButton } from '@/features/business/FavoriteButton';
import {
  formatLocation,
  formatUpcomingTime,
  hasPassed,
} from '@/features/business/format';
import { useNow } from '@/hooks/use-now';
import type { BusinessCard } from '@/services/api/generated';
import { useAppTheme } from '@/theme/theme';
import { formatPrice } from '@/utils/money';
import { useStyles } from './DiscoverScreen.styles';

function openBusiness({ id, distanceM }: BusinessCard): void {
  router.push(
    distanceM === null
      ? `/business/${id}`
      : `/business/${id}?distanceM=${distanceM}`,
  );
}

export const DiscoverCard = memo(function DiscoverCard({
  business,
}: {
  business: BusinessCard;
}): ReactNode {
  const styles = useStyles();
  const { palette } = useAppTheme();
  const { t } = useTranslation();
  const { lowestPriceKurus, nextFreeSlotStart } = business;
  const TypeIcon = business.type === 'barber' ? Scissors : Goal;
  const location = formatLocation(business.district, business.distanceM);
  const price =
    lowestPriceKurus === null ? null : formatPrice(lowestPriceKurus);
  const time = nextFreeSlotStart && formatUpcomingTime(nextFreeSlotStart);
  // A cached card can outlive its slot.
  const isSlotPast = hasPassed(nextFreeSlotStart, useNow());
  const slotLabel = time
    ? t('discover.nextFreeSlotLabel', { time })
    : t('discover.noFreeSlot');
  const labelParts = [
    business.name,
    t(`common.businessType.${business.type}`),
    location,
    price && t('discover.priceFromLabel', { price }),
    !isSlotPast && slotLabel,
  ];

  return (
    <View>
      <Card
        isFlush
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={() => openBusiness(business)}
      >
        <BusinessCover business={business} style={styles.cover} />
        <View style={styles.cardBody}>
          <Row style={styles.titleRow}>
            <AppText variant="subheading" numberOfLines={2} style={styles.name}>
              {business.name}
            </AppText>
            {price && (
              <AppText variant="subheading">
                {t('discover.priceFrom', { price })}
              </AppText>
            )}
          </Row>
          <Row gap="xs" style={styles.detailRow}>
            <Row gap="xs" style={styles.location}>
              <TypeIcon size={16} color={palette.textMuted} />
              <AppText
                variant="bodySmall"
                color="muted"
                style={styles.location}
              >
                {location}
              </AppText>
            </Row>
            {!isSlotPast && (
              <Badge
                icon={Clock}
                tone={time ? 'accent' : 'neutral'}
                label={time ?? t('discover.noFreeSlot')}
              />
            )}
          </Row>
        </View>
      </Card>
      {/* The key keeps a pending change out of a recycled row. */}
      <FavoriteButton
        key={business.id}
        business={business}
        style={styles.favoriteButton}
      />
    </View>
  );
});
