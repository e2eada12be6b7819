import {
  createEventInCalendarAsync,
  requestCalendarPermissionsAsync,
} from 'expo-calendar';
import { Platform } from 'react-native';
import type { CalendarService } from '../calendar';

// From this version on, and on Android, the system's editor needs no permission.
const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

export const nativeCalendar: CalendarService = {
  async addEvent({ start, end, ...event }) {
    if (
      Platform.OS === 'ios' &&
      parseInt(Platform.Version, 10) < FIRST_IOS_VERSION_WITHOUT_PERMISSION
    )
      await requestCalendarPermissionsAsync();
    await createEventInCalendarAsync({
      ...event,
      startDate: new Date(start),
      endDate: new Date(end),
    });
  },
};
