import type { ServiceDetails } from '@/features/catalog/service-form';
import { setDayHours } from '@/features/hours/weekly-hours';
import { i18n } from '@/i18n';
import type {
  BusinessType,
  DayHours,
  SlotStepMin,
} from '@/services/api/generated';
import { WEEKDAYS } from '@/utils/dates';

/** Everything that a new business needs besides its details. */
export interface BusinessSetup {
  type: BusinessType;
  slotStepMin: SlotStepMin;
  weeklyHours: DayHours[];
  resources: { name: string }[];
  services: ServiceDetails[];
}

const BARBER_SERVICES = [
  { nameKey: 'haircut', durationMin: 30, priceKurus: 25_000 },
  { nameKey: 'beard', durationMin: 30, priceKurus: 15_000 },
  { nameKey: 'haircutAndBeard', durationMin: 60, priceKurus: 35_000 },
  { nameKey: 'kids', durationMin: 30, priceKurus: 20_000 },
  { nameKey: 'skinCare', durationMin: 45, priceKurus: 40_000 },
] as const;

const PITCH_SERVICES = [
  { durationMin: 60, priceKurus: 240_000 },
  { durationMin: 90, priceKurus: 330_000 },
];

export function listServicePresets(type: BusinessType): ServiceDetails[] {
  return type === 'barber'
    ? BARBER_SERVICES.map(({ nameKey, ...service }) => ({
        ...service,
        name: i18n.t(`createBusiness.presets.${nameKey}`),
      }))
    : PITCH_SERVICES.map((service) => ({
        ...service,
        name: i18n.t('createBusiness.presets.match', {
          minutes: service.durationMin,
        }),
      }));
}

export function createPitchPreset(number: number): { name: string } {
  return { name: i18n.t('createBusiness.presets.pitch', { number }) };
}

export function createPresetSetup(
  type: BusinessType,
  ownerName: string,
): BusinessSetup {
  if (type === 'barber') {
    return {
      type,
      slotStepMin: 30,
      weeklyHours: setDayHours([], [1, 2, 3, 4, 5, 6], {
        open: '09:00',
        close: '19:00',
      }),
      resources: [{ name: ownerName }],
      services: listServicePresets(type).slice(0, 1),
    };
  }
  return {
    type,
    slotStepMin: 60,
    weeklyHours: setDayHours([], WEEKDAYS, { open: '10:00', close: '02:00' }),
    resources: [createPitchPreset(1)],
    services: listServicePresets(type),
  };
}
