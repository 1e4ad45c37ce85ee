import type { TextProps } from 'react-native';

/** Returns the props that stop a Text from growing past `maxFontScale` times its size. */
export function getFontScaleLimitProps(maxFontScale: number, style: TextProps['style']): TextProps {
  return { maxFontSizeMultiplier: maxFontScale, style };
}
