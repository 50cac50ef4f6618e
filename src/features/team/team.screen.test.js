import { screen, waitFor } from '@testing-library/react-native';

import { buildTestLogin } from '../../../dev/testing/createTestPhone';
import { renderApp } from '../../../dev/testing/renderApp';
import { fetchMails, fetchWithoutMail } from '../../../dev/testing/testMail';
import {
  fetchRecords,
  getInviteCode,
  requestAs,
  signUpMember,
  signUpOwner,
} from '../../../dev/testing/testSessions';
import { enterText, pressButton } from '../../../dev/testing/userActions';

async function findCurrentCode({ session }) {
  const code = await getInviteCode(session);
  return screen.findByText(`${code.slice(0, 4)} ${code.slice(4)}`);
}

test('the owner shares a link with the code, warned that members see the finances', async () => {
  const app = await renderApp({ path: '/profile' });

  await pressButton(/^Team settings/);
  await pressButton('Share invite');

  expect(screen.getByText(/all of the team’s data, finances included/)).toBeOnTheScreen();
  expect(app.services.shareText).toHaveBeenCalledWith(
    expect.stringContaining(`${process.env.TEST_API_URL}/join/${app.session.team.inviteCode}`),
  );
});

test('the code and the members show offline after a restart', async () => {
  const app = await renderApp({ withTeammate: true });
  await waitFor(() => expect(app.runtime.team.store.getState().inviteCode).not.toBeNull());

  await app.restart({ path: '/team', isOnline: false });

  expect(await findCurrentCode(app)).toBeOnTheScreen();
  expect(screen.getByText('Luis Vega')).toBeOnTheScreen();
});

test('replacing the code shows the new one', async () => {
  const app = await renderApp({ path: '/team' });

  await pressButton('Replace the code');
  await pressButton('Replace code');
  await screen.findByText('The new code is ready');

  expect(await findCurrentCode(app)).toBeOnTheScreen();
});

test("a code that is replaced on the owner's other phone arrives with the next sync", async () => {
  const app = await renderApp({ path: '/team' });
  await findCurrentCode(app);

  await requestAs(app.session, 'POST', '/team/invite-code');
  await app.sync();

  expect(await findCurrentCode(app)).toBeOnTheScreen();
});

test('the owner renames the team', async () => {
  await renderApp({ path: '/team' });

  await pressButton(/^Team name/);
  await enterText('Team name', 'Estudio Sur');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /Estudio Sur/ })).toBeOnTheScreen();
});

test('removing a member updates the list and the code', async () => {
  const app = await renderApp({ path: '/team', withTeammate: true });

  await pressButton('Manage Luis Vega');
  await pressButton('Remove from team');
  await pressButton('Remove');
  await screen.findByText(/Luis Vega was removed/);

  expect(screen.queryByText('Luis Vega')).toBeNull();
  expect(await findCurrentCode(app)).toBeOnTheScreen();
});

test('transferring the ownership closes Team settings and forgets the code', async () => {
  const app = await renderApp({ path: '/team', withTeammate: true });

  await pressButton('Manage Luis Vega');
  await pressButton('Make owner');
  await pressButton('Transfer ownership');
  await screen.findByText('Luis Vega now owns the team');

  expect(app.getPathname()).toBe('/profile');
  expect(app.runtime.team.store.getState().inviteCode).toBeNull();
});

test('a member is not offered Team settings', async () => {
  await renderApp({ path: '/profile', session: await signUpMember(await signUpOwner()) });

  expect(await screen.findByText('Member · Estudio Norte')).toBeOnTheScreen();
  expect(screen.queryByText('Team settings')).toBeNull();
});

test('a member who follows a link to Team settings is told that they are for the owner', async () => {
  await renderApp({ path: '/team', session: await signUpMember(await signUpOwner()) });

  expect(await screen.findByText('Only for the owner')).toBeOnTheScreen();
});

test.each([
  ['/team', /^Export all data/],
  ['/team/delete', /^Export a copy first/],
])('the export row of %s shares the archive', async (path, name) => {
  const app = await renderApp({ path });

  await pressButton(name);

  await waitFor(() =>
    expect(app.services.sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ mime: 'application/zip' }),
    ),
  );
});

test('an invitation is mailed in the chosen language', async () => {
  const { email } = buildTestLogin();
  await renderApp({ path: '/team/invite' });

  await enterText('Email', email);
  await pressButton('Español');
  await pressButton('Send invitation');

  await waitFor(async () =>
    expect(await fetchMails(email)).toMatchObject([
      { subject: 'Únete a Estudio Norte en Cartera' },
    ]),
  );
});

test('a server without mail does not claim to have sent an invitation', async () => {
  await renderApp({ path: '/team/invite', fetch: fetchWithoutMail });

  await enterText('Email', 'luis@example.com');
  await pressButton('Send invitation');

  expect(await screen.findByText(/^Not sent/)).toBeOnTheScreen();
});

test('a mistyped team name deletes nothing', async () => {
  const app = await renderApp({ path: '/team' });

  await pressButton('Delete team');
  await enterText('Team name', 'Estudio');
  await pressButton('Delete everything');

  expect(await screen.findByText(/This is not the team’s name/)).toBeOnTheScreen();
  expect(await fetchRecords(app.session, 'teams')).toHaveLength(1);
});

test('an invite link opens sign-up with the code filled in', async () => {
  await renderApp({ isSignedIn: false, path: '/invite?code=ABCD2345' });

  expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue('ABCD2345');
});

test('an invite link on a signed-in phone explains itself, and lets the user stay', async () => {
  await renderApp({ path: '/invite?code=ABCD2345' });
  await screen.findByText(/You are signed in to Estudio Norte/);

  await pressButton('Stay in my team');

  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
});

test('an invite link keeps its code through signing out', async () => {
  await renderApp({ path: '/invite?code=ABCD2345' });

  await pressButton('Sign out and join');
  await pressButton('Sign out');

  expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue('ABCD2345');
});
