/** `foreground` keeps a 4.5:1 contrast on `tint`, `soft` and every surface. `strong` is for graphics only. */
export interface Tone {
  foreground: string;
  tint: string;
  soft: string;
  strong: string;
}

export type ToneName =
  'blue' | 'green' | 'violet' | 'amber' | 'red' | 'neutral';

export interface Palette {
  background: string;
  surface: string;
  surfaceMuted: string;
  border: string;
  borderStrong: string;
  text: string;
  textSecondary: string;
  textMuted: string;
  /** Text and icons on an accent or `foreground` fill. */
  onAccent: string;
  backdrop: string;
  ripple: string;
  cardShadow: string;
  floatingShadow: string;
  customerAccent: string;
  panelAccent: string;
  tones: Record<ToneName, Tone>;
}

export const lightPalette: Palette = {
  background: '#F9FAFB',
  surface: '#FFFFFF',
  surfaceMuted: '#F3F4F6',
  border: '#E5E7EB',
  borderStrong: '#D1D5DB',
  text: '#111827',
  textSecondary: '#374151',
  // Slightly darker than gray-500, which is below 4.5:1 on tints.
  textMuted: '#656C79',
  onAccent: '#FFFFFF',
  backdrop: 'rgba(17, 24, 39, 0.5)',
  ripple: 'rgba(17, 24, 39, 0.08)',
  cardShadow: '0 1px 3px rgba(17, 24, 39, 0.05)',
  floatingShadow: '0 6px 16px rgba(17, 24, 39, 0.2)',
  customerAccent: '#2563EB',
  panelAccent: '#047857',
  tones: {
    blue: {
      foreground: '#1D4ED8',
      tint: '#EFF6FF',
      soft: '#DBEAFE',
      strong: '#2563EB',
    },
    green: {
      foreground: '#047857',
      tint: '#ECFDF5',
      soft: '#D1FAE5',
      strong: '#059669',
    },
    violet: {
      foreground: '#5B21B6',
      tint: '#F5F3FF',
      soft: '#EDE9FE',
      strong: '#7C3AED',
    },
    amber: {
      foreground: '#92400E',
      tint: '#FEF3C7',
      soft: '#FDE68A',
      strong: '#D97706',
    },
    red: {
      foreground: '#B91C1C',
      tint: '#FEF2F2',
      soft: '#FEE2E2',
      strong: '#DC2626',
    },
    neutral: {
      foreground: '#374151',
      tint: '#F3F4F6',
      soft: '#E5E7EB',
      strong: '#6B7280',
    },
  },
};

export const darkPalette: Palette = {
  background: '#0B1120',
  surface: '#151C2C',
  surfaceMuted: '#202A3C',
  border: '#2A3548',
  borderStrong: '#435067',
  text: '#F3F4F6',
  textSecondary: '#D1D5DB',
  textMuted: '#A3ACBB',
  onAccent: '#0B1120',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  ripple: 'rgba(255, 255, 255, 0.1)',
  cardShadow: '0 1px 3px rgba(0, 0, 0, 0.3)',
  floatingShadow: '0 6px 16px rgba(0, 0, 0, 0.5)',
  customerAccent: '#6FA8FB',
  panelAccent: '#34D399',
  tones: {
    blue: {
      foreground: '#A5CBFE',
      tint: '#172A4D',
      soft: '#1D3868',
      strong: '#60A5FA',
    },
    green: {
      foreground: '#6EE7B7',
      tint: '#0F2F2A',
      soft: '#124437',
      strong: '#34D399',
    },
    violet: {
      foreground: '#CFC3FD',
      tint: '#272050',
      soft: '#38296F',
      strong: '#A78BFA',
    },
    amber: {
      foreground: '#FCD34D',
      tint: '#3A2C11',
      soft: '#523B10',
      strong: '#F59E0B',
    },
    red: {
      foreground: '#FCA5A5',
      tint: '#3A1B21',
      soft: '#552027',
      strong: '#F87171',
    },
    neutral: {
      foreground: '#D1D5DB',
      tint: '#202A3C',
      soft: '#2A3548',
      strong: '#9CA3AF',
    },
  },
};

/** The same in both color schemes. */
export const brandColors = {
  gradient: ['#1E40AF', '#2563EB'],
  primary: '#2563EB',
  onGradient: '#FFFFFF',
  overlay: 'rgba(15, 23, 42, 0.25)',
} as const;
