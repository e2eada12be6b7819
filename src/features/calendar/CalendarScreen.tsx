import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { IconButton } from '@/components/IconButton';
import { QueryContent } from '@/components/QueryContent';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { ReturnButton } from '@/features/agenda/ReturnButton';
import { SwipeArea } from '@/features/agenda/timeline/SwipeArea';
import { TimelineSkeleton } from '@/features/agenda/timeline/TimelineSkeleton';
import {
  useAgendaWeek,
  useCurrentBusinessDate,
} from '@/features/agenda/use-agenda-week';
import { usePanel } from '@/features/panel/panel-context';
import { addDays, formatDateRange, getMonday } from '@/utils/dates';
import { useStyles } from './CalendarScreen.styles';
import { Legend } from './Legend';
import { countBookings, filterDayByResource, listResources } from './week-days';
import { WeekGrid } from './WeekGrid';

export function CalendarScreen(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { businessType } = usePanel();
  const currentDate = useCurrentBusinessDate();
  const [weekOffset, setWeekOffset] = useState(0);
  const [resourceId, setResourceId] = useState<string>();
  const monday = addDays(getMonday(currentDate), 7 * weekOffset);
  const weekQuery = useAgendaWeek(monday);
  const currentWeek = useAgendaWeek(currentDate).data;

  const allDays =
    weekQuery.data?.days.filter(({ date }) => date >= monday) ?? [];
  // While another week loads, the filter keeps the resources of the current one.
  const resources = listResources(
    weekQuery.data ? allDays : (currentWeek?.days ?? []),
  );
  const resource = resources.find(({ id }) => id === resourceId);
  const days = resource
    ? allDays.map((day) => filterDayByResource(day, resource.id))
    : allDays;
  const changeWeek = (weekCount: number): void =>
    setWeekOffset(weekOffset + weekCount);
  const openAgenda = (date: string): void =>
    router.navigate({ pathname: '/agenda', params: { date } });

  return (
    <Screen isTab background="surface">
      <Row gap="sm" style={styles.titleRow}>
        <View style={styles.title}>
          <AppText role="heading" variant="title" maxFontSizeMultiplier={1.3}>
            {formatDateRange(monday, addDays(monday, 6))}
          </AppText>
          <AppText
            variant="bodySmall"
            color="muted"
            maxFontSizeMultiplier={1.3}
          >
            {weekQuery.data
              ? t('agenda.bookingCount', { count: countBookings(days) })
              : ' '}
          </AppText>
        </View>
        <IconButton
          icon={ChevronLeft}
          variant="tonal"
          label={t('agenda.calendar.previousWeek')}
          onPress={() => changeWeek(-1)}
        />
        <IconButton
          icon={ChevronRight}
          variant="tonal"
          label={t('agenda.calendar.nextWeek')}
          onPress={() => changeWeek(1)}
        />
      </Row>
      {resources.length > 1 && (
        <View style={styles.filters}>
          <ChipRow>
            <Chip
              label={t(`agenda.calendar.allResources.${businessType}`)}
              isSelected={!resource}
              onPress={() => setResourceId(undefined)}
            />
            {resources.map(({ id, name }) => (
              <Chip
                key={id}
                label={name}
                isSelected={id === resourceId}
                onPress={() => setResourceId(id)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      <SwipeArea onSwipe={changeWeek} style={styles.body}>
        <Animated.View key={monday} entering={FadeIn} style={styles.body}>
          <QueryContent
            query={weekQuery}
            skeleton={<TimelineSkeleton columnCount={7} />}
          >
            {() => (
              <WeekGrid
                monday={monday}
                days={days}
                currentDate={currentDate}
                onDayPress={openAgenda}
                onRefresh={weekQuery.refetch}
              />
            )}
          </QueryContent>
        </Animated.View>
        {weekOffset !== 0 && (
          <ReturnButton
            label={t('agenda.calendar.thisWeek')}
            onPress={() => setWeekOffset(0)}
          />
        )}
      </SwipeArea>
      {weekQuery.data && <Legend />}
    </Screen>
  );
}
