export function createFakeFileServices() {
  return {};
}
