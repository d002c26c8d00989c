import { z } from 'zod';

export const apiUrl = z
  .url('EXPO_PUBLIC_API_URL must be the origin of the backend')
  .parse(process.env.EXPO_PUBLIC_API_URL)
  .replace(/\/$/, '');
