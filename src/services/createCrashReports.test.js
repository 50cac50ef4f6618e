import * as Sentry from '@sentry/react-native';

import { createCrashReports } from './createCrashReports';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const DSN = 'https://key@sentry.example.com/1';
const FRAME = { function: 'saveClient', filename: 'app:///main.jsbundle', lineno: 1, colno: 42 };

function getSentryOptions() {
  createCrashReports(DSN);
  return Sentry.init.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

test('does not use Sentry without a DSN', () => {
  createCrashReports(undefined).captureError(new Error('failure'));

  expect(Sentry.init).not.toHaveBeenCalled();
  expect(Sentry.captureException).not.toHaveBeenCalled();
});

test('reports an error from the error boundary', () => {
  const error = new Error('failure');

  createCrashReports(DSN).captureError(error);

  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});

test('collects no breadcrumbs, sessions, screenshots or view hierarchy', () => {
  expect(getSentryOptions()).toMatchObject({
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
  });
});

test('removes user text from every part of an event', () => {
  const frames = [{ function: 'Lumen SA', filename: 'Lumen SA' }];

  const event = getSentryOptions().beforeSend({
    message: 'Lumen SA',
    transaction: '/search?query=Lumen SA',
    user: { email: 'Lumen SA' },
    tags: { client: 'Lumen SA' },
    extra: { __serialized__: { name: 'Lumen SA' } },
    contexts: { response: { body: 'Lumen SA' } },
    breadcrumbs: [{ message: 'Lumen SA' }],
    exception: { values: [{ type: 'Error', value: 'Lumen SA', stacktrace: { frames } }] },
  });

  expect(JSON.stringify(event)).not.toContain('Lumen');
});

test('keeps the error type, the stack, the release and the system version', () => {
  const reportedFields = {
    release: 'app.cartera@1.0.0+1',
    contexts: { os: { name: 'iOS', version: '26.1' } },
    exception: { values: [{ type: 'TypeError', stacktrace: { frames: [FRAME] } }] },
  };

  expect(getSentryOptions().beforeSend(reportedFields)).toMatchObject(reportedFields);
});

test('drops an event that is not an error', () => {
  expect(getSentryOptions().beforeSend({ message: 'Opened a client' })).toBeNull();
});
