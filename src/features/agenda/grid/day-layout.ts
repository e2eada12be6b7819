import type { AgendaDay, AgendaResource } from '@/services/api/generated';
import { MINUTE_MS } from '@/utils/dates';
import { layOutBookings, type BookingFrame } from '../timeline/booking-frames';
import {
  createTimeScale,
  getHourRange,
  type TimeScale,
} from '../timeline/time-scale';

export interface DayLayout {
  scale: TimeScale;
  resources: AgendaResource[];
  columnWidth: number;
  /** The width of all columns together. */
  width: number;
  frames: BookingFrame[];
}

const MIN_COLUMN_WIDTH = 80;
const SCROLLING_COLUMN_WIDTH = 104;
const MIN_BLOCK_HEIGHT = 24;

/** When the columns do not fit, half of one shows that the grid scrolls. */
function getColumnWidth(resourceCount: number, viewportWidth: number): number {
  if (resourceCount * MIN_COLUMN_WIDTH <= viewportWidth) {
    return viewportWidth / resourceCount;
  }
  const wholeColumnCount = Math.floor(viewportWidth / SCROLLING_COLUMN_WIDTH);
  return Math.round(viewportWidth / (wholeColumnCount + 0.5));
}

/** The shorter the day's bookings, the taller its hours. */
function getHourHeight({ bookings, resources }: AgendaDay): number {
  const shortestMin = Math.min(
    resources[0]?.kind === 'pitch' ? 60 : 30,
    ...bookings.map(
      ({ start, end }) => (Date.parse(end) - Date.parse(start)) / MINUTE_MS,
    ),
  );
  if (shortestMin >= 60) return 72;
  return shortestMin >= 30 ? 104 : 128;
}

export function createDayLayout(
  day: AgendaDay,
  viewportWidth: number,
  fontScale: number,
): DayLayout {
  const { date, resources, bookings } = day;
  const hourHeight = Math.round(getHourHeight(day) * fontScale);
  const scale = createTimeScale(date, getHourRange([day]), hourHeight);
  const columnWidth = getColumnWidth(resources.length, viewportWidth);
  const frames = resources.flatMap(({ id }, columnIndex) =>
    layOutBookings(
      bookings.filter(({ resourceId }) => resourceId === id),
      scale,
      {
        left: columnIndex * columnWidth,
        width: columnWidth,
        minBlockHeight: MIN_BLOCK_HEIGHT * fontScale,
      },
    ),
  );
  const width = columnWidth * resources.length;
  return { scale, resources, columnWidth, width, frames };
}
