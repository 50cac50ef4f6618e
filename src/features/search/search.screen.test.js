import { fireEvent, screen } from '@testing-library/react-native';

import { buildClient, buildContract, buildProject } from '../../../dev/testing/buildRecords';
import { renderApp } from '../../../dev/testing/renderApp';
import { putRecords, signUpOwner } from '../../../dev/testing/testSessions';
import { pressButton } from '../../../dev/testing/userActions';

const client = buildClient({ notes: 'Opening a second shop in Chamberí next spring.' });
const contract = buildContract({ title: 'Design retainer', clientId: client.id });

function renderSearch(options) {
  const records = { clients: [client], contracts: [contract] };
  return renderApp({ path: '/search', records, ...options });
}

const typeQuery = (text) => fireEvent.changeText(screen.getByRole('searchbox'), text);

test('acceptance check 7: "lumen" finds the client Lumen SA and its contract', async () => {
  await renderSearch();

  typeQuery('lumen');

  expect(await screen.findByText('Clients · 1')).toBeOnTheScreen();
  expect(screen.getByText('Contracts · 1')).toBeOnTheScreen();
  expect(screen.getByText('Design retainer')).toBeOnTheScreen();
  expect(screen.getByText('Lumen SA')).toBeOnTheScreen();
  expect(screen.getByText(/^Lumen SA · End/)).toBeOnTheScreen();
});

test('acceptance check 2: search does not show the client of another team', async () => {
  await putRecords(await signUpOwner(), { clients: [client] });
  await renderSearch({ records: {} });

  typeQuery('lumen');

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

test('waits for the second character', async () => {
  await renderSearch();

  typeQuery('l');

  expect(await screen.findByText('Find anything')).toBeOnTheScreen();
});

test('highlights a match in the notes while offline', async () => {
  await renderSearch({ isOnline: false });

  typeQuery('CHAMBERI');

  expect(await screen.findByText('…second shop in Chamberí next spring.')).toBeOnTheScreen();
  expect(screen.getByTestId('match')).toHaveTextContent('Chamberí');
});

test('opens a result', async () => {
  const app = await renderSearch();
  typeQuery('retainer');

  await pressButton(/Design retainer/);

  expect(app.getPathname()).toBe(`/contracts/${contract.id}`);
});

test('offers the query of an opened result again after a restart', async () => {
  const app = await renderSearch();
  typeQuery('retainer');
  await pressButton(/Design retainer/);

  await app.restart({ path: '/search' });
  fireEvent.press(await screen.findByText('retainer'));

  expect(await screen.findByText('Design retainer')).toBeOnTheScreen();
});

test('follows a change by a teammate while the results are shown', async () => {
  const app = await renderSearch();
  typeQuery('faro');
  await screen.findByText('No matches');

  await putRecords(app.session, { clients: [{ ...client, name: 'Faro SL' }] });
  await app.sync();

  expect(await screen.findByText('Design retainer')).toBeOnTheScreen();
});

test('expands a long group, and returns to all results', async () => {
  const projects = [1, 2, 3, 4, 5, 6].map((number) =>
    buildProject({ name: `Catalogue ${number}`, clientId: client.id }),
  );
  await renderSearch({ records: { clients: [client], projects } });
  typeQuery('lumen');
  expect(await screen.findAllByText(/^Catalogue/)).toHaveLength(4);

  await pressButton('See all: Projects');
  expect(screen.getAllByText(/^Catalogue/)).toHaveLength(6);

  await pressButton('Back to all results');
  expect(screen.getByText('Clients · 1')).toBeOnTheScreen();
});
