export function createPreviewFileServices() {
  return {};
}
