import { createStore } from 'zustand/vanilla';

const RATES = [1, 1.5, 2];
const NO_CLIP = { id: null, status: 'idle', positionSec: 0, durationSec: 0 };

/**
 * Plays one clip at a time, on the app's only native player. `store` holds the `rate`, and the
 * clip's `id`, `positionSec`, `durationSec` and `status`: 'idle', 'loading', 'playing', 'paused' or
 * 'failed'.
 */
export function createPlayback({ openPlayer, getSource }) {
  const store = createStore(() => ({ ...NO_CLIP, rate: RATES[0] }));
  let clip = null;

  function stop() {
    clip?.player?.release();
    clip = null;
    store.setState(NO_CLIP);
  }

  function fail() {
    const { id } = store.getState();
    stop();
    store.setState({ id, status: 'failed' });
  }

  async function applyPendingSeek(target) {
    const { pendingSeekSec, player } = target;
    if (pendingSeekSec === null || !player || !target.isLoaded || target.isSeeking) return;
    target.isSeeking = true;
    // The seek fails only if the player has failed or was released, which is handled there.
    await player.seekTo(pendingSeekSec).catch(() => {});
    target.isSeeking = false;
    if (target.pendingSeekSec === pendingSeekSec) target.pendingSeekSec = null;
    else if (clip === target) await applyPendingSeek(target);
  }

  function getStatus({ isPlaying, isLoaded, isBuffering }) {
    if (isPlaying) return 'playing';
    const { status } = store.getState();
    if (status === 'paused') return status;
    // A call or unplugged headphones pause the player without the user.
    return status === 'playing' && isLoaded && !isBuffering ? 'paused' : 'loading';
  }

  function handleStatus(target, playerStatus) {
    if (clip !== target) return;
    if (playerStatus.hasFailed) return fail();
    if (playerStatus.hasFinished) return stop();
    target.isLoaded = playerStatus.isLoaded;
    store.setState({
      status: getStatus(playerStatus),
      durationSec: playerStatus.durationSec,
      positionSec: target.pendingSeekSec ?? playerStatus.positionSec,
    });
    applyPendingSeek(target);
  }

  function selectClip(id) {
    if (clip && store.getState().id === id) return;
    stop();
    clip = { player: null, isOpening: false, isLoaded: false, pendingSeekSec: null };
    store.setState({ id, status: 'paused' });
  }

  async function openClip(target, id) {
    target.isOpening = true;
    const player = await openPlayer(getSource(id), (status) => handleStatus(target, status));
    if (clip === target) target.player = player;
    else player.release();
  }

  async function play(id) {
    selectClip(id);
    const target = clip;
    store.setState({ status: 'loading' });
    try {
      if (!target.isOpening) await openClip(target, id);
      if (clip !== target || !target.player || store.getState().status === 'paused') return;
      target.player.setRate(store.getState().rate);
      target.player.play();
    } catch {
      if (clip === target) fail();
    }
  }

  function pause() {
    if (!clip) return;
    store.setState({ status: 'paused' });
    clip.player?.pause();
  }

  /** Selects the clip if another was playing. A position before it has loaded is kept for then. */
  function seekTo(id, positionSec) {
    selectClip(id);
    clip.pendingSeekSec = positionSec;
    store.setState({ positionSec });
    applyPendingSeek(clip);
  }

  function cycleRate() {
    const { rate, status } = store.getState();
    const nextRate = RATES[(RATES.indexOf(rate) + 1) % RATES.length];
    store.setState({ rate: nextRate });
    if (status === 'playing') clip.player.setRate(nextRate);
  }

  return { store, play, pause, seekTo, cycleRate, stop };
}
