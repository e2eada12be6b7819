import { useQuery } from '@tanstack/react-query';
import { usePanel } from '@/features/panel/panel-context';
import { useNow } from '@/hooks/use-now';
import { getBusinessOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { getLocalDate, MINUTE_MS } from '@/utils/dates';

/** The current business date, read from the business, since `reports` does not permit reading the agenda. */
export function useReportDate(): string {
  const calendarDate = getLocalDate(useNow());
  const { data: business } = useQuery({
    ...getBusinessOptions({ path: usePanel().path }),
    // After midnight, the date advances when the previous day's opening ends.
    refetchInterval: ({ state: { data } }) =>
      data && data.businessDate < calendarDate ? MINUTE_MS : false,
  });
  return business?.businessDate ?? calendarDate;
}
