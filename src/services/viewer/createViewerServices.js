export function createViewerServices() {
  return {};
}
