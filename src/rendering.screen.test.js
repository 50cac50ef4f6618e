import { randomUUID } from 'node:crypto';

import { act, screen } from '@testing-library/react-native';

import { loadTeam } from '../dev/demo/loadTeam';
import {
  buildClient,
  buildProject,
  buildTask,
  buildTransaction,
} from '../dev/testing/buildRecords';
import { buildTestLogin } from '../dev/testing/createTestPhone';
import { renderApp } from '../dev/testing/renderApp';
import { ListRow } from './components/ListRow';

jest.mock('./components/ListRow', () => ({
  ListRow: jest.fn(jest.requireActual('./components/ListRow').ListRow),
}));

const ROW_COUNT = 5000;
// The mocked viewport holds 23 rows, and the list draws a few more beyond its edge.
const MAX_MOUNTED_ROW_COUNT = 50;

const project = buildProject();

// Each list shows its records in the order of their index.
const LISTS = [
  {
    type: 'clients',
    path: '/clients',
    buildRecord: (name) => buildClient({ name }),
    edit: { company: 'Edited' },
  },
  {
    type: 'tasks',
    path: `/projects/${project.id}`,
    buildRecord: (title, index) =>
      buildTask({ title, projectId: project.id, dueDate: getInstant(index) }),
    edit: { notes: 'Edited' },
  },
  {
    type: 'transactions',
    path: '/finances?month=2027-03',
    buildRecord: (category, index) => buildTransaction({ category, createdAt: getInstant(-index) }),
    edit: { note: 'Edited' },
  },
];

function getInstant(minuteOffset) {
  return new Date(Date.UTC(2090, 0, 1, 0, minuteOffset)).toISOString();
}

async function renderList({ type, path, buildRecord }) {
  const login = buildTestLogin();
  const items = Array.from({ length: ROW_COUNT }, (_, index) =>
    buildRecord(`Row ${String(index).padStart(4, '0')}`, index),
  );
  const { sessions } = await loadTeam(process.env.TEST_API_URL, {
    teamName: 'Estudio Norte',
    members: [{ uid: randomUUID(), name: 'Ana Ruiz', role: 'owner', ...login }],
    records: { projects: [project], [type]: items },
  });
  const app = await renderApp({ path, session: { ...sessions[0], login } });
  await screen.findByText('Row 0001');
  return { app, items };
}

function listRenderedTitles() {
  const titles = ListRow.mock.calls.map(([props]) => props.title);
  return [...new Set(titles.filter((title) => /^Row/.test(title)))];
}

describe.each(LISTS)('a list of 5,000 $type', (list) => {
  beforeEach(() => ListRow.mockClear());

  test('mounts only the rows near the viewport', async () => {
    await renderList(list);

    expect(listRenderedTitles().length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
  });

  test('renders only the edited row again', async () => {
    const { app, items } = await renderList(list);
    await screen.findByText('Row 0020');
    await app.sync();
    ListRow.mockClear();

    await act(() => app.runtime.mutations.updateRecord(list.type, items[1].id, list.edit));
    await app.sync();

    expect(listRenderedTitles()).toEqual(['Row 0001']);
  });
});
