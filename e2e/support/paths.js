import path from 'node:path';

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

export function resolveRepositoryPath(...segments) {
  return path.join(REPOSITORY_ROOT, ...segments);
}
