import { Contact, ContactField, requestPermissionsAsync } from 'expo-contacts';

import { PermissionDeniedError } from '../files/PermissionDeniedError';

// With no list, iOS also fetches the note, which needs an entitlement.
const FIELDS = [
  ContactField.GIVEN_NAME,
  ContactField.MIDDLE_NAME,
  ContactField.FAMILY_NAME,
  ContactField.COMPANY,
  ContactField.JOB_TITLE,
  ContactField.PHONES,
  ContactField.EMAILS,
];

function describeContact({ givenName, middleName, familyName, company, jobTitle, phones, emails }) {
  const voicePhones = (phones ?? []).filter(({ label }) => !/fax/i.test(label ?? ''));

  return {
    name: [givenName, middleName, familyName].filter(Boolean).join(' '),
    company: company ?? '',
    role: jobTitle ?? '',
    phones: voicePhones.map(({ number }) => number).filter(Boolean),
    emails: (emails ?? []).map(({ address }) => address).filter(Boolean),
  };
}

/**
 * Opens the system picker. Resolves to `{ name, company, role, phones, emails }`, or to null when
 * the user cancels. Rejects with a PermissionDeniedError when the contact may not be read.
 */
async function pickContact() {
  // The picker returns only an id, and reading the details behind it needs the permission.
  const { granted, accessPrivileges } = await requestPermissionsAsync();
  if (!granted) throw new PermissionDeniedError('contacts');

  const contact = await Contact.presentPicker();
  if (!contact) return null;
  try {
    return describeContact(await contact.getDetails(FIELDS));
  } catch (error) {
    // With limited access on iOS, the picker also lists contacts that the app cannot read.
    throw accessPrivileges === 'limited' ? new PermissionDeniedError('contacts') : error;
  }
}

export function createContactServices() {
  return { addressBook: { pickContact } };
}
