import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { Touchable } from '@/components/Touchable';
import { useNow } from '@/hooks/use-now';
import type { Business, DayHours, OpenState } from '@/services/api/generated';
import { createStyleHook } from '@/theme/create-style-hook';
import { useAppTheme } from '@/theme/theme';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';
import { formatWeekday, getWeekday, WEEKDAYS } from '@/utils/dates';
import { formatNextOpenChange, hasPassed } from './format';

/** Whether the business is open now; expands to its weekly hours. */
export function OpeningHours({ business }: { business: Business }): ReactNode {
  const styles = useStyles();
  const { palette } = useAppTheme();
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        accessibilityHint={t('business.showHours')}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <OpenStateText openState={business.openState} />
        <Chevron size={18} color={palette.textMuted} />
      </Touchable>
      {isExpanded && (
        <Animated.View entering={FadeIn} style={styles.week}>
          {WEEKDAYS.map((weekday) => (
            <WeekdayRow
              key={weekday}
              weekday={weekday}
              hours={business.weeklyHours.find(({ day }) => day === weekday)}
              isToday={weekday === getWeekday(business.businessDate)}
            />
          ))}
        </Animated.View>
      )}
    </View>
  );
}

function OpenStateText({ openState }: { openState: OpenState }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isOpen, closesAt, opensAt } = openState;
  // A cached state is wrong once its next change has passed.
  if (hasPassed(closesAt ?? opensAt, useNow())) {
    return (
      <AppText variant="label" color="secondary" style={styles.summary}>
        {t('business.hours')}
      </AppText>
    );
  }
  const nextChange = formatNextOpenChange(openState);
  return (
    <AppText variant="bodySmall" color="muted" style={styles.summary}>
      <AppText variant="label" color={isOpen ? 'green' : 'red'}>
        {t(isOpen ? 'business.open' : 'common.closed')}
      </AppText>
      {nextChange && ` · ${nextChange}`}
    </AppText>
  );
}

interface WeekdayRowProps {
  weekday: number;
  hours: DayHours | undefined;
  isToday: boolean;
}

function WeekdayRow({ weekday, hours, isToday }: WeekdayRowProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const variant = isToday ? 'label' : 'bodySmall';
  const color = isToday ? 'accent' : 'secondary';
  return (
    <Row accessible style={[styles.weekday, isToday && styles.today]}>
      <AppText variant={variant} color={color}>
        {formatWeekday(weekday)}
      </AppText>
      <AppText variant={variant} color={hours ? color : 'muted'} isNumeric>
        {hours ? `${hours.open} – ${hours.close}` : t('common.closed')}
      </AppText>
    </Row>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
    marginLeft: -spacing.sm,
    paddingHorizontal: spacing.sm,
    alignSelf: 'flex-start',
    borderRadius: radius.control,
  },
  summary: { flexShrink: 1 },
  week: {
    marginTop: spacing.lg,
    padding: spacing.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.border,
  },
  weekday: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.sm,
  },
  today: { backgroundColor: palette.tones.accent.tint },
}));
