export const myBookings = {};
