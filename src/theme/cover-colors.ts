// Covers look the same in light and dark mode. Every backdrop starts dark
// enough for a light status bar.

export interface CoverScheme {
  /** The wall or sky, as a gradient from top to bottom. */
  backdrop: readonly [string, string];
  /** The floor or turf. */
  ground: string;
  /** Upholstery, awnings and shirts. */
  accent: string;
}

export const barberSchemes = {
  navy: {
    backdrop: ['#1E3A8A', '#2F6BEE'],
    ground: '#172554',
    accent: '#F59E0B',
  },
  rust: {
    backdrop: ['#9A3412', '#EA7A3A'],
    ground: '#571F0C',
    accent: '#0F766E',
  },
  teal: {
    backdrop: ['#134E4A', '#14958A'],
    ground: '#0B3532',
    accent: '#E9853B',
  },
  plum: {
    backdrop: ['#4C1D6B', '#8B4BB8'],
    ground: '#2E1245',
    accent: '#F0A93B',
  },
  slate: {
    backdrop: ['#273244', '#5B6B82'],
    ground: '#182030',
    accent: '#DC4444',
  },
  wine: {
    backdrop: ['#6B1230', '#BE3455'],
    ground: '#42091D',
    accent: '#E0A23C',
  },
  ochre: {
    backdrop: ['#92560E', '#E2A336'],
    ground: '#4F2E0B',
    accent: '#1E4A8A',
  },
} satisfies Record<string, CoverScheme>;

export const pitchSchemes = {
  day: {
    backdrop: ['#0B72B9', '#9ADCF7'],
    ground: '#16A05A',
    accent: '#EF4444',
  },
  night: {
    backdrop: ['#0B1437', '#27498F'],
    ground: '#0B7A55',
    accent: '#FACC15',
  },
  sunset: {
    backdrop: ['#9D2B5B', '#FBAA57'],
    ground: '#3D8B37',
    accent: '#2563EB',
  },
  dusk: {
    backdrop: ['#312477', '#C277C9'],
    ground: '#0F7F78',
    accent: '#FB923C',
  },
  dawn: {
    backdrop: ['#0F6674', '#F3DE9B'],
    ground: '#5A9A26',
    accent: '#BE123C',
  },
} satisfies Record<string, CoverScheme>;

export const coverColors = {
  white: '#FFFFFF',
  cream: '#FFF4DE',
  ink: '#111827',
  steel: '#D5DDE8',
  steelShade: '#94A3B8',
  lamp: '#FDE68A',
  brass: '#E3B04B',
  wood: '#B9773F',
  hair: '#3B2417',
  skin: '#F0B98D',
  leaf: '#3FB97A',
  red: '#EF4444',
  blue: '#1D4ED8',
  tea: '#B93813',
} as const;

/** Keeps the status bar legible over a bright photo. */
export const coverScrimGradient = [
  'rgba(15, 23, 42, 0.5)',
  'rgba(15, 23, 42, 0)',
] as const;
