const SAMPLE_RATE = 8000;
const HEADER_BYTE_COUNT = 44;
const TONE_HERTZ = 220;

function getSample(timeSec) {
  const envelope = Math.abs(Math.sin(timeSec * 2.1) * Math.sin(timeSec * 5.3));
  return 12_000 * envelope * Math.sin(2 * Math.PI * TONE_HERTZ * timeSec);
}

/** Returns the bytes of a mono 16-bit WAV file with a pulsing tone, to stand for a voice note. */
export function buildWaveFile(durationSec) {
  const sampleCount = Math.round(durationSec * SAMPLE_RATE);
  const bytes = new Uint8Array(HEADER_BYTE_COUNT + sampleCount * 2);
  const view = new DataView(bytes.buffer);
  const writeText = (offset, text) => bytes.set(new TextEncoder().encode(text), offset);

  writeText(0, 'RIFF');
  view.setUint32(4, bytes.length - 8, true);
  writeText(8, 'WAVEfmt ');
  view.setUint32(16, 16, true);
  view.setUint16(20, 1, true);
  view.setUint16(22, 1, true);
  view.setUint32(24, SAMPLE_RATE, true);
  view.setUint32(28, SAMPLE_RATE * 2, true);
  view.setUint16(32, 2, true);
  view.setUint16(34, 16, true);
  writeText(36, 'data');
  view.setUint32(40, sampleCount * 2, true);
  for (let index = 0; index < sampleCount; index += 1) {
    view.setInt16(HEADER_BYTE_COUNT + index * 2, getSample(index / SAMPLE_RATE), true);
  }
  return bytes;
}
