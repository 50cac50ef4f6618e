export function createPreviewContactServices() {
  return {};
}
