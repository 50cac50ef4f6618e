import { fireEvent, screen } from '@testing-library/react-native';

import { buildClient } from '../../../dev/testing/buildRecords';
import { buildTestLogin } from '../../../dev/testing/createTestPhone';
import { renderApp } from '../../../dev/testing/renderApp';
import {
  fetchRecords,
  getInviteCode,
  requestAs,
  signUpOwner,
} from '../../../dev/testing/testSessions';

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function enterLogin({ email, password }) {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
}

function submitNewTeam(login) {
  fireEvent.changeText(screen.getByLabelText('Team name'), 'Estudio Norte');
  fireEvent.changeText(screen.getByLabelText('Your name'), 'Ana Ruiz');
  enterLogin(login);
  pressButton('Create team');
}

function submitInviteCode(inviteCode) {
  pressButton('Join with a code');
  fireEvent.changeText(screen.getByLabelText('Invite code'), inviteCode);
  fireEvent.changeText(screen.getByLabelText('Your name'), 'Luis Vega');
  enterLogin(buildTestLogin());
  pressButton('Join team');
}

function submitSignIn(login) {
  enterLogin(login);
  pressButton('Sign in');
}

function findHomeTab() {
  return screen.findByRole('tab', { name: 'Home', selected: true });
}

describe('sign-up', () => {
  test('creates a team and opens Home', async () => {
    const login = buildTestLogin();
    await renderApp({ isSignedIn: false });

    submitNewTeam(login);

    expect(await findHomeTab()).toBeOnTheScreen();
    expect(await requestAs(null, 'POST', '/auth/signin', login)).toMatchObject({
      team: { name: 'Estudio Norte' },
      member: { name: 'Ana Ruiz', role: 'owner' },
    });
  });

  test('shows an error for an email that has an account', async () => {
    const { login } = await signUpOwner();
    await renderApp({ isSignedIn: false });

    submitNewTeam(login);

    expect(await screen.findByText(/This email already has an account/)).toBeOnTheScreen();
  });

  test('joins a team with its invite code', async () => {
    const owner = await signUpOwner();
    await renderApp({ isSignedIn: false });

    submitInviteCode(await getInviteCode(owner));

    expect(await findHomeTab()).toBeOnTheScreen();
    expect(await fetchRecords(owner, 'members')).toContainEqual(
      expect.objectContaining({ name: 'Luis Vega', role: 'member' }),
    );
  });

  test('shows an error for an unknown invite code', async () => {
    await renderApp({ isSignedIn: false });

    submitInviteCode('AAAAAAAA');

    expect(await screen.findByText(/No team has this code/)).toBeOnTheScreen();
  });
});

describe('sign-in', () => {
  test('shows an error for a wrong password and keeps the email', async () => {
    const { login } = await signUpOwner();
    await renderApp({ isSignedIn: false, path: '/sign-in' });

    submitSignIn({ ...login, password: 'wrong password' });

    expect(await screen.findByText('The email or the password is wrong.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(login.email);
  });

  test('succeeds on Retry after the server was unreachable', async () => {
    const { login } = await signUpOwner();
    const app = await renderApp({ isSignedIn: false, isOnline: false, path: '/sign-in' });
    submitSignIn(login);
    await screen.findByText(/Can’t reach the server/);

    await app.setOnline(true);
    pressButton('Retry');

    expect(await findHomeTab()).toBeOnTheScreen();
  });
});

describe('a stored session', () => {
  test('opens the app offline with the cached records', async () => {
    const app = await renderApp({ records: { clients: [buildClient({ name: 'Lumen SA' })] } });

    await app.restart({ isOnline: false });
    fireEvent.press(screen.getByRole('tab', { name: 'Clients' }));

    expect(await screen.findByText('Lumen SA')).toBeOnTheScreen();
    expect(screen.getByText('Offline. You can keep working.')).toBeOnTheScreen();
  });

  test('asks to sign in again once the server has ended it', async () => {
    const app = await renderApp();
    const token = await app.services.tokenStorage.getToken();

    await requestAs({ token }, 'POST', '/auth/signout');
    await app.sync();

    expect(await screen.findByText(/Your session ended/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(app.session.login.email);
  });
});
