import { Directory, File, Paths } from 'expo-file-system';

import { createFakeFileServices } from '../../../dev/fakes/createFakeFileServices';
import { deleteTemporaryFiles, files as deviceFiles } from './files';

const fakeFiles = createFakeFileServices({ fetch }).files;

describe.each([
  ['device', deviceFiles, (uri) => new File(uri).text()],
  ['fake', fakeFiles, async (uri) => String(await fakeFiles.readContent(uri))],
])('the %s implementation', (name, files, readText) => {
  beforeEach(() => files.eraseAll());

  test('writes text into new directories and reports its size in bytes', async () => {
    await files.writeText('cache/exports/march.csv', 'año');

    expect(await files.getFileInfo('cache/exports/march.csv')).toEqual({
      path: 'cache/exports/march.csv',
      sizeBytes: 4,
      modifiedAt: expect.any(Number),
    });
  });

  test('has no information about a missing file', async () => {
    expect(await files.getFileInfo('cache/missing.pdf')).toBeNull();
  });

  test('copies a file and keeps the source', async () => {
    await files.writeText('cache/source', 'content');

    await files.copyFile(files.getUri('cache/source'), 'uploads/1/plan.pdf');

    expect(await readText(files.getUri('uploads/1/plan.pdf'))).toBe('content');
    expect(await files.getFileInfo('cache/source')).not.toBeNull();
  });

  test('moves a file over an existing one', async () => {
    await files.writeText('uploads/1', 'new');
    await files.writeText('cache/1', 'old');

    await files.moveFile('uploads/1', 'cache/1');

    expect(await readText(files.getUri('cache/1'))).toBe('new');
    expect(await files.getFileInfo('uploads/1')).toBeNull();
  });

  test('keeps the destination when the source of a move is missing', async () => {
    await files.writeText('cache/1', 'old');

    await expect(files.moveFile('uploads/1', 'cache/1')).rejects.toBeDefined();

    expect(await readText(files.getUri('cache/1'))).toBe('old');
  });

  test('lists nested files by their paths', async () => {
    const paths = ['cache/a/1/Año [2] #3 100%.pdf', 'cache/a/2'];
    await Promise.all([...paths, 'cache/b'].map((path) => files.writeText(path, 'content')));

    const fileInfos = await files.listFiles('cache/a');

    expect(fileInfos.map(({ path }) => path).sort()).toEqual(paths);
  });

  test('deletes a directory, and ignores a second deletion', async () => {
    await files.writeText('uploads/1/plan.pdf', 'content');

    await files.deletePath('uploads/1');
    await files.deletePath('uploads/1');

    expect(await files.listFiles('uploads')).toEqual([]);
  });

  test.each(['uploads', 'cache', 'temporary'])('erases the %s directory', async (rootName) => {
    await files.writeText(`${rootName}/1`, 'content');

    await files.eraseAll();

    expect(await files.listFiles(rootName)).toEqual([]);
  });
});

test('keeps uploads outside the directory that the system may purge', () => {
  expect(deviceFiles.getUri('uploads/1')).toBe(`${Paths.document.uri}cartera/uploads/1`);
});

test('escapes the characters that Android rejects in a URI', () => {
  expect(deviceFiles.getUri('cache/[a|b].pdf')).toMatch(/\/%5Ba%7Cb%5D\.pdf$/);
});

test('deletes temporary files and picker copies, and keeps the cache', async () => {
  const pickerDirectory = new Directory(Paths.cache, 'DocumentPicker');
  pickerDirectory.create();
  await deviceFiles.writeText('temporary/1', 'content');
  await deviceFiles.writeText('cache/1', 'content');

  deleteTemporaryFiles();

  expect(pickerDirectory.exists).toBe(false);
  expect(await deviceFiles.getFileInfo('temporary/1')).toBeNull();
  expect(await deviceFiles.getFileInfo('cache/1')).not.toBeNull();
});
