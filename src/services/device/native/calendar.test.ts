import {
  createEventInCalendarAsync,
  requestCalendarPermissionsAsync,
} from 'expo-calendar';
import { Platform } from 'react-native';
import { nativeCalendar } from './calendar';

jest.mock('expo-calendar', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

const EVENT = {
  title: 'Usta Makas',
  location: 'Kadıköy',
  notes: 'Haircut',
  start: '2027-01-12T11:00:00.000Z',
  end: '2027-01-12T11:30:00.000Z',
};

function setPlatform(name, version) {
  jest.replaceProperty(Platform, 'OS', name);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

afterEach(() => jest.restoreAllMocks());
beforeEach(() => jest.clearAllMocks());

test("opens the system's editor with the event", async () => {
  setPlatform('ios', '18.1');

  await nativeCalendar.addEvent(EVENT);

  expect(createEventInCalendarAsync).toHaveBeenCalledWith({
    title: 'Usta Makas',
    location: 'Kadıköy',
    notes: 'Haircut',
    startDate: new Date('2027-01-12T11:00:00.000Z'),
    endDate: new Date('2027-01-12T11:30:00.000Z'),
  });
});

test.each([
  ['ios', '16.7', 1],
  ['ios', '17.0', 0],
  ['android', 34, 0],
])(
  '%s %s asks for permission %d times',
  async (name, version, expectedCount) => {
    setPlatform(name, version);

    await nativeCalendar.addEvent(EVENT);

    expect(requestCalendarPermissionsAsync).toHaveBeenCalledTimes(
      expectedCount,
    );
  },
);
