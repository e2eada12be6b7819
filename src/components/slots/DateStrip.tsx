import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/tokens';
import { formatDate } from '@/utils/dates';
import { AppText } from '../AppText';
import { Row } from '../Row';
import { DateButton, type DateStripDay } from './DateButton';

interface DateStripProps {
  days: DateStripDay[];
  selectedDate: string;
  onSelect(date: string): void;
  /** Shown at the end of the month's row. */
  trailing?: ReactNode;
}

/** The selected date's month, above dates that scroll through the gutters of a padded parent. */
export function DateStrip({
  days,
  selectedDate,
  onSelect,
  trailing,
}: DateStripProps): ReactNode {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const [contentWidth, setContentWidth] = useState(0);
  const selectedIndex = days.findIndex(({ date }) => date === selectedDate);
  const dateWidth =
    (contentWidth - 2 * spacing.gutter + spacing.sm) / days.length;
  // The two previous dates stay in view.
  const scrollOffset =
    contentWidth === 0 ? 0 : Math.max(0, selectedIndex - 2) * dateWidth;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: scrollOffset });
  }, [scrollOffset]);

  return (
    <View style={styles.container}>
      <Row>
        <AppText role="heading" variant="subheading" style={styles.month}>
          {formatDate(selectedDate, 'month')}
        </AppText>
        {trailing}
      </Row>
      <ScrollView
        ref={scrollRef}
        role="radiogroup"
        aria-label={t('booking.slots.date')}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={setContentWidth}
        style={styles.strip}
        contentContainerStyle={styles.dates}
      >
        {days.map((day) => (
          <DateButton
            key={day.date}
            day={day}
            isSelected={day.date === selectedDate}
            onSelect={onSelect}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  month: { flex: 1 },
  strip: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  dates: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
