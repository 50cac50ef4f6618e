import { act, renderHook } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import WebSocket from 'ws';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { buildTransaction } from '../../../dev/testing/buildRecords';
import { signUpOwner } from '../../../dev/testing/testSessions';
import { showToast } from '../../components/ToastHost';
import { createRuntime } from '../../createRuntime';
import { RuntimeProvider } from '../../sync/RuntimeContext';
import { useExportTeam } from './useExportTeam';
import { useShareMonth } from './useShareMonth';

jest.mock('../../components/ToastHost', () => ({ showToast: jest.fn() }));

async function renderExportHook(useHook, localeSettings) {
  const apiUrl = process.env.TEST_API_URL;
  const services = createFakeServices({ apiUrl, WebSocket, localeSettings });
  const runtime = createRuntime(services);
  const sharedFiles = [];
  services.sharing.shareFile.mockImplementation(async ({ uri, name }) => {
    sharedFiles.push({ name, content: String(await services.files.readContent(uri)) });
  });
  await runtime.load();
  await runtime.session.signIn((await signUpOwner()).login);
  await runtime.sync.run();

  const wrapper = ({ children }) => (
    <RuntimeProvider runtime={runtime}>
      <I18nextProvider i18n={runtime.locale.i18n}>{children}</I18nextProvider>
    </RuntimeProvider>
  );
  return { ...renderHook(useHook, { wrapper }), runtime, services, sharedFiles };
}

test('shares a month with its queued entry, in the format of a Spanish phone', async () => {
  const spanish = { languageCode: 'es', languageTag: 'es-ES' };
  const { result, runtime, sharedFiles } = await renderExportHook(useShareMonth, spanish);
  const fields = buildTransaction({ type: 'income', date: '2027-03-01', amount: '48.90' });
  await runtime.mutations.createRecord('transactions', fields);

  await act(() => result.current.shareMonth('2027-03'));

  expect(sharedFiles).toEqual([
    { name: 'Finanzas 2027-03.csv', content: expect.stringContaining('2027-03-01;Ingreso;48,90;') },
  ]);
});

test('shares the team as an archive with its name', async () => {
  const { result, sharedFiles } = await renderExportHook(useExportTeam);

  await act(() => result.current.exportTeam());

  expect(sharedFiles).toEqual([
    {
      name: expect.stringMatching(/^Estudio Norte [\d-]{10}\.zip$/),
      content: expect.stringContaining('clients.csv'),
    },
  ]);
});

test('explains that an export needs a connection', async () => {
  const { result, services } = await renderExportHook(useExportTeam);
  services.connectivity.setOnline(false);

  await act(async () => expect(await result.current.exportTeam()).toBe(false));

  expect(showToast).toHaveBeenCalledWith(expect.stringMatching(/needs a connection/));
});
