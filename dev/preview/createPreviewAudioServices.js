import { buildWaveFile } from '../chat/buildWaveFile';

const STATUS_EVENTS = ['loadedmetadata', 'play', 'pause', 'timeupdate', 'ended', 'error'];

// An audio element cannot send the bearer header, so the file is fetched first.
async function openPlayer({ uri, headers }, onStatus) {
  const blob = await (await fetch(uri, { headers })).blob();
  const element = new Audio(URL.createObjectURL(blob));
  const controller = new AbortController();

  const reportStatus = () =>
    onStatus({
      isLoaded: element.readyState >= HTMLMediaElement.HAVE_METADATA,
      isPlaying: !element.paused,
      isBuffering: false,
      positionSec: element.currentTime,
      durationSec: element.duration || 0,
      hasFinished: element.ended,
      hasFailed: Boolean(element.error),
    });
  STATUS_EVENTS.forEach((name) =>
    element.addEventListener(name, reportStatus, { signal: controller.signal }),
  );

  return {
    // A failure also arrives as an `error` event.
    play: () => element.play().catch(() => {}),
    pause: () => element.pause(),
    seekTo: async (positionSec) => (element.currentTime = positionSec),
    setRate: (rate) => (element.playbackRate = rate),
    release() {
      controller.abort();
      element.pause();
      URL.revokeObjectURL(element.src);
    },
  };
}

/** Records a tone in place of the microphone. */
async function startRecording() {
  const startTime = performance.now();
  const getDuration = () => (performance.now() - startTime) / 1000;

  return {
    getStatus: () => ({ durationSec: getDuration(), level: Math.abs(Math.sin(getDuration() * 7)) }),
    async stop() {
      const blob = new Blob([buildWaveFile(getDuration())]);
      const uri = URL.createObjectURL(blob);
      return { uri, name: 'voice-note.wav', mime: 'audio/wav', sizeBytes: blob.size };
    },
  };
}

export function createPreviewAudioServices() {
  const getPermission = async () => window.previewPermissions?.microphone ?? 'granted';
  return {
    audio: { openPlayer },
    recorder: { getPermission, requestPermission: getPermission, startRecording },
  };
}
