import type { manualBooking as source } from '../tr/manual-booking';

export const manualBooking: typeof source = {};
