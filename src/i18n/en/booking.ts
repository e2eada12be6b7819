import type { booking as source } from '../tr/booking';

export const booking: typeof source = {};
