export { nativeDeviceServices } from '@/services/device/native';
