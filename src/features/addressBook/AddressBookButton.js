export function AddressBookButton() {
  return null;
}
