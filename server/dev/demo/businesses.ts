import type { DayHours } from '../../src/features/availability/schedule.ts';
import type { CreateBusinessInput } from '../../src/features/businesses/schemas.ts';
import type { UpdatePriceRuleInput } from '../../src/features/catalog/schemas.ts';
import type { ResourceHours } from '../../src/features/hours/schemas.ts';

type Services = NonNullable<CreateBusinessInput['services']>;

export interface DemoBusiness extends Omit<CreateBusinessInput, 'phone'> {
  /** Added to the base price of every service, by period. */
  surcharges?: (Omit<UpdatePriceRuleInput, 'priceKurus'> & {
    percent: number;
  })[];
  hoursByResourceName?: Record<string, ResourceHours>;
}

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];
const MONDAY_TO_SATURDAY = [...MONDAY_TO_FRIDAY, 6];

function createHours(days: number[], open: string, close: string): DayHours[] {
  return days.map((day) => ({ day, open, close }));
}

function createBarberServices(haircutLira: number): Services {
  const kurus = haircutLira * 100;
  return [
    { name: 'Saç kesimi', durationMin: 30, priceKurus: kurus },
    { name: 'Sakal tıraşı', durationMin: 30, priceKurus: (kurus * 3) / 5 },
    { name: 'Cilt bakımı', durationMin: 45, priceKurus: (kurus * 8) / 5 },
    { name: 'Çocuk tıraşı', durationMin: 30, priceKurus: (kurus * 4) / 5 },
    { name: 'Saç boyama', durationMin: 60, priceKurus: kurus * 3 },
  ];
}

type Listing = [
  name: string,
  address: string,
  district: string,
  lat: number,
  lng: number,
];

function toDetails(
  listing: Listing,
): Pick<DemoBusiness, 'name' | 'address' | 'district' | 'lat' | 'lng'> {
  const [name, address, district, lat, lng] = listing;
  return { name, address, district, lat, lng };
}

function createBarbershop(
  listing: Listing,
  haircutLira: number,
  staffNames: string[],
): DemoBusiness {
  return {
    ...toDetails(listing),
    type: 'barber',
    slotStepMin: 30,
    weeklyHours: createHours(MONDAY_TO_SATURDAY, '09:00', '20:00'),
    resources: staffNames.map((staffName) => ({ name: staffName })),
    services: createBarberServices(haircutLira),
  };
}

function createPitch(
  listing: Listing,
  hourLira: number,
  pitchNames: string[],
): DemoBusiness {
  return {
    ...toDetails(listing),
    type: 'pitch',
    slotStepMin: 60,
    weeklyHours: createHours(EVERY_DAY, '10:00', '02:00'),
    resources: pitchNames.map((pitchName) => ({ name: pitchName })),
    services: [
      { name: '60 dakika', durationMin: 60, priceKurus: hourLira * 100 },
      { name: '90 dakika', durationMin: 90, priceKurus: hourLira * 140 },
    ],
  };
}

// prettier-ignore
export const USTA_MAKAS: DemoBusiness = {
  ...createBarbershop(['Usta Makas', 'Moda Caddesi No: 48', 'Kadıköy', 40.9853, 29.0256], 250, ['Emre', 'Hakan', 'Yusuf']),
  weeklyHours: [...createHours([0], '10:00', '18:00'), ...createHours(MONDAY_TO_SATURDAY, '09:00', '19:00')],
  hoursByResourceName: {
    Emre: {
      weeklyHours: null,
      breaks: [{ weekdays: EVERY_DAY, startTime: '13:00', endTime: '14:00', label: 'Öğle arası' }],
    },
    Hakan: {
      weeklyHours: null,
      breaks: [{ weekdays: [5], startTime: '12:30', endTime: '14:00', label: 'Cuma namazı' }],
    },
    Yusuf: { weeklyHours: createHours([0, 1, 2, 4, 5, 6], '10:30', '19:00'), breaks: [] },
  },
};

// prettier-ignore
export const MODA_ARENA: DemoBusiness = {
  ...createPitch(['Moda Arena', 'Şair Nefi Sokak No: 21', 'Kadıköy', 40.9812, 29.0311], 2400, ['Saha 1', 'Saha 2']),
  slotStepMin: 30,
  surcharges: [
    { weekdays: EVERY_DAY, startTime: '19:00', endTime: '02:00', percent: 25 },
    { weekdays: [0, 6], startTime: '10:00', endTime: '19:00', percent: 12.5 },
  ],
};

// prettier-ignore
export const OTHER_BUSINESSES: DemoBusiness[] = [
  createBarbershop(['Berber İsmail', 'Uncular Caddesi No: 12', 'Üsküdar', 41.0243, 29.0148], 200, ['İsmail']),
  createBarbershop(['Çarşı Berberi', 'Şair Leyla Sokak No: 7', 'Beşiktaş', 41.0435, 29.0049], 350, ['Cemal', 'Onur']),
  createBarbershop(['Galata Ustura', 'Serdar-ı Ekrem Sokak No: 30', 'Beyoğlu', 41.0266, 28.9761], 500, ['Aras', 'Sarp', 'Tuna']),
  createBarbershop(['Işık Erkek Kuaförü', 'İncirli Caddesi No: 64', 'Bakırköy', 40.9871, 28.8706], 300, ['Metin', 'Okan']),
  createBarbershop(['Nişantaşı Tarak', 'Ihlamur Yolu No: 19', 'Şişli', 41.0509, 28.9958], 650, ['Alp', 'Bora']),
  createBarbershop(['Sahil Berber', 'Turgut Özal Bulvarı No: 115', 'Maltepe', 40.9297, 29.1254], 250, ['Rıza', 'Ferhat']),
  createPitch(['Altın Krampon', 'Ataşehir Bulvarı No: 9', 'Ataşehir', 40.9923, 29.1187], 2800, ['Açık saha', 'Kapalı saha']),
  createPitch(['Boğaz Halı Saha', 'Çayır Caddesi No: 3', 'Sarıyer', 41.1146, 29.0512], 3200, ['Saha 1']),
  createPitch(['Doksan Artı', 'Alemdağ Caddesi No: 210', 'Ümraniye', 41.0231, 29.1089], 2000, ['Saha A', 'Saha B']),
  createPitch(['Haliç Spor Parkı', 'Silahtarağa Caddesi No: 56', 'Eyüpsultan', 41.0577, 28.9432], 2200, ['Saha 1']),
];
