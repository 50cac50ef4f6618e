import { screen, waitFor } from '@testing-library/react-native';

import { buildClient, buildContact, buildProject } from '../../../dev/testing/buildRecords';
import { renderApp } from '../../../dev/testing/renderApp';
import {
  fetchRecords,
  fetchSyncedRecords,
  putRecords,
  requestAs,
  signUpOwner,
} from '../../../dev/testing/testSessions';
import { enterText, pressButton } from '../../../dev/testing/userActions';

async function renderClient({ fields, contacts = [], suffix = '', ...options } = {}) {
  const client = buildClient(fields);
  const records = {
    clients: [client],
    contacts: contacts.map((contact) => buildContact({ clientId: client.id, ...contact })),
  };
  const app = await renderApp({ path: `/clients/${client.id}${suffix}`, records, ...options });
  return { app, client };
}

async function addClient(name, phone = '') {
  await pressButton('New client');
  await enterText('Name', name);
  await enterText('Phone', phone);
  await pressButton('Save client');
  await screen.findByRole('button', { name: 'Add a contact' });
}

test("acceptance check 2: another team's client is not in the list", async () => {
  await putRecords(await signUpOwner(), { clients: [buildClient({ name: 'Lumen SA' })] });

  await renderApp({ path: '/clients', records: { clients: [buildClient({ name: 'Café Olmo' })] } });

  expect(await screen.findByText('Café Olmo')).toBeOnTheScreen();
  expect(screen.queryByText('Lumen SA')).not.toBeOnTheScreen();
});

test.each([
  ['612 34 56 78', '+34612345678'],
  ['Reception, ext. 12', 'Reception, ext. 12'],
])("stores a client's phone typed as %s", async (typedPhone, expected) => {
  const app = await renderApp({ path: '/clients' });

  await addClient('Lumen SA', typedPhone);

  expect(await fetchSyncedRecords(app, 'clients')).toMatchObject([{ phone: expected }]);
});

test('a client added offline survives a restart and arrives after reconnection', async () => {
  const app = await renderApp({ path: '/clients', isOnline: false });
  await addClient('Clínica Sur');

  await app.restart({ path: '/clients' });
  expect(await screen.findByText('Saved on this phone')).toBeOnTheScreen();
  await app.setOnline(true);

  await waitFor(() => expect(screen.queryByText('Saved on this phone')).not.toBeOnTheScreen());
  expect(await fetchRecords(app.session, 'clients')).toMatchObject([{ name: 'Clínica Sur' }]);
});

test('the form stays open with its text when the phone cannot store the change', async () => {
  const app = await renderApp({ path: '/clients/new' });
  await enterText('Name', 'Lumen SA');
  app.services.storage.setWritesFailing(true);

  await pressButton('Save client');

  expect(await screen.findByText(/could not be saved on your phone/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lumen SA');
  app.services.storage.setWritesFailing(false);
  app.takeCrashReports();
});

test('asks before it discards typed text', async () => {
  await renderApp({ path: '/clients/new' });
  await enterText('Name', 'Lumen SA');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Lumen SA');
});

test('the filter ignores case and accents', async () => {
  const clients = [buildClient({ name: 'Álamo Viajes' }), buildClient({ name: 'Lumen SA' })];
  await renderApp({ path: '/clients', records: { clients } });

  await enterText('Name, company or phone', 'ALAMO');

  expect(screen.getByText('Álamo Viajes')).toBeOnTheScreen();
  expect(screen.queryByText('Lumen SA')).not.toBeOnTheScreen();
});

test("stores a contact's national number as E.164", async () => {
  const { app } = await renderClient();

  await pressButton('Add a contact');
  await enterText('Name', 'Marta Gil');
  await enterText('Phone', '612 34 56 78');
  await pressButton('Save contact');

  await screen.findByText('Contacts · 1');
  expect(await fetchSyncedRecords(app, 'contacts')).toMatchObject([{ phone: '+34612345678' }]);
});

test("refuses a contact's incomplete number", async () => {
  await renderApp({ path: '/contacts/new' });

  await enterText('Phone', '612');
  await pressButton('Save contact');

  expect(await screen.findByText(/Enter a full number/)).toBeOnTheScreen();
});

test('Call asks whom to call when there are several numbers', async () => {
  const { app } = await renderClient({
    fields: { phone: '+34910000123' },
    contacts: [{ name: 'Marta Gil', phone: '+34612345678' }],
  });

  await pressButton('Call');
  await pressButton(/^Marta Gil/);

  expect(app.services.linking.openUrl).toHaveBeenCalledWith('tel:+34612345678');
});

test("Email opens a message to the client's address", async () => {
  const { app } = await renderClient({ fields: { email: 'hola@lumen.example' } });

  await pressButton('Email');

  expect(app.services.linking.openUrl).toHaveBeenCalledWith('mailto:hola@lumen.example');
});

test('Open chat opens the WhatsApp app while the team has no number', async () => {
  const { app } = await renderClient({ contacts: [{ name: 'Marta Gil', phone: '+34612345678' }] });

  await pressButton('Open chat with Marta Gil');

  expect(app.services.linking.openUrl).toHaveBeenCalledWith('https://wa.me/34612345678');
});

test('deleting a client keeps its projects', async () => {
  const { app, client } = await renderClient({ contacts: [{}] });
  await putRecords(app.session, { projects: [buildProject({ clientId: client.id })] });
  await app.sync();

  await pressButton('More options');
  await pressButton('Delete client');
  await screen.findByText(/Also deleted: 1 contact\.\sKept, but no longer linked: 1 project\./);
  await pressButton('Delete');

  await screen.findByText('Deleted');
  expect(await fetchSyncedRecords(app, 'projects')).toMatchObject([{ clientId: null }]);
});

test('the detail says so when a teammate deletes the client', async () => {
  const { app, client } = await renderClient({ withTeammate: true });

  await requestAs(app.teammate, 'DELETE', `/records/clients/${client.id}`);

  expect(await screen.findByText('This is no longer here')).toBeOnTheScreen();
});

test('a form whose client a teammate deletes saves it as a new client', async () => {
  const { app, client } = await renderClient({ suffix: '/edit', withTeammate: true });
  await enterText('Notes', 'Call on Monday');
  await requestAs(app.teammate, 'DELETE', `/records/clients/${client.id}`);
  await screen.findByText(/Saving adds it again/);

  await pressButton('Save client');

  await waitFor(() => expect(app.getPathname()).not.toMatch(/edit$/));
  expect(await fetchSyncedRecords(app, 'clients')).toMatchObject([
    { name: client.name, notes: 'Call on Monday' },
  ]);
});
