import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildClient, buildTransaction } from '../../../dev/testing/buildRecords';
import { pickDate } from '../../../dev/testing/pickDate';
import { renderApp } from '../../../dev/testing/renderApp';
import { fetchRecords } from '../../../dev/testing/testSessions';
import { enterText, pressButton } from '../../../dev/testing/userActions';

const MARCH_PATH = '/finances?month=2027-03';

async function addEntry({ type, amount, category }) {
  await pressButton('New entry');
  await pressButton(type);
  await enterText('Amount', amount);
  await enterText('Category', category);
  await pressButton('Save entry');
  await screen.findByRole('button', { name: new RegExp(`^${category}`) });
}

async function expectBalance(text) {
  await waitFor(() => expect(screen.getByTestId('balance')).toHaveTextContent(text));
}

test('acceptance check 6: income 1500.10 and expense 200.05 in March balance at 1300.05', async () => {
  await renderApp({ path: MARCH_PATH });

  await addEntry({ type: 'Income', amount: '1500.10', category: 'Design fees' });
  await addEntry({ type: 'Expense', amount: '200,05', category: 'Printing' });

  await expectBalance('€1,300.05');
});

test.each(['America/Lima', 'Pacific/Auckland'])(
  'counts an entry of 1 March in March in %s',
  async (timeZone) => {
    const transactions = [buildTransaction({ date: '2027-03-01', amount: '48.90' })];

    await renderApp({ path: MARCH_PATH, records: { transactions }, localeSettings: { timeZone } });

    await expectBalance('€48.90');
  },
);

test('shows the balance of another currency on request', async () => {
  const transactions = [
    buildTransaction({ currency: 'EUR' }),
    buildTransaction({ type: 'expense', amount: '49.00', currency: 'USD' }),
  ];
  await renderApp({ path: MARCH_PATH, records: { transactions } });

  await pressButton('USD');

  await expectBalance('−US$49.00');
});

test('moves to the previous month', async () => {
  const transactions = [buildTransaction({ date: '2027-02-28', amount: '75.00' })];
  await renderApp({ path: MARCH_PATH, records: { transactions } });

  await pressButton('Previous month');

  await expectBalance('€75.00');
});

test('breaks the month down by category', async () => {
  const transactions = [
    buildTransaction({ category: 'Fees', amount: '30.00' }),
    buildTransaction({ category: 'Workshops', amount: '10.00' }),
  ];
  await renderApp({ path: MARCH_PATH, records: { transactions } });

  await pressButton('Categories');

  expect(await screen.findByText('75%')).toBeOnTheScreen();
});

test('names the cause of an invalid amount beside the other errors', async () => {
  await renderApp({ path: '/transactions/new' });

  await enterText('Amount', '24.125');
  await pressButton('Save entry');

  expect(await screen.findByText('Too many decimals for this currency.')).toBeOnTheScreen();
  expect(screen.getByText('Fill in this field.')).toBeOnTheScreen();
});

test('starts the next entry in the last currency', async () => {
  const app = await renderApp({ path: '/transactions/new' });
  await enterText('Amount', '49');
  await pressButton('Services');
  await pressButton('Currency, EUR');
  await pressButton(/^USD/);
  await pressButton('Save entry');
  await waitFor(() => expect(app.getPathname()).toBe('/'));

  await app.navigate('/transactions/new');

  expect(await screen.findByRole('button', { name: 'Currency, USD' })).toBeOnTheScreen();
});

test('saves the new date of an edited entry', async () => {
  const app = await renderApp({
    path: MARCH_PATH,
    records: { transactions: [buildTransaction()] },
  });
  await pressButton(/^Services/);

  await pressButton(/^Date,/);
  await pickDate('2027-04-02');
  await pressButton('Save entry');

  expect(await screen.findByText('Saved in April 2027')).toBeOnTheScreen();
  await app.sync();
  expect(await fetchRecords(app.session, 'transactions')).toMatchObject([{ date: '2027-04-02' }]);
});

test('deletes an entry after confirmation', async () => {
  await renderApp({ path: MARCH_PATH, records: { transactions: [buildTransaction()] } });
  fireEvent.press(await screen.findByText('Services'));

  await pressButton('Delete entry');
  await pressButton('Delete');

  expect(await screen.findByText('No entries this month')).toBeOnTheScreen();
});

test("totals a client's income on the client's detail", async () => {
  const client = buildClient();
  const transactions = ['100.00', '50.50'].map((amount) =>
    buildTransaction({ clientId: client.id, amount }),
  );

  await renderApp({ path: `/clients/${client.id}`, records: { clients: [client], transactions } });

  expect(await screen.findByText('€150.50')).toBeOnTheScreen();
});
