import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { formatCustomerName } from '@/features/customers/format';
import type { Series } from '@/services/api/generated';
import { createStyleHook } from '@/theme/create-style-hook';
import { useAppTheme } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';
import { formatRelativeDate, getLocalDate } from '@/utils/dates';
import { formatPrice } from '@/utils/money';
import { formatPattern, formatSelection } from './format';

interface SeriesCardProps {
  series: Series;
  onPress(): void;
}

export function SeriesCard({ series, onPress }: SeriesCardProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const name = formatCustomerName(series.customerName, series.customerPhone);
  return (
    <Card
      aria-label={`${name}, ${formatPattern(series)}, ${series.resourceName}`}
      onPress={onPress}
    >
      <Row>
        <View style={styles.timeTile}>
          <Repeat size={16} color={palette.accent} />
          <AppText variant="subheading" weight="bold" color="accent" isNumeric>
            {series.startTime}
          </AppText>
        </View>
        <View style={styles.fill}>
          <AppText variant="subheading" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="bodySmall" color="secondary" numberOfLines={2}>
            {formatSelection(series)}
          </AppText>
          <Row gap="sm">
            <AppText variant="bodySmall" color="muted" style={styles.fill}>
              {series.nextStart
                ? t('series.next', {
                    date: formatRelativeDate(
                      getLocalDate(series.nextStart),
                      'short',
                    ),
                  })
                : t('series.noUpcomingWeeks')}
            </AppText>
            {series.agreedPriceKurus !== null && (
              <AppText variant="label" isNumeric>
                {formatPrice(series.agreedPriceKurus)}
              </AppText>
            )}
          </Row>
        </View>
      </Row>
    </Card>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  fill: { flex: 1 },
  timeTile: {
    minWidth: 64,
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    padding: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: palette.tones.accent.tint,
  },
}));
