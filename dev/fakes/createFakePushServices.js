export function createFakePushServices() {
  return {};
}
