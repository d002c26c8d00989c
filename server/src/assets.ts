import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

import { Eta } from 'eta';

/** Resolves a path below server/assets. This file and the bundle in server/dist are at the same depth. */
export function resolveAssetPath(relativePath: string): string {
  return fileURLToPath(new URL(`../assets/${relativePath}`, import.meta.url));
}

/** Resolves a file of an installed package, such as a font. */
export function resolvePackagePath(specifier: string): string {
  return createRequire(import.meta.url).resolve(specifier);
}

const templateEngine = new Eta({ views: resolveAssetPath('templates'), cache: true });

/** Renders server/assets/templates/<name>.eta. `<%= %>` escapes HTML. */
export function renderTemplate(name: string, data: object): string {
  return templateEngine.render(name, data);
}
