import { applicationId } from 'expo-application';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const ANDROID_12_API_LEVEL = 31;
// iOS rejects a date trigger that has passed, Android drops it, and both round to seconds.
const MIN_TRIGGER_DELAY_MS = 2000;

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

function toPermission({ status, granted, canAskAgain }) {
  if (status === 'granted') return 'granted';
  // Android 13 reports the status "denied" before its first prompt.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

function buildTrigger({ fireAt, channel: channelId }) {
  if (!fireAt || fireAt < Date.now() + MIN_TRIGGER_DELAY_MS) return { channelId };
  return { type: Notifications.SchedulableTriggerInputTypes.DATE, date: fireAt, channelId };
}

async function schedule(reminder) {
  const { id, title, body } = reminder;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: reminder },
    trigger: buildTrigger(reminder),
  });
}

async function listScheduled() {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ identifier, content }) => ({ ...content.data, id: identifier }));
}

function subscribeToTaps(listener) {
  let handledKey = null;

  function handleResponse({ notification: { date, request } }) {
    // The tap that launched the app can arrive both as the last response and as an event.
    const key = `${request.identifier}@${date}`;
    Notifications.clearLastNotificationResponse();
    if (key === handledKey) return;
    handledKey = key;
    listener(request.content.data);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

/**
 * Local notifications. A reminder is `{ id, channel, title, body, href, fireAt? }`, with `fireAt`
 * in epoch milliseconds. A permission is `granted`, `denied` or `undetermined`.
 */
export function createPushService() {
  const isAndroid = Platform.OS === 'android';
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  return {
    /** Shows the system's permission prompt, and resolves to the permission. */
    register: async () => toPermission(await Notifications.requestPermissionsAsync()),
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    /** Replaces the reminder with the same `id`. Without `fireAt`, it shows at once. */
    schedule,
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    /** Removes a reminder that has fired from the notification center. */
    dismiss: (id) => Notifications.dismissNotificationAsync(id),
    listScheduled,
    /** Calls `listener(reminder)` for each tap, the one that launched the app included. */
    subscribeToTaps,

    async clearAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
      Notifications.clearLastNotificationResponse();
    },

    /** Creates or renames Android's channels. Android 13 shows no prompt until one exists. */
    async setChannels(channels) {
      if (!isAndroid) return;
      const importance = Notifications.AndroidImportance.HIGH;
      for (const { id, name } of channels) {
        await Notifications.setNotificationChannelAsync(id, { name, importance });
      }
    },

    /**
     * Android drops the alarms, but still lists their requests, after a force stop or the loss of
     * the exact-alarm permission. An alarm also stays inexact until it is set again.
     */
    async restoreAlarms() {
      if (!isAndroid) return;
      for (const reminder of await listScheduled()) {
        if (reminder.fireAt > Date.now()) await schedule(reminder);
      }
    },

    hasExactAlarmSetting: isAndroid && Platform.Version >= ANDROID_12_API_LEVEL,

    /** Resolves when the user returns to the app. */
    async openExactAlarmSetting() {
      await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
        data: `package:${applicationId}`,
      });
    },
  };
}
