export { ResourceHoursScreen as default } from '@/features/hours/ResourceHoursScreen';
