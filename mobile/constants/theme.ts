import type Ionicons from '@expo/vector-icons/Ionicons';

export type IconName = keyof typeof Ionicons.glyphMap;

export const colors = {
  navy: '#151D4F',
  navyLight: '#2A3A8A',
  onNavy: '#B9BBCA',
  navyVeil: 'rgba(255, 255, 255, 0.12)',
  primary: '#1E2B6B',
  accent: '#F97316',
  accentText: '#C2410C',
  page: '#F7F8FC',
  white: '#FFFFFF',
  border: '#E5E7EB',
  ink: '#111827',
  body: '#374151',
  muted: '#6B7280',
  field: '#F0F3FB',
  fieldBorder: '#8A94A6',
  scrim: 'rgba(17, 24, 39, 0.5)',
} as const;

export const tints = {
  blue: { text: '#1D4ED8', fill: '#EFF6FF' },
  violet: { text: '#5B51FF', fill: '#F0EEFF' },
  orange: { text: '#C2410C', fill: '#FFF7ED' },
  green: { text: '#15803D', fill: '#F0FDF4' },
  amber: { text: '#B45309', fill: '#FFFBEB' },
  red: { text: '#B91C1C', fill: '#FEF2F2' },
  grey: { text: '#4B5563', fill: '#F3F4F6' },
} as const;
export type Tone = keyof typeof tints;

export type ColorName = Tone | keyof typeof colors;

export function colorOf(name: ColorName): string {
  return name in tints ? tints[name as Tone].text : colors[name as keyof typeof colors];
}

export const fonts = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semibold: 'Poppins_600SemiBold',
  bold: 'Poppins_700Bold',
} as const;

export const radii = { control: 12, button: 14, card: 16, pill: 20, sheet: 28 } as const;

export const space = { gutter: 14, wideGutter: 24, gap: 12, card: 14, target: 44 } as const;

export const cardShadow = '0 2px 8px rgba(0, 0, 0, 0.06)';
export const navyGradient = [colors.navy, colors.navyLight] as const;
