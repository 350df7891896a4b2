const path = require('node:path');

module.exports = {
  // Absolute globs serve both project roots: this directory and dev/.
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}'), path.join(__dirname, 'dev/panel/*.tsx')],
  presets: [require('nativewind/preset')],
};
