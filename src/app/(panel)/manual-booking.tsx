export { ManualBookingScreen as default } from '@/features/manual-booking/ManualBookingScreen';
