export { NotifyScreen as default } from '@/features/notify/NotifyScreen';
