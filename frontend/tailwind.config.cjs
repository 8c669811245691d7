const path = require('node:path');

const tokens = require('./src/theme/tokens.json');

function convertToPixels(values) {
  return Object.fromEntries(Object.entries(values).map(([name, value]) => [name, `${value}px`]));
}

module.exports = {
  content: [path.join(__dirname, 'src/**/*.tsx')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      colors: tokens.colors,
      borderRadius: convertToPixels(tokens.radii),
      spacing: convertToPixels(tokens.sizes),
    },
  },
};
