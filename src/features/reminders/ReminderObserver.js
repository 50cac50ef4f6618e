export function ReminderObserver() {
  return null;
}
