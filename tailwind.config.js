const { mapKeys, mapValues } = require('es-toolkit');

const colors = require('./constants/colors.json');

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

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./{app,components,constants,hooks}/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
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
    fontSize: {
      figure: ['32px', { lineHeight: '38px', letterSpacing: '-0.6px' }],
      title: ['26px', { lineHeight: '32px', letterSpacing: '-0.5px' }],
      heading: ['22px', { lineHeight: '28px', letterSpacing: '-0.4px' }],
      subheading: ['20px', { lineHeight: '26px', letterSpacing: '-0.2px' }],
      body: ['16px', '22px'],
      // A line height misaligns the text of a single-line input on iOS.
      input: '16px',
      secondary: ['15px', '21px'],
      label: ['14px', '19px'],
      meta: ['13px', '18px'],
      caption: ['12px', '16px'],
      micro: ['11px', '14px'],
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
