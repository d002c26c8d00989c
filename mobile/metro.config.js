const { readdirSync } = require('node:fs');
const { join, sep } = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { require: requireTypeScript } = require('tsx/cjs/api');

const config = getDefaultConfig(__dirname);

// react-native-paper bundles this optional dependency's 1.3 MB icon font whenever it resolves. The app passes its own icons.
config.resolver.blockList = [config.resolver.blockList, /[\\/]@expo[\\/]vector-icons[\\/]/].flat();

// A module is evaluated on its first use, so start-up runs only what the first screen needs.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

if (process.env.NODE_ENV === 'production') {
  const { secureUrlSchema } = requireTypeScript('@hirebell/contracts/secure-url', __filename);
  const { data: apiUrl, error } = secureUrlSchema.safeParse(process.env.EXPO_PUBLIC_API_URL);
  if (error) throw new Error(`EXPO_PUBLIC_API_URL ${error.issues[0].message}`);
  const routeFiles = readdirSync(join(__dirname, 'app'), { recursive: true })
    .filter((path) => /\.tsx?$/.test(path))
    .map((path) => `./${path.replaceAll(sep, '/')}`)
    .sort();
  process.env.EXPO_PUBLIC_ROUTE_FILES = JSON.stringify(routeFiles);
  // Metro's own cache key includes neither the variables, which a release build inlines, nor the Babel configuration.
  config.cacheVersion = JSON.stringify([apiUrl, routeFiles, require('./babel.config')]);
}

module.exports = config;
