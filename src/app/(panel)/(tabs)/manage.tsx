export { ManageScreen as default } from '@/features/panel/ManageScreen';
