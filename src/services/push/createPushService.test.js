import { startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createPushService } from './createPushService';

jest.mock('expo-application', () => ({ applicationId: 'app.cartera' }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  setNotificationHandler: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const isAndroid = Platform.OS === 'android';
const reminder = {
  id: 'tasks:1:2027-03-09',
  channel: 'tasks',
  title: 'Send the proposal',
  body: 'Due today',
  href: '/tasks/1/edit',
  fireAt: Date.now() + 3_600_000,
};
const buildRequest = (data) => ({ identifier: data.id, content: { data } });
const getScheduledRequests = () => Notifications.scheduleNotificationAsync.mock.calls.flat();

beforeEach(() => jest.clearAllMocks());

test('shows notifications while the app is open', async () => {
  createPushService();

  const [handler] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('reads the permission %j as %s', async (response, expected) => {
  Notifications.requestPermissionsAsync.mockResolvedValue(response);

  expect(await createPushService().register()).toBe(expected);
});

test('schedules a reminder under its id, at its time, in its channel', async () => {
  await createPushService().schedule(reminder);

  expect(getScheduledRequests()).toEqual([
    {
      identifier: reminder.id,
      content: { title: reminder.title, body: reminder.body, sound: true, data: reminder },
      trigger: { type: 'date', date: reminder.fireAt, channelId: 'tasks' },
    },
  ]);
});

test.each([undefined, 1])('shows a reminder at once when fireAt is %s', async (fireAt) => {
  await createPushService().schedule({ ...reminder, fireAt });

  expect(getScheduledRequests()[0].trigger).toEqual({ channelId: 'tasks' });
});

test('cancels a reminder by its id', async () => {
  await createPushService().cancel(reminder.id);

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(reminder.id);
});

test('lists reminders as they were scheduled', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([buildRequest(reminder)]);

  expect(await createPushService().listScheduled()).toEqual([reminder]);
});

test('clears pending and delivered notifications', async () => {
  await createPushService().clearAll();

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('reports the launching tap once when it also arrives as an event', () => {
  const response = { notification: { date: 1, request: buildRequest(reminder) } };
  Notifications.getLastNotificationResponse.mockReturnValue(response);
  const listener = jest.fn();

  createPushService().subscribeToTaps(listener);
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);

  expect(listener.mock.calls).toEqual([[reminder]]);
});

test('creates channels on Android only', async () => {
  await createPushService().setChannels([{ id: 'tasks', name: 'Tareas' }]);

  const channel = { name: 'Tareas', importance: Notifications.AndroidImportance.HIGH };
  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
    isAndroid ? [['tasks', channel]] : [],
  );
});

test('sets future alarms again on Android only', async () => {
  const requests = [reminder, { ...reminder, id: 'past', fireAt: 1 }].map(buildRequest);
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue(requests);

  await createPushService().restoreAlarms();

  const identifiers = getScheduledRequests().map(({ identifier }) => identifier);
  expect(identifiers).toEqual(isAndroid ? [reminder.id] : []);
});

test.each([
  [30, false],
  [31, isAndroid],
  [34, isAndroid],
])('has an exact-alarm setting at API level %i: %s', (apiLevel, expected) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

  expect(createPushService().hasExactAlarmSetting).toBe(expected);
});

test('opens the exact-alarm setting of this app', async () => {
  await createPushService().openExactAlarmSetting();

  expect(startActivityAsync).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM', {
    data: 'package:app.cartera',
  });
});
