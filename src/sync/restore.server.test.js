import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import path from 'node:path';
import { promisify } from 'node:util';

import { findPython, SERVER_DIRECTORY } from '../../dev/server/findPython';
import { startServer } from '../../dev/server/startServer';
import { createTestPhone } from '../../dev/testing/createTestPhone';

const runProgram = promisify(execFile);

const listValues = ({ records }, type, field) =>
  Array.from(records.getTable(type).values(), (record) => record[field]).sort();

// A restore affects every team, so these tests have a server of their own.
let server;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

/** Resolves to a function that restores the backup. */
async function createBackup() {
  const { databaseUrl, storageDirectory } = server;
  const dumpPath = path.join(storageDirectory, 'database.dump');
  await runProgram('pg_dump', ['--format=custom', `--file=${dumpPath}`, databaseUrl]);

  return async function restoreBackup() {
    const options = ['--clean', '--single-transaction', `--dbname=${databaseUrl}`];
    await runProgram('pg_restore', [...options, dumpPath]);
    await runProgram(findPython(), ['-m', 'cartera.finish_restore'], {
      cwd: SERVER_DIRECTORY,
      env: {
        ...process.env,
        DATABASE_URL: databaseUrl,
        SECRET_KEY: randomBytes(32).toString('hex'),
      },
    });
  };
}

async function createSyncedRecord(phone, type, fields) {
  const id = await phone.mutations.createRecord(type, fields);
  await phone.sync.run();
  return id;
}

test('a phone with 3 queued tasks uploads them, and its cache matches the older backup', async () => {
  const phone = await createTestPhone({ apiUrl: server.apiUrl });
  const projectId = await createSyncedRecord(phone, 'projects', { name: 'Website' });
  const restoreBackup = await createBackup();
  await phone.mutations.updateRecord('projects', projectId, { name: 'Renamed after the backup' });
  await createSyncedRecord(phone, 'clients', { name: 'Created after the backup' });
  for (const title of ['A', 'B', 'C']) {
    await phone.mutations.createRecord('tasks', { projectId, title });
  }

  await restoreBackup();
  await phone.sync.run();
  await phone.restart();

  const { records } = await phone.api.request('GET', '/sync');
  expect(records.tasks.map(({ title }) => title)).toEqual(['A', 'B', 'C']);
  expect(phone.mutations.store.getState().items).toEqual([]);
  expect(listValues(phone, 'tasks', 'title')).toEqual(['A', 'B', 'C']);
  expect(listValues(phone, 'projects', 'name')).toEqual(['Website']);
  expect(listValues(phone, 'clients', 'name')).toEqual([]);
});

test('a queued task in a project that the backup lacks is kept and reported', async () => {
  const phone = await createTestPhone({ apiUrl: server.apiUrl });
  const restoreBackup = await createBackup();
  const projectId = await createSyncedRecord(phone, 'projects', { name: 'Website' });
  await phone.mutations.createRecord('tasks', { projectId, title: 'Draft' });

  await restoreBackup();
  await phone.sync.run();

  expect(phone.mutations.store.getState().items).toMatchObject([
    { state: 'rejected', fields: { title: 'Draft' } },
  ]);
});

test('a phone that joined after the backup is asked to sign in, and keeps its data', async () => {
  const restoreBackup = await createBackup();
  const phone = await createTestPhone({ apiUrl: server.apiUrl });
  await createSyncedRecord(phone, 'clients', { name: 'Lumen SA' });

  await restoreBackup();
  await phone.sync.run();

  expect(phone.session.store.getState().status).toBe('expired');
  expect(listValues(phone, 'clients', 'name')).toEqual(['Lumen SA']);
});
