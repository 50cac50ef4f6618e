import { AppState } from 'react-native';

import { appState } from './appState';

test('reports the foreground and the background, and ignores the inactive state', () => {
  const listener = jest.fn();
  appState.subscribe(listener);

  ['inactive', 'background', 'active'].forEach((state) =>
    AppState.addEventListener.mock.lastCall[1](state),
  );

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('removes the native listener when unsubscribed', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({ remove });

  appState.subscribe(jest.fn())();

  expect(remove).toHaveBeenCalled();
});
