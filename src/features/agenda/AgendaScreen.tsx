import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { Fab } from '@/components/Fab';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { usePanel } from '@/features/panel/panel-context';
import { useIsOnline } from '@/hooks/use-is-online';
import type { Agenda } from '@/services/api/generated';
import { addDays, isValidDate } from '@/utils/dates';
import { AgendaHeader } from './AgendaHeader';
import { useStyles } from './AgendaScreen.styles';
import { EmptyDay } from './EmptyDay';
import { DayGrid } from './grid/DayGrid';
import type { AgendaSlot } from './grid/drag-target';
import { ReturnButton } from './ReturnButton';
import { PanelBookingSheet } from './sheet/PanelBookingSheet';
import { SwipeArea, type SwipeDirection } from './timeline/SwipeArea';
import { TimelineSkeleton } from './timeline/TimelineSkeleton';
import {
  findDay,
  useAgendaWeek,
  useCurrentBusinessDate,
} from './use-agenda-week';
import { useBookingMove } from './use-booking-move';

export function AgendaScreen(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const canBook = usePanel().hasPermission('bookings');
  const isOnline = useIsOnline();
  const params = useLocalSearchParams<{ date?: string; bookingId?: string }>();
  const currentDate = useCurrentBusinessDate();
  const date = isValidDate(params.date) ? params.date : currentDate;
  const weekQuery = useAgendaWeek(date);
  const day = findDay(weekQuery.data, date);
  const moveBooking = useBookingMove(weekQuery.refetch);
  const [pressedBookingId, setPressedBookingId] = useState<string>();
  const openBookingId = pressedBookingId ?? params.bookingId;

  // Without a date in the route, the agenda moves on when the business day ends.
  const isCurrentDatePinned =
    useIsFocused() && day?.date === currentDate && params.date === currentDate;
  useEffect(() => {
    if (isCurrentDatePinned) router.setParams({ date: undefined });
  }, [isCurrentDatePinned]);

  const showDate = (nextDate: string): void =>
    router.setParams({ date: nextDate });
  const showAdjacentDate = (direction: SwipeDirection): void =>
    showDate(addDays(date, direction));
  const startManualBooking = (slot?: AgendaSlot): void =>
    router.push({
      pathname: '/manual-booking',
      params: slot
        ? { date, resourceId: slot.resource.id, start: slot.start }
        : { date },
    });
  const closeBooking = (): void => {
    setPressedBookingId(undefined);
    if (params.bookingId) router.setParams({ bookingId: undefined });
  };

  const renderDay = ({ slotStepMin }: Agenda): ReactNode => {
    if (!day) return null;
    if (day.isClosed && day.bookings.length === 0) {
      return (
        <SwipeArea onSwipe={showAdjacentDate} style={styles.emptyDay}>
          <EmptyDay day={day} />
        </SwipeArea>
      );
    }
    return (
      <DayGrid
        day={day}
        slotStepMin={slotStepMin}
        canEdit={canBook && isOnline}
        onBookingPress={setPressedBookingId}
        onBookingDrop={moveBooking}
        onCellPress={startManualBooking}
        onSwipe={showAdjacentDate}
        onRefresh={weekQuery.refetch}
      />
    );
  };

  return (
    <Screen isTab background="surface">
      <AgendaHeader
        date={date}
        currentDate={currentDate}
        agenda={weekQuery.data}
        onDateChange={showDate}
      />
      <View style={styles.body}>
        <Animated.View key={date} entering={FadeIn} style={styles.body}>
          <QueryContent
            query={weekQuery}
            skeleton={<TimelineSkeleton columnCount={3} />}
          >
            {renderDay}
          </QueryContent>
        </Animated.View>
        {date !== currentDate && (
          <ReturnButton
            label={t('common.today')}
            onPress={() => showDate(currentDate)}
          />
        )}
        {canBook && day && day.resources.length > 0 && (
          <Fab label={t('agenda.addBooking')} onPress={startManualBooking} />
        )}
      </View>
      {openBookingId ? (
        <PanelBookingSheet
          key={openBookingId}
          bookingId={openBookingId}
          listedBooking={day?.bookings.find(({ id }) => id === openBookingId)}
          onClose={closeBooking}
        />
      ) : null}
    </Screen>
  );
}
