const SAMPLE_RATE = 8000;

/** Returns the bytes of a mono, 8-bit WAV file that holds a tone of `seconds`. */
function buildToneWav(seconds) {
  const samples = Uint8Array.from(
    { length: seconds * SAMPLE_RATE },
    (_, index) => 128 + 20 * Math.sin(index / 3),
  );
  const encodeNumbers = (...values) => new Uint8Array(new Uint32Array(values).buffer);

  return Buffer.concat([
    Buffer.from('RIFF'),
    encodeNumbers(36 + samples.length),
    Buffer.from('WAVEfmt '),
    // The chunk's size, PCM with 1 channel, two rates, and 8 bits in 1 byte.
    encodeNumbers(16, 0x0001_0001, SAMPLE_RATE, SAMPLE_RATE, 0x0008_0001),
    Buffer.from('data'),
    encodeNumbers(samples.length),
    samples,
  ]);
}

module.exports = { buildToneWav };
