import { memoize } from 'es-toolkit';
import { StyleSheet, type TextProps, type TextStyle } from 'react-native';

// StyleSheet compiles each limit to one CSS class, so that no Text needs an inline style.
const getLimitStyle = memoize(
  (maxFontScale: number) => StyleSheet.create({ text: { '--max-font-scale': `${maxFontScale}` } as TextStyle }).text,
);

/** react-native-web ignores `maxFontSizeMultiplier`. The font sizes in tailwind.config.js read this variable instead. */
export function getFontScaleLimitProps(maxFontScale: number, style: TextProps['style']): TextProps {
  return { style: [getLimitStyle(maxFontScale), style] };
}
