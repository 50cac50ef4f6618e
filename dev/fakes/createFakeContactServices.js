/** The picker cancels, unless a test sets the result of the `pickContact` mock. */
export function createFakeContactServices() {
  return { addressBook: { pickContact: jest.fn(async () => null) } };
}
