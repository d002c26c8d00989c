const { getDefaultConfig } = require('expo/metro-config');
const { require: requireTypeScript } = require('tsx/cjs/api');

const config = getDefaultConfig(__dirname);

if (process.env.NODE_ENV === 'production') {
  const { secureUrlSchema } = requireTypeScript('@hirebell/contracts/secure-url', __filename);
  const { data: apiUrl, error } = secureUrlSchema.safeParse(process.env.EXPO_PUBLIC_API_URL);
  if (error) throw new Error(`EXPO_PUBLIC_API_URL ${error.issues[0].message}`);
  // A release build inlines the address, which Metro's cache key does not otherwise include.
  config.cacheVersion = apiUrl;
}

module.exports = config;
