import { createFakePushServices } from '../fakes/createFakePushServices';

const FIRE_INTERVAL_MS = 10_000;

/** Notifications go to the console. Browser tests set `previewNotifications` before loading. */
export function createPreviewPushServices() {
  const { permission = 'granted', hasExactAlarmSetting = false } =
    window.previewNotifications ?? {};
  const services = createFakePushServices({
    onShow: ({ title, body }) => console.info('[preview] notification', title, body),
  });
  services.push.setPermission(permission);
  services.push.hasExactAlarmSetting = hasExactAlarmSetting;
  setInterval(services.push.fireDueReminders, FIRE_INTERVAL_MS);
  return services;
}
