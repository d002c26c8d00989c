import { z } from 'zod';

import packageJson from '../package.json';

/** Not from expo-constants: a web build takes that manifest from Metro's cache, which outlives a version change. */
export const appVersion = packageJson.version;

export const apiUrl = z
  .url('EXPO_PUBLIC_API_URL must be the origin of the backend')
  .parse(process.env.EXPO_PUBLIC_API_URL)
  .replace(/\/$/, '');
