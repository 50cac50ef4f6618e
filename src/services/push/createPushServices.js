export function createPushServices() {
  return {};
}
