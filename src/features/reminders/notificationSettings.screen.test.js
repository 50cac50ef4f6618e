import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderApp } from '../../../dev/testing/renderApp';
import { fetchRecords } from '../../../dev/testing/testSessions';
import { pressButton } from '../../../dev/testing/userActions';

const SWITCH_VALUE_PROP = Platform.OS === 'android' ? 'on' : 'value';
const BANNER = /Notifications are off on this phone/;

function renderProfile(permission) {
  return renderApp({
    path: '/profile',
    prepare: ({ services }) => services.push.setPermission(permission),
  });
}

test('a toggle changes at once while offline, and reaches the server later', async () => {
  const app = await renderApp({ path: '/profile', isOnline: false });

  await act(async () => fireEvent(screen.getByLabelText('Events'), 'valueChange', false));
  expect(screen.getByLabelText('Events')).toHaveProp(SWITCH_VALUE_PROP, false);
  await app.setOnline(true);

  await waitFor(async () =>
    expect(await fetchRecords(app.session, 'members')).toMatchObject([{ notifyEvents: false }]),
  );
});

test('the banner requests a permission that was never asked for', async () => {
  await renderProfile('undetermined');

  await pressButton('Turn on');

  await waitFor(() => expect(screen.queryByText(BANNER)).toBeNull());
});

test('the banner links to Settings, and goes once the permission is granted there', async () => {
  const { services } = await renderProfile('denied');
  await pressButton('Settings');
  expect(services.linking.openSettings).toHaveBeenCalled();

  services.push.setPermission('granted');
  await act(async () => services.appState.setActive(true));

  await waitFor(() => expect(screen.queryByText(BANNER)).toBeNull());
});

test('links to the exact-alarm permission, then sets the alarms again', async () => {
  const { services } = await renderApp({
    path: '/profile',
    prepare: (app) => Object.assign(app.services.push, { hasExactAlarmSetting: true }),
  });
  services.push.calls.length = 0;

  await act(async () => fireEvent.press(screen.getByText('On-time reminders')));

  expect(services.push.calls.map(({ method }) => method)).toEqual([
    'openExactAlarmSetting',
    'restoreAlarms',
  ]);
});
