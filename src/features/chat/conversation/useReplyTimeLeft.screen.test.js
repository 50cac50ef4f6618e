import { act, renderHook } from '@testing-library/react-native';

import { createClock } from '../../../settings/createClock';
import { RuntimeProvider } from '../../../sync/RuntimeContext';
import { useReplyTimeLeft } from './useReplyTimeLeft';

function renderTimeLeft(lastIncomingAt) {
  const runtime = { clock: createClock({ getTimeZone: () => 'UTC' }) };
  return renderHook(useReplyTimeLeft, {
    initialProps: { lastIncomingAt },
    wrapper: ({ children }) => <RuntimeProvider runtime={runtime}>{children}</RuntimeProvider>,
  });
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-03-10T12:00:00Z') }));
afterEach(() => jest.useRealTimers());

test('reaches 0 at the instant the window closes, between two minutes', () => {
  const { result } = renderTimeLeft('2027-03-09T12:00:20Z');
  expect(result.current).toBe(20_000);

  act(() => jest.advanceTimersByTime(20_000));

  expect(result.current).toBe(0);
});

test('opens again with a new incoming message', () => {
  const { result, rerender } = renderTimeLeft('2027-03-01T12:00:00Z');
  act(() => jest.advanceTimersByTime(1));

  rerender({ lastIncomingAt: '2027-03-10T12:00:00Z' });

  expect(result.current).toBe(86_400_000);
});
