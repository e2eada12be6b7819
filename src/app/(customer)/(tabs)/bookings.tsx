export { MyBookingsScreen as default } from '@/features/my-bookings/MyBookingsScreen';
