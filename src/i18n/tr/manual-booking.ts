export const manualBooking = {};
