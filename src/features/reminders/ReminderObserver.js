import { router, usePathname, useSegments } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { useDialogs } from '../../components/DialogProvider';
import { useRuntime } from '../../sync/RuntimeContext';

function useReminderTaps() {
  const { push } = useRuntime().services;
  const pathname = usePathname();

  const openReminder = useEffectEvent(({ href }) => {
    if (href !== pathname) router.push(href);
  });

  useEffect(() => push.subscribeToTaps((reminder) => openReminder(reminder)), [push]);
}

/** Explains the permission once, on a tab screen, so that it never interrupts a form. */
function usePermissionQuestion() {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const { reminders, services } = useRuntime();
  const pathname = usePathname();
  const isOnTab = useSegments().includes('(tabs)');
  const hasAsked = useStore(reminders.settings.store, (state) => state.hasAskedPermission);
  const needsPermission = useStore(
    reminders.store,
    (state) => state.needsPermission && state.permission === 'undetermined',
  );

  const askForPermission = useEffectEvent(async () => {
    await reminders.settings.markPermissionAsked();
    const isAccepted = await confirm({
      title: t('reminders:question.title'),
      message: t('reminders:question.message'),
      confirmLabel: t('reminders:question.accept'),
      cancelLabel: t('reminders:question.decline'),
    });
    if (isAccepted) await reminders.requestPermission();
  });

  useEffect(() => {
    if (!needsPermission || hasAsked || !isOnTab || Keyboard.isVisible()) return;
    askForPermission().catch(services.crashReports.captureError);
  }, [needsPermission, hasAsked, isOnTab, pathname, services]);
}

/** Opens the record of a tapped notification, and asks for the permission when it is needed. */
export function ReminderObserver() {
  useReminderTaps();
  usePermissionQuestion();
  return null;
}
