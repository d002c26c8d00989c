/* eslint-disable @typescript-eslint/no-require-imports -- The bundler drops the unused branch, but no import. */

// A phone has its whole bundle on disk, and Fast Refresh needs the router's own entry point.
if (process.env.EXPO_OS === 'web' && !__DEV__) require('./lib/routes/web-entry');
else require('expo-router/entry');
