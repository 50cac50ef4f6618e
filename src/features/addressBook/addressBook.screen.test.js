import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../dev/testing/renderApp';
import { fetchRecords } from '../../../dev/testing/testSessions';
import { pressButton } from '../../../dev/testing/userActions';
import { PermissionDeniedError } from '../../services/files/PermissionDeniedError';

const CONTACT = {
  name: 'Inés Peña',
  company: 'Faro',
  role: 'Directora',
  phones: ['600 111 222'],
  emails: ['ines@faro.example'],
};

async function fillForm(path, pickContact) {
  const app = await renderApp({ path });
  app.services.addressBook.pickContact.mockImplementation(pickContact);
  await pressButton('Fill in from your contacts');
  return app;
}

test('saves a client from the picked contact', async () => {
  const app = await fillForm('/clients/new', async () => CONTACT);
  await screen.findByDisplayValue('ines@faro.example');

  fireEvent.press(screen.getByTestId('submit'));

  await waitFor(async () =>
    expect(await fetchRecords(app.session, 'clients')).toMatchObject([
      { name: 'Inés Peña', company: 'Faro', phone: '+34600111222', email: 'ines@faro.example' },
    ]),
  );
});

test('asks which of several numbers fills the contact form', async () => {
  await fillForm('/contacts/new', async () => ({ ...CONTACT, phones: ['600 111', '910 000'] }));

  await pressButton('910 000');

  expect(await screen.findByDisplayValue('910 000')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Directora')).toBeOnTheScreen();
});

test('offers Settings when the permission is denied', async () => {
  const app = await fillForm('/clients/new', () =>
    Promise.reject(new PermissionDeniedError('contacts')),
  );

  await pressButton('Settings');

  expect(app.services.linking.openSettings).toHaveBeenCalled();
});
