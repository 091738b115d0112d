const { colors, fonts, tones, widths } = require('./config/theme');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // On a touch screen, a hover style would stay on the last thing tapped.
  future: { hoverOnlyWhenSupported: true },
  theme: {
    screens: { md: `${widths.tablet}px`, lg: `${widths.desk}px` },
    fontWeight: {},
    extend: {
      colors: { ...colors, ...tones, brand: { ...tones.brand, DEFAULT: colors.brand } },
      fontFamily: fonts,
      maxWidth: { dialog: `${widths.dialog}px` },
    },
  },
};
