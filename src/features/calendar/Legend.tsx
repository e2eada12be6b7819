import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Badge } from '@/components/Badge';
import {
  formatOrigin,
  ORIGIN_APPEARANCES,
  STATUS_APPEARANCES,
} from '@/features/agenda/booking-presentation';
import { createStyleHook } from '@/theme/create-style-hook';
import { spacing } from '@/theme/tokens';

/** What the colors and icons of the blocks mean. */
export function Legend(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.legend}
      contentContainerStyle={styles.content}
    >
      {(['app', 'manual', 'series'] as const).map((origin) => (
        <Badge
          key={origin}
          label={formatOrigin(origin)}
          {...ORIGIN_APPEARANCES[origin]}
        />
      ))}
      {(['completed', 'noshow'] as const).map((status) => (
        <Badge
          key={status}
          label={t(`common.bookingStatus.${status}`)}
          {...STATUS_APPEARANCES[status]}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  legend: {
    flexGrow: 0,
    flexShrink: 0,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
  content: { gap: 6, paddingHorizontal: spacing.md, paddingVertical: 6 },
}));
