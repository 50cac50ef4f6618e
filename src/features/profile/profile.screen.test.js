import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../dev/testing/renderApp';
import { fetchWithoutMail } from '../../../dev/testing/testMail';
import {
  fetchRecords,
  requestAs,
  signUpMember,
  signUpOwner,
} from '../../../dev/testing/testSessions';
import { enterText, pressButton } from '../../../dev/testing/userActions';

async function expectServerMember({ session }, fields) {
  await waitFor(async () => expect(await fetchRecords(session, 'members')).toMatchObject([fields]));
}

test('a new name shows in Profile and reaches the server', async () => {
  const app = await renderApp({ path: '/profile' });

  await pressButton(/^Name/);
  await enterText('Your name', 'Ana Ruiz Gil');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /Ana Ruiz Gil/ })).toBeOnTheScreen();
  await expectServerMember(app, { name: 'Ana Ruiz Gil' });
});

test('an ended session asks to sign in with the changed email', async () => {
  const app = await renderApp({ path: '/profile' });
  const email = `new.${app.session.login.email}`;
  await pressButton(/^Email/);
  await enterText('New email', email);
  await enterText('Current password', app.session.login.password);
  await pressButton('Save');
  await screen.findByText(`You now sign in with ${email}`);

  await requestAs({ token: await app.services.tokenStorage.getToken() }, 'POST', '/auth/signout');
  await app.sync();

  await screen.findByText(/Your session ended/);
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(email);
});

test('a password change needs the current password', async () => {
  const app = await renderApp({ path: '/profile/password' });
  await enterText('Current password', 'wrong password');
  await enterText('New password', 'a new long password');
  await pressButton('Save');
  await screen.findByText('This is not your current password.');

  await enterText('Current password', app.session.login.password);
  await pressButton('Save');

  await screen.findByText('Password changed');
  const login = { ...app.session.login, password: 'a new long password' };
  expect(await requestAs(null, 'POST', '/auth/signin', login)).toHaveProperty('token');
});

test('a language chosen offline applies at once and reaches the server later', async () => {
  const app = await renderApp({ path: '/profile', isOnline: false });

  await pressButton(/^Language/);
  await pressButton('Español');
  await screen.findByText('Preferencias');
  await app.setOnline(true);

  await expectServerMember(app, { locale: 'es', timeZone: 'Europe/Madrid' });
});

test("the time zone of the member's other phone is not overwritten by a sync", async () => {
  const app = await renderApp({ path: '/profile' });
  await expectServerMember(app, { timeZone: 'Europe/Madrid' });

  await requestAs(app.session, 'PATCH', '/account', { timeZone: 'America/Lima' });
  await app.sync();
  await app.sync();

  await expectServerMember(app, { timeZone: 'America/Lima' });
});

test('the chosen theme survives a restart', async () => {
  const app = await renderApp({ path: '/profile' });

  await pressButton(/^Theme/);
  await pressButton('Dark');
  await waitFor(() => expect(app.runtime.preferences.getState().theme).toBe('dark'));
  await app.restart({ path: '/profile' });

  expect(await screen.findByText('Dark')).toBeOnTheScreen();
});

test('the daily email switch reaches the server', async () => {
  const app = await renderApp({ path: '/profile' });

  fireEvent(await screen.findByLabelText('Daily email'), 'valueChange', true);

  await expectServerMember(app, { notifyByEmail: true });
});

test('a server without mail offers no daily email', async () => {
  await renderApp({ path: '/profile', fetch: fetchWithoutMail });

  expect(await screen.findByText(/this server can’t send email/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Daily email')).toBeNull();
});

test('signing out asks about unsent changes, and then erases them', async () => {
  const app = await renderApp({ path: '/profile', isOnline: false });
  await act(() => app.runtime.mutations.createRecord('clients', { name: 'Lumen SA' }));

  await pressButton('Sign out');
  await screen.findByText('1 change has not been sent to your team. It will be lost.');
  await pressButton('Discard and sign out');

  await screen.findByRole('button', { name: 'Create team' });
  await waitFor(() => expect(String(app.services.storage.getEntries())).not.toContain('Lumen'));
});

test('acceptance check 12: the owner deletes the account by typing the team name', async () => {
  const app = await renderApp({ path: '/profile' });

  await pressButton('Delete account');
  await enterText('Team name', 'Estudio Norte');
  await pressButton('Delete everything');
  await screen.findByText(/This account was deleted/);
  fireEvent.press(screen.getByRole('link', { name: /Sign in/ }));
  await screen.findByText('Welcome back.');
  await enterText('Email', app.session.login.email);
  await enterText('Password', app.session.login.password);
  await pressButton('Sign in');

  expect(await screen.findByText('The email or the password is wrong.')).toBeOnTheScreen();
});

test('a member who deletes the account leaves the team in place', async () => {
  const owner = await signUpOwner();
  await renderApp({ path: '/profile', session: await signUpMember(owner) });

  await pressButton('Delete account');
  await pressButton('Delete my account');
  await pressButton('Delete');

  await screen.findByText(/This account was deleted/);
  expect(await fetchRecords(owner, 'members')).toMatchObject([{ role: 'owner' }]);
});
