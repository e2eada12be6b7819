import { i18n } from '@/i18n';
import type { SlotStepMin } from '@/services/api/generated';

export const SLOT_STEP_OPTIONS_MIN: SlotStepMin[] = [15, 30, 60];
export const CUTOFF_OPTIONS_MIN = [0, 30, 60, 120, 240, 720, 1440, 2880];

export function formatSlotStep(minutes: number): string {
  return i18n.t('settings.slotStep.option', { minutes });
}

export function formatCutoff(minutes: number): string {
  if (minutes === 0) return i18n.t('settings.cutoff.untilStart');
  if (minutes === 60) return i18n.t('settings.cutoff.oneHour');
  return minutes % 60 === 0
    ? i18n.t('settings.cutoff.hours', { hours: minutes / 60 })
    : i18n.t('settings.cutoff.minutes', { minutes });
}
