export function createPreviewAudioServices() {
  return {};
}
