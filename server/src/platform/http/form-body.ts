import type { HttpApp } from '../server-module';

/** Makes the scope of `app` parse an HTML form without files into an object of strings. */
export function registerFormBodyParser(app: HttpApp): void {
  app.addContentTypeParser('application/x-www-form-urlencoded', { parseAs: 'string' }, (_request, body, done) =>
    done(null, Object.fromEntries(new URLSearchParams(String(body)))),
  );
}
