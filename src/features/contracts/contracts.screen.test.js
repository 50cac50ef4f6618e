import { screen, waitFor, within } from '@testing-library/react-native';

import { buildClient, buildContract } from '../../../dev/testing/buildRecords';
import { pickDate } from '../../../dev/testing/pickDate';
import { renderApp } from '../../../dev/testing/renderApp';
import { startClockAt } from '../../../dev/testing/startClockAt';
import { fetchRecords, requestAs } from '../../../dev/testing/testSessions';
import { enterText, pressButton } from '../../../dev/testing/userActions';
import { addDays } from '../../lib/dates';

const TODAY = '2027-03-10';

startClockAt(`${TODAY}T11:00:00Z`);

function buildEndingIn(dayCount, fields) {
  const end = addDays(TODAY, dayCount);
  return buildContract({ start: addDays(end, -364), end, ...fields });
}

const renderList = (contracts) => renderApp({ path: '/contracts', records: { contracts } });

async function renderContract({ fields, suffix = '' } = {}) {
  const client = buildClient({ name: 'Lumen SA' });
  const contract = buildContract({ clientId: client.id, ...fields });
  const records = { clients: [client], contracts: [contract] };
  const app = await renderApp({ path: `/contracts/${contract.id}${suffix}`, records });
  return { app, contract };
}

async function fetchContracts(app) {
  await app.sync();
  return fetchRecords(app.session, 'contracts');
}

describe('list', () => {
  test('acceptance check 5: a contract that ends in 10 days, with 30 reminder days, is expiring', async () => {
    await renderList([buildEndingIn(10, { title: 'Design retainer', reminderDays: 30 })]);

    const card = await screen.findByRole('button', { name: /Design retainer/ });

    expect(within(card).getByText('Expiring')).toBeOnTheScreen();
  });

  test('sorts by end date, and shows old contracts only on request', async () => {
    const listTitles = () => screen.getAllByText(/^Ends in/).map((text) => text.props.children);
    await renderList([90, -31, -30].map((n) => buildEndingIn(n, { title: `Ends in ${n}` })));
    await screen.findByText('Ends in 90');
    expect(listTitles()).toEqual(['Ends in -30', 'Ends in 90']);

    await pressButton('1 ended over 30 days ago');

    expect(await screen.findByText('Ends in -31')).toBeOnTheScreen();
  });

  test('filters by status', async () => {
    await renderList([
      buildEndingIn(-1, { title: 'Hosting' }),
      buildEndingIn(90, { title: 'Logo' }),
    ]);

    await pressButton('Expired · 1');

    expect(screen.getByText('Hosting')).toBeOnTheScreen();
    expect(screen.queryByText('Logo')).toBeNull();
  });
});

describe('form', () => {
  async function saveNewContract() {
    const client = buildClient();
    const path = `/contracts/new?clientId=${client.id}`;
    const app = await renderApp({ path, records: { clients: [client] } });
    await enterText('Title', 'Design retainer');
    await enterText('Amount', '1.500,10');
    await pressButton(/^Currency,/);
    await pressButton(/^USD/);
    await pressButton(/^Start,/);
    await pickDate('2031-03-15');
    await enterText('Reminder', '45');
    await pressButton('Save contract');
    await screen.findByRole('button', { name: 'Renew' });
    return { app, client };
  }

  test('saves a new contract, whose end follows its start', async () => {
    const { app, client } = await saveNewContract();

    expect(await fetchContracts(app)).toMatchObject([
      {
        clientId: client.id,
        title: 'Design retainer',
        start: '2031-03-15',
        end: '2032-03-14',
        amount: '1500.10',
        currency: 'USD',
        reminderDays: 45,
      },
    ]);
  });

  test('starts the next contract in the last currency', async () => {
    const { app } = await saveNewContract();

    await app.navigate('/contracts/new');

    expect(await screen.findByRole('button', { name: 'Currency, USD' })).toBeOnTheScreen();
  });

  test('explains an end before the start', async () => {
    await renderContract({ suffix: '/edit' });

    await pressButton(/^End,/);
    await pickDate('2020-01-01');

    expect(await screen.findByText('The end can’t be before the start.')).toBeOnTheScreen();
  });

  test('edits a contract whose client was deleted', async () => {
    const { app } = await renderContract({ fields: { clientId: null } });

    await pressButton('Edit');
    await enterText('Amount', '99');
    await pressButton('Save contract');

    expect(await screen.findByText('€99.00')).toBeOnTheScreen();
    expect(await fetchContracts(app)).toMatchObject([{ amount: '99.00', clientId: null }]);
  });
});

describe('detail', () => {
  test('renews for the next period, and labels the old contract as renewed', async () => {
    const { app, contract } = await renderContract({
      fields: { start: '2027-01-01', end: '2027-12-31' },
    });

    await pressButton('Renew');
    await pressButton('Save contract');
    await screen.findByText('Previous period');
    await app.goBack();

    expect(await screen.findByText('Renewed')).toBeOnTheScreen();
    expect((await fetchContracts(app))[1]).toMatchObject({
      renewedFromId: contract.id,
      start: '2028-01-01',
      end: '2028-12-31',
      amount: contract.amount,
    });
  });

  test('deletes the contract after a confirmation', async () => {
    const { app } = await renderContract();

    await pressButton('More options');
    await pressButton('Delete contract');
    await pressButton('Delete');

    await waitFor(async () => expect(await fetchContracts(app)).toEqual([]));
  });

  test('says that a teammate deleted the contract', async () => {
    const { app, contract } = await renderContract();

    await requestAs(app.session, 'DELETE', `/records/contracts/${contract.id}`);
    await app.sync();

    expect(await screen.findByText('This is no longer here')).toBeOnTheScreen();
  });
});
