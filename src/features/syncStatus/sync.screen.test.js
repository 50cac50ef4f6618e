import { act, screen } from '@testing-library/react-native';

import { buildClient } from '../../../dev/testing/buildRecords';
import { renderApp } from '../../../dev/testing/renderApp';
import { fetchRecords, requestAs } from '../../../dev/testing/testSessions';
import { enterText, pressButton } from '../../../dev/testing/userActions';

async function renderRejectedCreate() {
  const app = await renderApp({ path: '/sync' });
  const fields = { name: 'Lumen SA', email: 'not an address' };
  await act(() => app.runtime.mutations.createRecord('clients', fields));
  await screen.findByText('The server did not accept one of these values.');
  return app;
}

test('lists a change that waits for the connection', async () => {
  const app = await renderApp({ path: '/sync', isOnline: false });

  await act(() => app.runtime.mutations.createRecord('clients', { name: 'Lumen SA' }));

  expect(await screen.findByText('Waiting to be sent · 1')).toBeOnTheScreen();
});

test('shows the text of an edit whose record was deleted meanwhile', async () => {
  const client = buildClient();
  const app = await renderApp({ path: '/sync', records: { clients: [client] }, isOnline: false });
  const fields = { notes: 'Send the quote' };
  await act(() => app.runtime.mutations.updateRecord('clients', client.id, fields));
  await requestAs(app.session, 'DELETE', `/records/clients/${client.id}`);

  await app.setOnline(true);

  expect(await screen.findByText(/Someone deleted this/)).toBeOnTheScreen();
  expect(screen.getByText('Send the quote')).toBeOnTheScreen();
});

test('sends a rejected change once it is corrected', async () => {
  const app = await renderRejectedCreate();

  await pressButton('Correct');
  await screen.findByText('This value was not accepted. Check it.');
  await enterText('Email', 'hola@lumen.example');
  await pressButton('Save client');

  await screen.findByText('Everything is saved');
  expect(await fetchRecords(app.session, 'clients')).toMatchObject([
    { name: 'Lumen SA', email: 'hola@lumen.example' },
  ]);
});

test('keeps an edit of a waiting change that is sent while its form is open', async () => {
  const app = await renderApp({ path: '/sync', isOnline: false });
  await act(() => app.runtime.mutations.createRecord('clients', { name: 'Lumen' }));
  await pressButton('Edit');
  await enterText('Name', 'Lumen SA');
  await app.setOnline(true);
  await app.sync();

  await pressButton('Save client');

  await screen.findByText('Everything is saved');
  await app.sync();
  expect(await fetchRecords(app.session, 'clients')).toMatchObject([{ name: 'Lumen SA' }]);
});

test('discards a rejected change after confirmation', async () => {
  await renderRejectedCreate();

  await pressButton('Discard');
  await pressButton('Discard change');

  expect(await screen.findByText('Everything is saved')).toBeOnTheScreen();
});

test('other screens point to a rejected change', async () => {
  const app = await renderRejectedCreate();

  await app.navigate('/clients');

  expect(await screen.findByRole('button', { name: 'Review' })).toBeOnTheScreen();
});

test('a first download with no connection offers Retry, not an empty list', async () => {
  await renderApp({ path: '/clients', isDownloaded: false, isOnline: false });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByText('No clients yet')).not.toBeOnTheScreen();
});
