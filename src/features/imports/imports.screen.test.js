import { screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../dev/testing/renderApp';
import { fetchRecords } from '../../../dev/testing/testSessions';
import { pressButton } from '../../../dev/testing/userActions';
import limits from '../../api/limits.json';

const CSV = 'Nombre;Alias;Móvil\nAna Ruiz;Faro;600111222\n;;600111333\nAna Ruiz;Faro;600111222\n';

async function pickFile(file, options) {
  const app = await renderApp({ path: '/clients/import', ...options });
  app.services.pickers.queuePick({ name: 'clients.csv', mime: 'text/csv', ...file });
  await pressButton('Choose a file');
  return app;
}

test('previews a file without storing it', async () => {
  const app = await pickFile({ content: CSV });

  expect(await screen.findByRole('button', { name: 'Móvil, Phone' })).toBeOnTheScreen();
  expect(await fetchRecords(app.session, 'clients')).toEqual([]);
});

test('imports with a reassigned column, and shows the client in the list', async () => {
  const app = await pickFile({ content: CSV });

  await pressButton('Alias, Notes');
  await pressButton(/^Company/);
  await screen.findByText('1 contact');
  await pressButton('Import 1 client');
  await pressButton('See clients');

  await waitFor(() => expect(app.getPathname()).toBe('/clients'));
  expect((await screen.findAllByText('Faro')).length).toBeGreaterThan(0);
});

test('lists each skipped row with its cause in the summary', async () => {
  await pickFile({ content: CSV });

  await pressButton('Import 1 client');
  await screen.findByText('client added');

  ['Row 3', 'No name or company', 'Row 4', 'Merged with an earlier one in the file'].forEach(
    (text) => expect(screen.getByText(text)).toBeOnTheScreen(),
  );
});

test('names the row that makes a file unreadable', async () => {
  await pickFile({ content: 'name\nAna\n"Leo' });

  expect(await screen.findByText(/^Row 3 has a quotation mark/)).toBeOnTheScreen();
});

test('refuses an oversized file without sending it', async () => {
  await pickFile({ sizeBytes: limits.importMaxBytes + 1 }, { isOnline: false });

  expect(await screen.findByText(/larger than 20 MB/)).toBeOnTheScreen();
});

test('keeps the file for a retry after a connection failure', async () => {
  const app = await pickFile({ content: CSV }, { isOnline: false });
  await screen.findByText(/Can’t reach the server/);

  await app.setOnline(true);
  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Import 1 client' })).toBeOnTheScreen();
});
