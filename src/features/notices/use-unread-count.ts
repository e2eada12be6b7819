import { useQuery } from '@tanstack/react-query';
import { getUnreadNoticeCountOptions } from '@/services/api/generated/@tanstack/react-query.gen';

export function useUnreadCount(): number {
  return useQuery(getUnreadNoticeCountOptions()).data?.count ?? 0;
}
