/** Colours that are the same in both themes: the brand fill and whatever is drawn on it or on video. */
const fixedColors = {
  brand: '#2563EB',
  brandDeep: '#1D4ED8',
  onBrand: '#FFFFFF',
  onBrandMuted: '#EFF6FF',
  /** A pill or button on the brand fill. */
  brandInset: 'rgba(15, 23, 42, 0.22)',
  onlineDot: '#4ADE80',
  offlineDot: '#FBBF24',
  dangerFill: '#B91C1C',
  /** Behind the camera and video. */
  viewfinder: '#020617',
  /** A control on top of the camera or a photo. */
  viewfinderControl: 'rgba(2, 6, 23, 0.62)',
  transparent: 'transparent',
};

export const lightColors = {
  ...fixedColors,
  primary: '#2563EB',
  primaryTint: '#EFF6FF',
  background: '#F7F9FC',
  surface: '#FFFFFF',
  inset: '#F1F5F9',
  border: '#E2E8F0',
  borderStrong: '#CBD5E1',
  text: '#0F172A',
  textSecondary: '#475569',
  placeholder: '#64748B',
  success: '#166534',
  successTint: '#ECFDF5',
  warning: '#92400E',
  warningTint: '#FFF7ED',
  error: '#B91C1C',
  errorTint: '#FEF2F2',
  /** For fills. Text and icons use `accentText`, which has the contrast. */
  accent: '#14B8A6',
  accentText: '#0F766E',
  accentTint: '#F0FDFA',
  scrim: 'rgba(15, 23, 42, 0.5)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...fixedColors,
  primary: '#60A5FA',
  primaryTint: '#172554',
  background: '#0F172A',
  surface: '#1E293B',
  inset: '#334155',
  border: '#334155',
  borderStrong: '#64748B',
  text: '#F1F5F9',
  textSecondary: '#CBD5E1',
  placeholder: '#94A3B8',
  success: '#4ADE80',
  successTint: '#052E16',
  warning: '#FBBF24',
  warningTint: '#422006',
  error: '#F87171',
  errorTint: '#450A0A',
  accent: '#2DD4BF',
  accentText: '#2DD4BF',
  accentTint: '#042F2E',
  scrim: 'rgba(2, 6, 23, 0.7)',
};

export type Tone = 'neutral' | 'primary' | 'accent' | 'success' | 'warning' | 'error';

/** Each tone's text colour and the tint that it is legible on. */
export const toneColors: Record<Tone, { foreground: ColorName; tint: ColorName }> = {
  neutral: { foreground: 'textSecondary', tint: 'inset' },
  primary: { foreground: 'primary', tint: 'primaryTint' },
  accent: { foreground: 'accentText', tint: 'accentTint' },
  success: { foreground: 'success', tint: 'successTint' },
  warning: { foreground: 'warning', tint: 'warningTint' },
  error: { foreground: 'error', tint: 'errorTint' },
};

export interface Swatch {
  foreground: string;
  tint: string;
}

/** Tints for the initials of a product without a photo. */
export const lightSwatches: readonly [Swatch, ...Swatch[]] = [
  { foreground: '#1D4ED8', tint: '#DBEAFE' },
  { foreground: '#115E59', tint: '#CCFBF1' },
  { foreground: '#92400E', tint: '#FEF3C7' },
  { foreground: '#9D174D', tint: '#FCE7F3' },
  { foreground: '#5B21B6', tint: '#EDE9FE' },
  { foreground: '#3F6212', tint: '#ECFCCB' },
];

export const darkSwatches: typeof lightSwatches = [
  { foreground: '#BFDBFE', tint: '#1E3A8A' },
  { foreground: '#99F6E4', tint: '#134E4A' },
  { foreground: '#FDE68A', tint: '#78350F' },
  { foreground: '#FBCFE8', tint: '#831843' },
  { foreground: '#DDD6FE', tint: '#4C1D95' },
  { foreground: '#D9F99D', tint: '#365314' },
];
