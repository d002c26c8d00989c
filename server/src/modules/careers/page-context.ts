import { getCatalog, type Catalog } from '@hirebell/contracts/i18n/catalog';
import { DEFAULT_LANGUAGE, languageSchema, type Language } from '@hirebell/contracts/i18n/language';
import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';

import type { Context } from '../../platform/context';

/** The context of one request for a public page. */
export interface PageContext extends Context {
  language: Language;
  texts: Catalog;
  /** Set by the language switch. The pages set no cookie, so every link passes it on as `lang`. */
  selectedLanguage: Language | undefined;
  searchParams: URLSearchParams;
}

function negotiateLanguage({ headers }: FastifyRequest): Language {
  return (
    languageSchema.safeParse(new Negotiator({ headers }).language(languageSchema.options)).data ?? DEFAULT_LANGUAGE
  );
}

/** The switch overrides `knownLanguage`, which overrides the Accept-Language header. */
export function createPageContext(context: Context, request: FastifyRequest, knownLanguage?: Language): PageContext {
  // A route's schema removes the parameters that it does not declare from request.query.
  const searchParams = new URLSearchParams(/\?.*/.exec(request.url)?.[0]);
  const selectedLanguage = languageSchema.options.find((option) => option === searchParams.get('lang'));
  const language = selectedLanguage ?? knownLanguage ?? negotiateLanguage(request);
  return Object.assign({}, context, { language, texts: getCatalog(language), selectedLanguage, searchParams });
}

export function localizeUrl({ selectedLanguage }: PageContext, url: string): string {
  return selectedLanguage ? `${url}${url.includes('?') ? '&' : '?'}lang=${selectedLanguage}` : url;
}

/** Returns a link to the current page in each other language. */
export function listLanguageLinks({ language: currentLanguage, searchParams }: PageContext) {
  return languageSchema.options
    .filter((language) => language !== currentLanguage)
    .map((language) => ({
      language,
      label: getCatalog(language).site.languageName,
      url: `?${new URLSearchParams({ ...Object.fromEntries(searchParams), lang: language })}`,
    }));
}
