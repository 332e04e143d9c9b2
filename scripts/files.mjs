import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { inProject } from './paths.mjs';

const NOT_SOURCE = /^(node_modules|dist|tests?|testing|\..*)$|\.(test\.tsx?|tsbuildinfo)$/;

/** The source files at or under a path, relative to the project. */
export function sourceFiles(path) {
  if (!existsSync(inProject(path))) return [];
  if (statSync(inProject(path)).isFile()) return [path];
  const names = readdirSync(inProject(path)).filter(name => !NOT_SOURCE.test(name));
  return names.sort().flatMap(name => sourceFiles(`${path}/${name}`));
}

export function contentHash(paths) {
  const hash = createHash('sha256');
  for (const file of paths.flatMap(sourceFiles)) hash.update(`${file}\0`).update(readFileSync(inProject(file)));
  return hash.digest('hex');
}
