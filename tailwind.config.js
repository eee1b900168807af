const {
  colors,
  fontFamilies,
  fontSizes,
  radii,
  SPACING_UNIT,
} = require('./src/theme/tokens');

const ROOT_FONT_SIZE = 16;

const mapValues = (object, transform) =>
  Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, transform(value)]),
  );
const formatRem = pixels => `${pixels / ROOT_FONT_SIZE}rem`;
const spacingSteps = [0.5, 1.5, 2.5, 3.5, ...Array(97).keys()];

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.tsx'],
  presets: [require('nativewind/preset')],
  theme: {
    colors,
    borderRadius: mapValues(radii, radius => `${radius}px`),
    fontFamily: fontFamilies,
    // The weight is part of the font family; a `fontWeight` would select a system font on Android.
    fontWeight: {},
    // Only text uses rem, so a larger root font size reproduces the system text size in the preview.
    fontSize: mapValues(fontSizes, ({size, lineHeight}) => [
      formatRem(size),
      formatRem(lineHeight),
    ]),
    spacing: {
      px: '1px',
      ...Object.fromEntries(
        spacingSteps.map(step => [step, `${step * SPACING_UNIT}px`]),
      ),
    },
  },
};
