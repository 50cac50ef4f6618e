import { createStore } from 'zustand/vanilla';

const POLL_INTERVAL_MS = 100;
// The recorder runs on briefly after it is told to stop, and must still end within the limit.
const STOP_MARGIN_SEC = 0.4;
const IDLE_STATE = { status: 'idle', isHeld: false, durationSec: 0, levels: [] };

/**
 * Records one voice note at a time. `store` holds `durationSec`, the loudness `levels` so far,
 * `isHeld` (a finger is on the button), and `status`: 'idle', 'starting', 'recording' or 'stopped'.
 * A note that reaches `maxDurationSec` is 'stopped', and waits for `finish`.
 */
export function createVoiceRecorder({ recorder, maxDurationSec }) {
  const store = createStore(() => IDLE_STATE);
  let session = null;

  function pollRecording() {
    const { durationSec, level } = session.recording.getStatus();
    store.setState((state) => ({
      // An interrupted recorder reports 0.
      durationSec: Math.max(state.durationSec, durationSec),
      levels: [...state.levels, level],
    }));
  }

  /** Stops the microphone, and keeps what it recorded. */
  function stop() {
    if (store.getState().status !== 'recording') return;
    clearInterval(session.intervalId);
    pollRecording();
    session.filePromise = session.recording.stop();
    // `finish` reports the failure.
    session.filePromise.catch(() => {});
    store.setState({ status: 'stopped', isHeld: false });
  }

  function handleInterval() {
    pollRecording();
    if (store.getState().durationSec >= maxDurationSec - STOP_MARGIN_SEC) stop();
  }

  async function startSession(newSession) {
    // On Android even a needless request pauses the activity, which cancels a held touch.
    const isGranted =
      (await recorder.getPermission()) === 'granted' ||
      (await recorder.requestPermission()) === 'granted';
    if (!isGranted) return 'denied';
    if (session !== newSession) return 'cancelled';
    const recording = await recorder.startRecording();
    if (session !== newSession) {
      await recording.stop().catch(() => {});
      return 'cancelled';
    }
    Object.assign(session, {
      recording,
      intervalId: setInterval(handleInterval, POLL_INTERVAL_MS),
    });
    store.setState({ status: 'recording' });
    return 'started';
  }

  function reset() {
    session = null;
    store.setState(IDLE_STATE);
  }

  /** Resolves to 'started', 'denied', 'failed', or 'cancelled' if it ended before it began. */
  async function start({ isHeld }) {
    if (session) return 'cancelled';
    const newSession = {};
    session = newSession;
    store.setState({ status: 'starting', isHeld });
    const outcome = await startSession(newSession).catch(() => 'failed');
    if (outcome !== 'started' && session === newSession) reset();
    return outcome;
  }

  /** Ends the note. Resolves to its file, with `durationSec`, or to null if it never started. */
  async function finish() {
    stop();
    const { durationSec } = store.getState();
    const filePromise = session?.filePromise;
    reset();
    return filePromise ? { ...(await filePromise), durationSec } : null;
  }

  return { store, start, stop, finish, discard: () => finish().catch(() => {}) };
}
