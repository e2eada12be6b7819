import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { DatePickerSheet } from '@/components/DatePickerSheet';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { BusinessSwitcher } from '@/features/panel/BusinessSwitcher';
import type { Agenda } from '@/services/api/generated';
import { createStyleHook } from '@/theme/create-style-hook';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';
import { addDays, formatDate, listWeekDates } from '@/utils/dates';
import { DayButton } from './DayButton';
import { SwipeArea } from './timeline/SwipeArea';
import { findDay } from './use-agenda-week';

interface AgendaHeaderProps {
  date: string;
  currentDate: string;
  agenda: Agenda | undefined;
  onDateChange(date: string): void;
}

const MIN_WIDTH_WITH_LARGE_TITLE = 360;

export function AgendaHeader({
  date,
  currentDate,
  agenda,
  onDateChange,
}: AgendaHeaderProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_WITH_LARGE_TITLE;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const bookingCount = findDay(agenda, date)?.bookings.length;

  return (
    <View style={styles.header}>
      <Row style={styles.businessRow}>
        <View style={styles.fill}>
          <BusinessSwitcher />
        </View>
        {bookingCount !== undefined && (
          <Badge
            label={t('agenda.bookingCount', { count: bookingCount })}
            tone={bookingCount > 0 ? 'accent' : 'neutral'}
          />
        )}
      </Row>
      <Row gap="xxs" style={styles.titleRow}>
        <AppText
          role="heading"
          variant={isNarrow ? 'heading' : 'title'}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.3}
          style={styles.fill}
        >
          {formatDate(date)}
        </AppText>
        <IconButton
          icon={CalendarSearch}
          color="accent"
          label={t('agenda.pickDate')}
          onPress={() => setIsPickerOpen(true)}
        />
      </Row>
      <SwipeArea
        onSwipe={(direction) => onDateChange(addDays(date, 7 * direction))}
        style={styles.weekStrip}
      >
        {listWeekDates(date).map((weekDate) => (
          <DayButton
            key={weekDate}
            date={weekDate}
            day={findDay(agenda, weekDate)}
            isCurrent={weekDate === currentDate}
            isSelected={weekDate === date}
            onPress={onDateChange}
          />
        ))}
      </SwipeArea>
      {isPickerOpen && (
        <DatePickerSheet
          title={t('agenda.pickDate')}
          mode="single"
          initialRange={{ from: date, to: date }}
          onSelect={({ from }) => onDateChange(from)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  header: {
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderColor: palette.border,
  },
  businessRow: {
    zIndex: 1,
    minHeight: 24,
    marginTop: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  titleRow: {
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
  },
  weekStrip: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '92%',
    minWidth: 7 * MIN_TOUCH_SIZE,
  },
  fill: { flex: 1 },
}));
