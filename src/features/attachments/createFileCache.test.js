import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createFakeFiles } from '../../../dev/fakes/createFakeFiles';
import { createFakeStorage } from '../../../dev/fakes/createFakeStorage';
import { createFileCache, getCachePath } from './createFileCache';

let directory;
let files;
let storage;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'cartera-cache-'));
  files = createFakeFiles(directory);
  storage = createFakeStorage();
});

afterEach(() => rmSync(directory, { recursive: true }));

function openCache(limits) {
  return createFileCache({ files, storage, limits: { maxBytes: 20, maxFileCount: 9, ...limits } });
}

async function addFiles(cache, ids, sizeBytes = 10) {
  for (const id of ids) {
    const attachment = { id, name: 'a', mime: 'application/pdf', sizeBytes };
    await files.writeText(getCachePath(attachment), 'x'.repeat(sizeBytes));
    await cache.addFile(attachment, getCachePath(attachment));
  }
}

async function listFileNames() {
  return (await files.listFiles('cache')).map(({ path }) => path.split('/').at(-1)).sort();
}

test('evicts the least recently used file past the size limit', async () => {
  const cache = openCache();
  await addFiles(cache, ['a', 'b']);
  await cache.touchFile('a');

  await addFiles(cache, ['c']);

  expect(await listFileNames()).toEqual(['a.pdf', 'c.pdf']);
});

test('evicts past the file count limit', async () => {
  await addFiles(openCache({ maxFileCount: 2 }), ['a', 'b', 'c'], 1);

  expect(await listFileNames()).toEqual(['b.pdf', 'c.pdf']);
});

test('remembers the order of use across a restart', async () => {
  await addFiles(openCache(), ['b', 'a']);

  await addFiles(openCache(), ['c']);

  expect(await listFileNames()).toEqual(['a.pdf', 'c.pdf']);
});

test('never evicts a file that is in use', async () => {
  const cache = openCache();
  cache.retainFile('a');

  await addFiles(cache, ['a', 'b', 'c']);

  expect(await listFileNames()).toEqual(['a.pdf', 'c.pdf']);
});

test('keeps its files when the stored order is unreadable', async () => {
  await addFiles(openCache(), ['a']);
  await storage.setItem('attachmentCache', '{"ids');

  expect(await openCache().touchFile('a')).toBe(true);
});
