import { createEventInCalendarAsync } from 'expo-calendar';
import type { CalendarService } from '../calendar';

export const nativeCalendar: CalendarService = {
  async addEvent({ start, end, ...event }) {
    await createEventInCalendarAsync({
      ...event,
      startDate: new Date(start),
      endDate: new Date(end),
    });
  },
};
