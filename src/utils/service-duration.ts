import { i18n } from '@/i18n';

/** The duration to show beside a service's name; undefined when the name starts with it, as in "60 minutes". */
export function formatServiceDuration({
  name,
  durationMin,
}: {
  name: string;
  durationMin: number;
}): string | undefined {
  if (Number.parseInt(name, 10) === durationMin) return undefined;
  return i18n.t('common.duration', { minutes: durationMin });
}
