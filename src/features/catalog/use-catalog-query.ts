import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { usePanel } from '@/features/panel/panel-context';
import type { Catalog } from '@/services/api/generated';
import { getCatalogOptions } from '@/services/api/generated/@tanstack/react-query.gen';

export function useCatalogQuery(): UseQueryResult<Catalog, unknown> {
  return useQuery(getCatalogOptions({ path: usePanel().path }));
}
