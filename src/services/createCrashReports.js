import * as Sentry from '@sentry/react-native';

const REPORTED_EVENT_FIELDS = [
  'event_id',
  'timestamp',
  'level',
  'platform',
  'release',
  'dist',
  'environment',
  'sdk',
  'debug_meta',
];
const REPORTED_CONTEXTS = ['app', 'device', 'os', 'react_native_context'];

function pickFields(source, names) {
  return Object.fromEntries(Object.entries(source ?? {}).filter(([name]) => names.includes(name)));
}

function sanitizeException({ type, mechanism, stacktrace }) {
  // The stack parser also reads the lines of a multi-line message, and can take one for a frame.
  const frames = (stacktrace?.frames ?? []).filter((frame) => frame.colno !== undefined);
  return { type, value: '[redacted]', mechanism, stacktrace: { frames } };
}

/** Keeps an allowlist of fields, since an error's message and extra data can quote user text. */
function sanitizeEvent(event) {
  if (!event.exception?.values) return null;
  return {
    ...pickFields(event, REPORTED_EVENT_FIELDS),
    contexts: pickFields(event.contexts, REPORTED_CONTEXTS),
    exception: { values: event.exception.values.map(sanitizeException) },
  };
}

/**
 * Reports unhandled errors to Sentry when `dsn` is set. `captureError` is for the error
 * boundary, which catches render errors before Sentry's global handler sees them.
 */
export function createCrashReports(dsn) {
  if (!dsn) return { captureError() {} };

  Sentry.init({
    dsn,
    beforeSend: sanitizeEvent,
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
    sendClientReports: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    enableAppHangTracking: false,
    enableCaptureFailedRequests: false,
  });

  return {
    captureError(error) {
      Sentry.captureException(error);
    },
  };
}
