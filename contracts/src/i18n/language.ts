import { z } from 'zod';

/** The languages in which candidates are addressed. The app itself is in English. */
export const languageSchema = z.enum(['en', 'es']);
export type Language = z.output<typeof languageSchema>;

export const DEFAULT_LANGUAGE: Language = 'en';
