import { useQuery } from '@tanstack/react-query';
import { useDeviceServices } from '@/services/device/DeviceServices';
import type { PushPermission } from '@/services/device/push';

export const PUSH_PERMISSION_QUERY_KEY = ['pushPermission'];

/** Read again in the foreground, since it can change in the system settings. */
export function usePushPermission(): PushPermission | undefined {
  const { push } = useDeviceServices();
  return useQuery({
    queryKey: PUSH_PERMISSION_QUERY_KEY,
    queryFn: () => push.getPermission(),
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
  }).data;
}
