const {
  colors,
  fonts,
  radiiPx,
  spacingPx,
  typeScalePx,
} = require('./src/shared/ui/tokens.ts');

const px = (size) => `${size}px`;
const mapValues = (tokens, convert) =>
  Object.fromEntries(
    Object.entries(tokens).map(([name, value]) => [name, convert(value)])
  );

module.exports = {
  content: ['./src/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    spacing: mapValues(spacingPx, px),
    borderRadius: mapValues(radiiPx, px),
    fontSize: mapValues(typeScalePx, (sizes) => sizes.map(px)),
    fontFamily: mapValues(fonts, (name) => [name]),
  },
};
