import { expect, test } from '../support/fixtures';

function setNotificationOptions(page, options) {
  return page.addInitScript((value) => (window.previewNotifications = value), options);
}

test('permission question', async ({ page, openApp, translate, capture }) => {
  await setNotificationOptions(page, { permission: 'undetermined' });
  await openApp('/');
  await expect(page.getByText(translate('reminders:question.title'))).toBeVisible();
  await capture('reminders-question');
});

test('settings without the permission', async ({ page, openApp, translate, capture }) => {
  await setNotificationOptions(page, { permission: 'denied', hasExactAlarmSetting: true });
  await openApp('/profile');
  await page
    .getByText(translate('reminders:settings.notPermitted'))
    .evaluate((banner) => banner.scrollIntoView());
  await page.mouse.move(150, 400);
  await page.mouse.wheel(0, -60);
  await capture('reminders-settings');
});
