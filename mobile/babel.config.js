// eslint.config.js forbids the app every use of these exports.
const UNUSED_EXPORTS = {
  // Every translation. zod imports its English messages separately.
  zod: ['locales'],
  // The Material Symbols fonts. expo-router calls this package only for an icon of its NativeTabs.
  'expo-symbols': ['SymbolView', 'unstable_getMaterialSymbolSourceAsync'],
};

module.exports = {
  presets: ['babel-preset-expo'],
  plugins: [['./babel-plugin-remove-reexports.cjs', UNUSED_EXPORTS]],
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
