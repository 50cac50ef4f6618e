export function createContactServices() {
  return {};
}
