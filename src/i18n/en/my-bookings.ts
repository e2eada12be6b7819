import type { myBookings as source } from '../tr/my-bookings';

export const myBookings: typeof source = {};
