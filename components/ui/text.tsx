import { useContext } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { MaxFontScaleContext } from '@/components/ui/layout/font-scale-limit';
import { getFontScaleLimitProps } from '@/lib/platform/font-scale-limit';
import { mergeClassNames } from '@/lib/ui/class-names';

const VARIANT_CLASS_NAMES = {
  figure: 'font-bold text-figure',
  title: 'font-bold text-title',
  heading: 'font-bold text-heading',
  subheading: 'font-semibold text-subheading',
  body: 'font-normal text-body',
  bodyMedium: 'font-medium text-body',
  bodyStrong: 'font-semibold text-body',
  secondary: 'font-normal text-secondary',
  label: 'font-medium text-label',
  meta: 'font-normal text-meta',
  caption: 'font-semibold text-caption',
  micro: 'font-medium text-micro',
};

const TONE_CLASS_NAMES = {
  foreground: 'text-foreground',
  muted: 'text-muted',
  accent: 'text-accent',
  success: 'text-success',
  danger: 'text-danger',
  info: 'text-info',
  warning: 'text-warning',
  white: 'text-white',
};

export type TextVariant = keyof typeof VARIANT_CLASS_NAMES;
type TextTone = keyof typeof TONE_CLASS_NAMES;
export type TextProps = NativeTextProps & { variant?: TextVariant; tone?: TextTone };

/** These scale less with the system text size, so that a long word still fits on one line. */
const DISPLAY_VARIANTS: TextVariant[] = ['figure', 'title', 'heading', 'subheading'];
const MAX_DISPLAY_FONT_SCALE = 1.5;

export function Text({
  variant = 'body',
  tone = 'foreground',
  maxFontSizeMultiplier,
  className,
  style,
  ...props
}: TextProps) {
  const variantLimit = DISPLAY_VARIANTS.includes(variant) ? MAX_DISPLAY_FONT_SCALE : Infinity;
  const maxFontScale = Math.min(maxFontSizeMultiplier ?? variantLimit, useContext(MaxFontScaleContext));

  return (
    <NativeText
      {...getFontScaleLimitProps(maxFontScale, style)}
      className={mergeClassNames(VARIANT_CLASS_NAMES[variant], TONE_CLASS_NAMES[tone], className)}
      {...props}
    />
  );
}
