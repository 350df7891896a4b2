const path = require('node:path');
const kebabCase = require('lodash/kebabCase');
const { COLORS, MAX_CONTENT_WIDTH, RADII } = require('./src/constants/theme');

const mapEntries = (object, mapEntry) => Object.fromEntries(Object.entries(object).map(mapEntry));
const getVariableName = (colorName) => `--color-${kebabCase(colorName)}`;
const declareVariables = (colors) => mapEntries(colors, ([name, value]) => [getVariableName(name), value]);

module.exports = {
  // Absolute globs serve both project roots: this directory and dev/.
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}'), path.join(__dirname, 'dev/panel/*.tsx')],
  presets: [require('nativewind/preset')],
  theme: {
    extend: {
      colors: mapEntries(COLORS.light, ([name]) => [kebabCase(name), `var(${getVariableName(name)})`]),
      borderRadius: mapEntries(RADII, ([name, radius]) => [name, `${radius}px`]),
      maxWidth: { content: `${MAX_CONTENT_WIDTH}px` },
    },
  },
  plugins: [
    // Variables on :root also reach Modals, which are outside the app's view tree.
    ({ addBase }) =>
      addBase({
        ':root': declareVariables(COLORS.light),
        '@media (prefers-color-scheme: dark)': { ':root': declareVariables(COLORS.dark) },
      }),
  ],
};
