import { PermissionDeniedError } from '../../src/services/files/PermissionDeniedError';

const SAMPLE_CONTACT = {
  name: 'Inés Peña',
  company: 'Faro Editorial',
  role: 'Directora',
  phones: ['+34 600 111 222', '+34 910 000 111'],
  emails: ['ines@faro.example'],
};

/** A desktop browser has no address book, so every pick returns one sample contact. */
async function pickContact() {
  if (window.previewPermissions?.contacts === 'denied') throw new PermissionDeniedError('contacts');
  return SAMPLE_CONTACT;
}

export function createPreviewContactServices() {
  return { addressBook: { pickContact } };
}
