import { createRequire } from 'node:module';
import { join } from 'node:path';

import { Eta } from 'eta';

/** Resolves a file of an installed package, such as a font. */
export function resolvePackagePath(specifier: string): string {
  return createRequire(import.meta.url).resolve(specifier);
}

/** Resolves a path below server/assets. */
export function resolveAssetPath(relativePath: string): string {
  return join(resolvePackagePath('@hirebell/server/package.json'), '../assets', relativePath);
}

const templateEngine = new Eta({ views: resolveAssetPath('templates'), cache: true });

/** Renders server/assets/templates/<name>.eta. `<%= %>` escapes HTML. */
export function renderTemplate(name: string, data: object): string {
  return templateEngine.render(name, data);
}
