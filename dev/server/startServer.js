const { spawn } = require('node:child_process');
const readline = require('node:readline');

const { SERVER_DIRECTORY, findPython } = require('./findPython');

/** Resolves with the JSON line that the server prints once it is serving. */
function waitForAnnouncement(child) {
  return new Promise((resolve, reject) => {
    let errorOutput = '';
    const collectErrorOutput = (chunk) => {
      errorOutput += chunk;
    };
    child.stderr.on('data', collectErrorOutput);
    child.once('error', reject);
    child.once('close', (exitCode) => {
      reject(new Error(errorOutput.trim() || `The server exited with code ${exitCode}.`));
    });

    readline.createInterface({ input: child.stdout }).on('line', (line) => {
      if (!line.startsWith('{"apiUrl"')) {
        process.stdout.write(`${line}\n`);
        return;
      }
      child.stderr.off('data', collectErrorOutput);
      child.stderr.on('data', (chunk) => process.stderr.write(chunk));
      process.stderr.write(errorOutput);
      resolve(JSON.parse(line));
    });
  });
}

/**
 * Starts the API through its development entry point.
 *
 * Without `databaseUrl`, the database and the storage directory are temporary, and `stop` drops
 * them. `environment` adds server settings, such as `REDIS_URL`. The server also stops when this
 * process ends.
 *
 * @returns {Promise<{ apiUrl: string, databaseUrl: string, storageDirectory: string, pid: number,
 *   stop: () => Promise<void> }>}
 */
async function startServer({
  databaseUrl,
  host = '127.0.0.1',
  port = 0,
  withWorker = false,
  environment = {},
} = {}) {
  const commandArguments = [
    ...['-m', 'dev', '--exit-with-parent', '--host', host, '--port', String(port)],
    ...(databaseUrl ? [] : ['--temporary']),
    ...(withWorker ? ['--with-worker'] : []),
  ];
  const child = spawn(findPython(), commandArguments, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...(databaseUrl && { DATABASE_URL: databaseUrl }), ...environment },
  });
  const exited = new Promise((resolve) => child.once('exit', resolve));
  const announcement = await waitForAnnouncement(child);

  async function stop() {
    child.kill('SIGTERM');
    await exited;
  }

  return { ...announcement, pid: child.pid, stop };
}

module.exports = { startServer };
