import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { promisify } from 'node:util';

import sirv from 'sirv';

import { resolveRepositoryPath } from './paths';

const OUTPUT_DIRECTORY = resolveRepositoryPath('dev/dist');

export async function exportPreview() {
  await promisify(execFile)(
    'npx',
    ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', OUTPUT_DIRECTORY],
    { cwd: resolveRepositoryPath('dev'), env: { ...process.env, EXPO_OFFLINE: '1' } },
  );
}

/** Serves the last export on a free port. A path that is not a file gets index.html. */
export async function servePreview() {
  const server = createServer(sirv(OUTPUT_DIRECTORY, { single: true, dev: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
