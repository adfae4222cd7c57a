import { SAMPLE_RATE_HZ, synthesizeChords } from './synthesis';
import { WAV_HEADER_BYTE_COUNT } from './wav';

function getSamples(wavBytes) {
  return new Int16Array(wavBytes.buffer, WAV_HEADER_BYTE_COUNT);
}

/** The amplitude of the Fourier component of `samples` at the pitch `midi`. */
function measureAmplitude(samples, midi) {
  const radiansPerSample = (2 * Math.PI * 440 * 2 ** ((midi - 69) / 12)) / SAMPLE_RATE_HZ;
  const correlate = (wave) => samples.reduce((sum, sample, index) => sum + sample * wave(index * radiansPerSample), 0);
  return Math.hypot(correlate(Math.sin), correlate(Math.cos)) / samples.length;
}

function listAudibleNotes(samples) {
  const octave = Array.from({ length: 12 }, (_, index) => 60 + index);
  return octave.filter((midi) => measureAmplitude(samples, midi) > 300);
}

test('the header describes 16-bit mono PCM of the requested duration', () => {
  const wav = Buffer.from(synthesizeChords([[60], [62]], 500));
  expect({
    tags: [wav.toString('ascii', 0, 4), wav.toString('ascii', 8, 16), wav.toString('ascii', 36, 40)],
    riffByteCount: wav.readUInt32LE(4),
    format: [wav.readUInt16LE(20), wav.readUInt16LE(22), wav.readUInt32LE(24), wav.readUInt16LE(34)],
    dataByteCount: wav.readUInt32LE(40),
  }).toEqual({
    tags: ['RIFF', 'WAVEfmt ', 'data'],
    riffByteCount: wav.length - 8,
    format: [1, 1, SAMPLE_RATE_HZ, 16],
    dataByteCount: 2 * SAMPLE_RATE_HZ,
  });
});

test('each chord sounds its own notes in its own time', () => {
  const voicings = [
    [60, 64, 67],
    [62, 65, 69],
    [60, 64, 67],
  ];
  const samples = getSamples(synthesizeChords(voicings, 1000));
  const audibleNotes = voicings.map((_, index) =>
    listAudibleNotes(samples.subarray(index * SAMPLE_RATE_HZ, (index + 1) * SAMPLE_RATE_HZ)),
  );
  expect(audibleNotes).toEqual(voicings);
});

test('a dense chord has no discontinuity from overflow', () => {
  const samples = getSamples(synthesizeChords([[40, 47, 52, 56, 59, 64, 64]], 1000));
  const largestStep = samples.reduce(
    (largest, sample, index) => Math.max(largest, Math.abs(sample - (samples[index - 1] ?? 0))),
    0,
  );
  expect(largestStep).toBeLessThan(8000);
});

test('a chord starts and ends in silence, so it does not click', () => {
  const samples = getSamples(synthesizeChords([[60, 64, 67]], 1000));
  expect([samples[0], samples.at(-1)]).toEqual([0, 0]);
});
