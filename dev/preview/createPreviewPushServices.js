export function createPreviewPushServices() {
  return {};
}
