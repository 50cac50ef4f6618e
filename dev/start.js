// `npm run dev`. Arguments go to `expo start`, as in `npm run dev -- --clear`.
const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { createServer } = require('node:net');

const { DEMO_LOGINS } = require('./demo/logins');
const { seedDemoTeam } = require('./demo/seedDemoTeam');
const { startServer } = require('./server/startServer');

const API_PORT = 8000;
const EXPO_PORT = Number(process.env.EXPO_PORT ?? 8081);
const DATABASE_URL = process.env.DATABASE_URL ?? 'postgresql:///cartera_dev';

async function assertExpoPortIsFree() {
  const probe = createServer().listen(EXPO_PORT);
  try {
    await once(probe, 'listening');
  } catch (error) {
    throw new Error(
      `Cannot listen on port ${EXPO_PORT} (${error.code}). Set EXPO_PORT to another.`,
    );
  }
  probe.close();
}

async function seedDemoTeamOnce(apiUrl) {
  try {
    await seedDemoTeam(apiUrl);
  } catch (error) {
    const isAlreadySeeded = error.status === 409;
    if (!isAlreadySeeded) throw error;
  }
}

function printSummary(apiUrl) {
  const [{ email, password }] = DEMO_LOGINS;
  console.log(`
  Browser preview  http://localhost:${EXPO_PORT}
  Phone            Open a development build on this network, and scan the QR code below.
                   Install the build once with "npm run ios" or "npm run android".
  API              ${apiUrl}
  Mail inbox       ${apiUrl}/dev/mail
  WhatsApp         ${apiUrl}/dev/whatsapp/ (write as a customer)
  Demo login       ${email} / ${password}

  Ctrl-C stops everything.
`);
}

/** Serves the phone's bundle and the browser preview. Resolves with the exit code of Expo. */
async function runExpo() {
  const expoArguments = ['start', '--dev-client', '--port', EXPO_PORT, ...process.argv.slice(2)];
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: __dirname,
    // The app uses no Expo account or service, and the CLI would otherwise need the internet.
    env: { ...process.env, EXPO_OFFLINE: '1' },
    stdio: 'inherit',
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => expo.kill(signal));
  }
  const [exitCode] = await once(expo, 'exit');
  return exitCode ?? 0;
}

async function main() {
  await assertExpoPortIsFree();
  const server = await startServer({
    databaseUrl: DATABASE_URL,
    host: '0.0.0.0',
    port: API_PORT,
    withWorker: true,
  });
  try {
    await seedDemoTeamOnce(server.apiUrl);
    printSummary(server.apiUrl);
    process.exitCode = await runExpo();
  } finally {
    await server.stop();
  }
}

main().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
