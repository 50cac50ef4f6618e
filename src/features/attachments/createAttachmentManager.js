export function createAttachmentManager() {
  return { async load() {}, start() {}, stop() {} };
}
