import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { files } from './files';
import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('shares a copy that has the original name and outlives the share sheet', async () => {
  await files.writeText('cache/1', 'content');

  await sharing.shareFile({
    uri: files.getUri('cache/1'),
    name: 'Contrato año.pdf',
    mime: 'application/pdf',
  });

  const [sharedUri, { mimeType }] = shareAsync.mock.lastCall;
  expect(new File(sharedUri).name).toBe('Contrato año.pdf');
  expect(await new File(sharedUri).text()).toBe('content');
  expect(mimeType).toBe('application/pdf');
});
