export function createFakeViewerServices() {
  return {};
}
