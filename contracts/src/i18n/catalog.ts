import * as english from './en';
import * as spanish from './es';
import type { Language } from './language';

/** Every text that candidates read, by topic. A text with parameters is a function. */
export type Catalog = typeof english;

const CATALOGS: Record<Language, Catalog> = { en: english, es: spanish };

export function listCatalogs(): Catalog[] {
  return Object.values(CATALOGS);
}

export function getCatalog(language: Language): Catalog {
  return CATALOGS[language];
}
