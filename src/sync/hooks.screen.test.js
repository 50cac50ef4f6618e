import { act, renderHook } from '@testing-library/react-native';

import { createStubbedRuntime } from '../../dev/testing/createStubbedRuntime';
import { useCurrentMember, useIsUnsynced, useRecord, useRecordQuery } from './hooks';
import { RuntimeProvider } from './RuntimeContext';

/** Returns the runtime, and the value of `useValue()` at each render. */
async function renderValues(useValue) {
  const runtime = await createStubbedRuntime({
    clients: [
      { id: 'c1', name: 'Lumen', revision: 3 },
      { id: 'c2', name: 'Faro', revision: 4 },
    ],
  });
  const onRender = jest.fn();
  renderHook(() => onRender(useValue()), {
    wrapper: ({ children }) => <RuntimeProvider runtime={runtime}>{children}</RuntimeProvider>,
  });
  const renameClient = (id, name) =>
    act(() => runtime.mutations.updateRecord('clients', id, { name }));
  return { runtime, renameClient, getValues: () => onRender.mock.calls.map(([value]) => value) };
}

test('useRecord renders again only for its own record', async () => {
  const { renameClient, getValues } = await renderValues(() => useRecord('clients', 'c1').name);

  await renameClient('c2', 'Faro SL');
  await renameClient('c1', 'Lumen SA');

  expect(getValues()).toEqual(['Lumen', 'Lumen SA']);
});

test('useRecordQuery renders again only when its result changes', async () => {
  const listNames = (records) => [records.getRecord('clients', 'c1').name];
  const { renameClient, getValues } = await renderValues(() =>
    useRecordQuery(['clients'], listNames, []),
  );

  await renameClient('c2', 'Faro SL');
  await renameClient('c1', 'Lumen SA');

  expect(getValues()).toEqual([['Lumen'], ['Lumen SA']]);
});

test('useIsUnsynced is true from an edit until it is sent', async () => {
  const { runtime, renameClient, getValues } = await renderValues(() =>
    useIsUnsynced('clients', 'c1'),
  );

  await renameClient('c1', 'Lumen SA');
  await act(() => runtime.sync.run());

  expect(getValues()).toEqual([false, true, false]);
});

test('useCurrentMember returns the signed-in member', async () => {
  const { getValues } = await renderValues(useCurrentMember);

  expect(getValues()).toMatchObject([{ uid: 'ana' }]);
});
