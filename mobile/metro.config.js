const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A release build inlines EXPO_PUBLIC_API_URL, which Metro's cache key does not otherwise include.
if (process.env.NODE_ENV === 'production') config.cacheVersion = process.env.EXPO_PUBLIC_API_URL;

module.exports = config;
