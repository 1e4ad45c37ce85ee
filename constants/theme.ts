import colors from '@/constants/colors.json';

export const COLORS = colors;

export type ThemeColors = typeof colors.light;
export type ColorName = keyof ThemeColors;

/** Pairs of a text colour and a tinted background, each with a contrast ratio of at least 4.5:1. */
export const TONES = {
  accent: { color: 'accent', backgroundClassName: 'bg-accent-tint' },
  success: { color: 'success', backgroundClassName: 'bg-success-tint' },
  danger: { color: 'danger', backgroundClassName: 'bg-danger-tint' },
  info: { color: 'info', backgroundClassName: 'bg-info-tint' },
  warning: { color: 'warning', backgroundClassName: 'bg-warning-tint' },
  neutral: { color: 'muted', backgroundClassName: 'bg-fill/10' },
} as const;

export type Tone = keyof typeof TONES;

/** Style objects, because NativeWind remounts a view that gains a `shadow-*` class after its first render. */
export const SHADOWS = {
  raised: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.14)' },
  floating: { boxShadow: '0 6px 16px rgba(0, 0, 0, 0.2)' },
} as const;
