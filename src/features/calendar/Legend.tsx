import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import {
  formatOrigin,
  ORIGIN_APPEARANCES,
  STATUS_APPEARANCES,
} from '@/features/agenda/booking-presentation';
import { createStyleHook } from '@/theme/create-style-hook';
import { useAppTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

/** What the icons of the blocks mean. A confirmed app booking has none. */
export function Legend(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const entries = [
    ...(['manual', 'series'] as const).map((origin) => ({
      ...ORIGIN_APPEARANCES[origin],
      label: formatOrigin(origin),
    })),
    ...(['completed', 'noshow'] as const).map((status) => ({
      ...STATUS_APPEARANCES[status],
      label: t(`common.bookingStatus.${status}`),
    })),
  ];
  return (
    <View style={styles.legend}>
      {entries.map(({ label, tone, icon: Icon }) => (
        <Row key={label} gap="xs">
          <Icon size={12} color={palette.tones[tone].foreground} />
          <AppText variant="caption" color={tone} maxFontSizeMultiplier={1.3}>
            {label}
          </AppText>
        </Row>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
    padding: spacing.sm,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
}));
