import { screen } from '@testing-library/react-native';

import {
  buildClient,
  buildContact,
  buildContract,
  buildEvent,
  buildProject,
  buildTask,
  buildTransaction,
} from './buildRecords';
import { renderApp } from './renderApp';
import { fetchRecords, putRecords } from './testSessions';

test('creates a record from each builder, parents first', async () => {
  const client = buildClient();
  const project = buildProject();
  const records = {
    tasks: [buildTask({ projectId: project.id })],
    contacts: [buildContact({ clientId: client.id })],
    contracts: [buildContract({ clientId: client.id })],
    events: [buildEvent()],
    transactions: [buildTransaction()],
    projects: [project],
    clients: [client],
  };

  const app = await renderApp({ records });

  for (const [type, [{ id }]] of Object.entries(records)) {
    expect(await fetchRecords(app.session, type)).toMatchObject([{ id }]);
  }
});

test('shows the change of a teammate without a refresh', async () => {
  const app = await renderApp({ path: '/clients', withTeammate: true });

  await putRecords(app.teammate, { clients: [buildClient({ name: 'Lumen SA' })] });

  expect(await screen.findByText('Lumen SA')).toBeOnTheScreen();
});

test('reports the pathname after each navigation', async () => {
  const app = await renderApp({ path: '/clients' });

  await app.navigate('/sync');
  expect(app.getPathname()).toBe('/sync');

  await app.goBack();
  expect(app.getPathname()).toBe('/clients');
});
