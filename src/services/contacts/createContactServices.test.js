import { Contact, requestPermissionsAsync } from 'expo-contacts';

import { PermissionDeniedError } from '../files/PermissionDeniedError';
import { createContactServices } from './createContactServices';

jest.mock('expo-contacts', () => ({
  ContactField: {},
  Contact: { presentPicker: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));

const { pickContact } = createContactServices().addressBook;

beforeEach(() => {
  requestPermissionsAsync.mockResolvedValue({ granted: true, accessPrivileges: 'all' });
});

test('describes the picked contact without its fax number', async () => {
  const details = {
    givenName: 'Inés',
    middleName: null,
    familyName: 'Peña',
    company: null,
    jobTitle: 'Directora',
    phones: [
      { label: 'faxWork', number: '910 000 111' },
      { label: 'mobile', number: '600 111 222' },
    ],
    emails: [{ address: 'ines@example.com' }],
  };
  Contact.presentPicker.mockResolvedValue({ getDetails: async () => details });

  expect(await pickContact()).toEqual({
    name: 'Inés Peña',
    company: '',
    role: 'Directora',
    phones: ['600 111 222'],
    emails: ['ines@example.com'],
  });
});

test('resolves to null when the user cancels', async () => {
  Contact.presentPicker.mockResolvedValue(null);

  expect(await pickContact()).toBeNull();
});

test('rejects without the permission', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(pickContact()).rejects.toThrow(PermissionDeniedError);
});

test('reports a contact outside limited access as a denied permission', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: true, accessPrivileges: 'limited' });
  Contact.presentPicker.mockResolvedValue({ getDetails: () => Promise.reject(new Error()) });

  await expect(pickContact()).rejects.toThrow(PermissionDeniedError);
});
