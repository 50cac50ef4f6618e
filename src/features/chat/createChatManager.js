export function createChatManager() {
  return { async load() {}, start() {}, stop() {} };
}
