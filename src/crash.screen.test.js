import { screen } from '@testing-library/react-native';

import { renderApp } from '../dev/testing/renderApp';
import { pressButton } from '../dev/testing/userActions';

jest.mock('./features/home/HomeScreen', () => ({
  HomeScreen() {
    throw new Error('HomeScreen failed to render');
  },
}));

// React logs the error that it hands to the boundary.
beforeAll(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

test('reports an error that a screen throws', async () => {
  const app = await renderApp();

  await screen.findByText('Something went wrong');

  expect(app.takeCrashReports()).toMatchObject([{ message: 'HomeScreen failed to render' }]);
});

test('the error screen restarts the app', async () => {
  const app = await renderApp();

  await pressButton('Restart');

  expect(app.services.restartApp).toHaveBeenCalledTimes(1);
  app.takeCrashReports();
});
