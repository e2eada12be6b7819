export { CreateBusinessScreen as default } from '@/features/create-business/CreateBusinessScreen';
