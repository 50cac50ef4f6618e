import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../dev/testing/renderApp';
import { fetchMails, fetchWithoutMail } from '../../../dev/testing/testMail';
import { signUpOwner } from '../../../dev/testing/testSessions';

async function requestCode(email, options) {
  await renderApp({ isSignedIn: false, path: '/sign-in', ...options });
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.press(screen.getByRole('link', { name: 'Forgot your password?' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Send code' }));
}

async function submitCode(code) {
  fireEvent.changeText(await screen.findByLabelText('Code'), code);
  fireEvent.changeText(screen.getByLabelText('New password'), 'a new long password');
  fireEvent.press(screen.getByRole('button', { name: 'Save and sign in' }));
}

test('the mailed code sets a new password and signs in', async () => {
  const { email } = (await signUpOwner()).login;
  await requestCode(email);

  const code = await waitFor(async () => (await fetchMails(email))[0].text.match(/\d{4} \d{4}/)[0]);
  await submitCode(code);

  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
});

test('a wrong code shows an error', async () => {
  await requestCode((await signUpOwner()).login.email);

  await submitCode('00000000');

  expect(await screen.findByText(/This code is wrong or has expired/)).toBeOnTheScreen();
});

test('a server without mail does not claim to have sent a code', async () => {
  await requestCode('ana@example.com', { fetch: fetchWithoutMail });

  expect(await screen.findByText(/so no code was sent/)).toBeOnTheScreen();
});
