export function createPreviewViewerServices() {
  return {};
}
