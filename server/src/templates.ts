import { Eta } from 'eta';

import { resolvePackagePath } from './paths.js';

const eta = new Eta({ views: resolvePackagePath('templates'), cache: true });

/** Renders templates/`name`.eta, escaping every interpolated value. */
export function renderTemplate(name: string, data: object): string {
  return eta.render(name, data);
}
