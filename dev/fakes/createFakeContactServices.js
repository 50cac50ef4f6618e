export function createFakeContactServices() {
  return {};
}
