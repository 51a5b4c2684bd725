import type { TextStyle } from 'react-native';

const sharedColors = {
  header: '#1E1B4B',
  headerText: '#FFFFFF',
  headerTextSecondary: '#CFCFE3',
  headerAccent: '#22D3EE',
  headerError: '#FCA5A5',
  headerControl: 'rgba(255, 255, 255, 0.12)',
  headerOutline: 'rgba(255, 255, 255, 0.45)',
  headerCircleWhite: 'rgba(255, 255, 255, 0.06)',
  headerCircleViolet: 'rgba(124, 58, 237, 0.18)',
  headerCircleCyan: 'rgba(6, 182, 212, 0.12)',
  highlight: '#7C3AED',
  onHighlight: '#FFFFFF',
  fieldOutline: '#7C8CA3',
  tabBar: '#1E293B',
  tabActive: '#06B6D4',
  tabActiveSurface: 'rgba(6, 182, 212, 0.14)',
  tabIdle: '#94A3B8',
  cardChip: '#E3C578',
  camera: '#000000',
  scrim: 'rgba(5, 8, 20, 0.6)',
};

const lightColors = {
  ...sharedColors,
  page: '#F0F4FF',
  card: '#FFFFFF',
  divider: '#E2E8F0',
  shadow: 'rgba(49, 46, 129, 0.08)',
  primary: '#312E81',
  onPrimary: '#FFFFFF',
  primarySurface: '#E4E5F6',
  text: '#1E293B',
  textSecondary: '#475569',
  textMuted: '#5B6B82',
  accent: '#0E7490',
  accentSurface: '#E0F5FA',
  highlightText: '#6D28D9',
  highlightSurface: '#EBE3FD',
  success: '#166534',
  successSurface: '#E2F3E8',
  warning: '#92400E',
  warningSurface: '#FDECCE',
  error: '#B91C1C',
  errorSurface: '#FEF2F2',
};

export type Palette = typeof lightColors;
export type ColorRole = keyof Palette;

const darkColors: Palette = {
  ...sharedColors,
  page: '#0B1020',
  card: '#171E33',
  divider: '#2A3450',
  shadow: 'rgba(0, 0, 0, 0.3)',
  primary: '#A5B4FC',
  onPrimary: '#1E1B4B',
  primarySurface: '#262E4F',
  text: '#F1F5F9',
  textSecondary: '#CBD5E1',
  textMuted: '#94A3B8',
  accent: '#22D3EE',
  accentSurface: '#123646',
  highlightText: '#C4B5FD',
  highlightSurface: '#32245F',
  success: '#4ADE80',
  successSurface: '#12321F',
  warning: '#FCD34D',
  warningSurface: '#3A2E12',
  error: '#FCA5A5',
  errorSurface: '#3F1D24',
};

export const palettes = { light: lightColors, dark: darkColors };

/** Foreground and background pairs that meet WCAG AA in both palettes. */
export const tones = {
  neutral: { foreground: 'primary', background: 'primarySurface' },
  highlight: { foreground: 'highlightText', background: 'highlightSurface' },
  success: { foreground: 'success', background: 'successSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  error: { foreground: 'error', background: 'errorSurface' },
} satisfies Record<string, { foreground: ColorRole; background: ColorRole }>;
export type Tone = keyof typeof tones;

export const stripeColors = [
  '#06B6D4',
  '#7C3AED',
  '#F59E0B',
  '#16A34A',
  '#F97316',
  '#EF4444',
] as const;

export const textVariants = {
  total: { fontSize: 32, fontWeight: '800' },
  largeTitle: { fontSize: 26, fontWeight: '800' },
  title: { fontSize: 22, fontWeight: '800' },
  keypad: { fontSize: 26, fontWeight: '600' },
  heading: { fontSize: 17, fontWeight: '700' },
  amount: { fontSize: 16, fontWeight: '700' },
  button: { fontSize: 16, fontWeight: '600' },
  rowTitle: { fontSize: 15, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21 },
  label: { fontSize: 14, fontWeight: '600' },
  message: { fontSize: 14, lineHeight: 20 },
  detail: { fontSize: 13, lineHeight: 18 },
  small: { fontSize: 12, lineHeight: 17 },
  smallLabel: { fontSize: 12, fontWeight: '600' },
  caption: {
    fontSize: 12,
    fontWeight: '600',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof textVariants;

export const cornerRadius = {
  field: 12,
  button: 14,
  card: 16,
  chip: 20,
  sheet: 24,
};

export const PAGE_PADDING = 16;
export const CONTROL_HEIGHT = 52;
export const MIN_TOUCH_SIZE = 44;
