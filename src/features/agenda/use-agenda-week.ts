import { useQuery } from '@tanstack/react-query';
import type { QueryState } from '@/components/QueryContent';
import { usePanel } from '@/features/panel/panel-context';
import { useNow } from '@/hooks/use-now';
import type { Agenda, AgendaDay } from '@/services/api/generated';
import { getAgendaOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { addDays, getLocalDate, getMonday } from '@/utils/dates';

/**
 * The week that contains `date`, so that changing the day needs no request.
 * It starts with the previous Sunday, whose opening can run into Monday.
 */
export function useAgendaWeek(date: string): QueryState<Agenda> {
  const { path } = usePanel();
  const from = addDays(getMonday(date), -1);
  return useQuery(
    getAgendaOptions({ path, query: { from, to: addDays(from, 7) } }),
  );
}

export function findDay(
  agenda: Agenda | undefined,
  date: string,
): AgendaDay | undefined {
  return agenda?.days.find((day) => day.date === date);
}

/**
 * Today, or yesterday while its opening runs past midnight. It follows the
 * clock, so it is also right when the agenda comes from the offline cache.
 */
export function useCurrentBusinessDate(): string {
  const nowMs = useNow();
  const today = getLocalDate(nowMs);
  const yesterday = addDays(today, -1);
  const opening = findDay(useAgendaWeek(today).data, yesterday)?.opening;
  return opening && nowMs < Date.parse(opening.end) ? yesterday : today;
}
