import { Stack } from 'expo-router';

import { useStackOptions } from '../../navigation/useStackOptions';
import { ReminderObserver } from '../reminders/ReminderObserver';

export function SignedInLayout() {
  return (
    <>
      <Stack screenOptions={useStackOptions()} />
      <ReminderObserver />
    </>
  );
}
