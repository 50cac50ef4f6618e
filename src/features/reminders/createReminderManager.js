export function createReminderManager() {
  return { async load() {}, start() {}, stop() {} };
}
