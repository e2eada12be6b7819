import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { useAppTheme } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';
import { formatDate, getToday } from '@/utils/dates';

interface DateTileProps {
  date: string;
  isUpcoming: boolean;
}

export function DateTile({ date, isUpcoming }: DateTileProps): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const isToday = date === getToday();
  const upcomingTone = isToday ? 'green' : 'accent';
  const tone = isUpcoming ? upcomingTone : 'neutral';
  return (
    <View style={[styles.tile, { backgroundColor: palette.tones[tone].tint }]}>
      <AppText variant="caption" weight="semibold" color={tone}>
        {isToday ? t('common.today') : formatDate(date, 'weekdayShort')}
      </AppText>
      <AppText variant="title" color={tone} isNumeric style={styles.day}>
        {formatDate(date, 'dayOfMonth')}
      </AppText>
      <AppText variant="caption" color={tone}>
        {formatDate(date, 'monthShort')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 56,
    alignSelf: 'flex-start',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 6,
    borderRadius: radius.control,
  },
  day: { marginVertical: -spacing.xxs },
});
