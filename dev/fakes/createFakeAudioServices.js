export function createFakeAudioServices() {
  return {};
}
