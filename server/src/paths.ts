import { fileURLToPath } from 'node:url';

/** Resolves `relativePath` against the package root, from src/ and dist/ alike. */
export function resolvePackagePath(relativePath: string): string {
  return fileURLToPath(new URL(`../${relativePath}`, import.meta.url));
}
