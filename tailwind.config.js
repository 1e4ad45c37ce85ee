const { mapKeys, mapValues } = require('es-toolkit');
const defaultTheme = require('tailwindcss/defaultTheme');

const colors = require('./constants/colors.json');

const PIXELS_PER_REM = 16;
const IS_NATIVE = (process.env.NATIVEWIND_OS ?? 'web') !== 'web';

/** Converts `#RRGGBB` to `R G B`, the format that Tailwind's opacity modifier (`bg-card/50`) requires. */
function convertToRgbChannels(hexColor) {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16)).join(' ');
}

function createCssVariables(palette) {
  return mapKeys(mapValues(palette, convertToRgbChannels), (_, name) => `--color-${name}`);
}

/** The browser needs a fallback for the scripts that Inter lacks. iOS and Android use only the first family. */
function createFontStack(fontFamily) {
  return [fontFamily, 'system-ui', 'sans-serif'];
}

function convertRemToPixels(length) {
  return length.endsWith('rem') ? `${parseFloat(length) * PIXELS_PER_REM}px` : length;
}

/**
 * Returns a font size or line height that follows the user's text size. iOS and Android scale pixels themselves.
 * A browser scales rem, here up to the limit that `Text` sets in `--max-font-scale`.
 */
function createTextLength(pixels) {
  return IS_NATIVE ? `${pixels}px` : `min(${pixels / PIXELS_PER_REM}rem, ${pixels}px * var(--max-font-scale, 2))`;
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./{app,components,constants,hooks}/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Tailwind otherwise declares 50 variables on every element, which doubles the time of a style recalculation.
  experimental: { optimizeUniversalDefaults: !IS_NATIVE },
  corePlugins: {
    // Android selects a bundled font by family name only, so `font-medium` and its siblings set the family.
    fontWeight: false,
    // These declare CSS variables, and NativeWind remounts a view that gains a variable after its first render.
    backgroundOpacity: false,
    borderOpacity: false,
    textOpacity: false,
  },
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapValues(colors.light, (_, name) => `rgb(var(--color-${name}) / <alpha-value>)`),
    },
    // In rem, padding and widths would grow with the browser's font size and leave the text no room.
    spacing: mapValues(defaultTheme.spacing, convertRemToPixels),
    fontSize: {
      figure: [createTextLength(32), { lineHeight: createTextLength(38), letterSpacing: '-0.6px' }],
      title: [createTextLength(26), { lineHeight: createTextLength(32), letterSpacing: '-0.5px' }],
      heading: [createTextLength(22), { lineHeight: createTextLength(28), letterSpacing: '-0.4px' }],
      subheading: [createTextLength(20), { lineHeight: createTextLength(26), letterSpacing: '-0.2px' }],
      body: [createTextLength(16), createTextLength(22)],
      // A line height misaligns the text of a single-line input on iOS.
      input: createTextLength(16),
      secondary: [createTextLength(15), createTextLength(21)],
      label: [createTextLength(14), createTextLength(19)],
      meta: [createTextLength(13), createTextLength(18)],
      caption: [createTextLength(12), createTextLength(16)],
      micro: [createTextLength(11), createTextLength(14)],
    },
    extend: {
      fontFamily: {
        normal: createFontStack('Inter-Regular'),
        medium: createFontStack('Inter-Medium'),
        semibold: createFontStack('Inter-SemiBold'),
        bold: createFontStack('Inter-Bold'),
      },
      borderRadius: { badge: '8px', field: '12px', button: '14px', card: '16px', sheet: '26px' },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({ ':root': createCssVariables(colors.light), '.dark:root': createCssVariables(colors.dark) }),
  ],
};
