import { SEMITONES_PER_OCTAVE } from './note';
import type { Voicing } from './voicing';
import { encodeWav } from './wav';

export const SAMPLE_RATE_HZ = 22_050;
const A4_MIDI = 69;
const A4_HZ = 440;

/** Amplitudes of the first harmonics, which add up to 1. The upper ones decay faster, as on an electric piano. */
const HARMONIC_AMPLITUDES = [0.44, 0.26, 0.14, 0.08, 0.05, 0.03];
const FUNDAMENTAL_DECAY_PER_SECOND = 1.3;
const ADDED_DECAY_PER_HARMONIC = 0.9;
const ATTACK_SECONDS = 0.004;
const RELEASE_SECONDS = 0.09;
const STRUM_INTERVAL_SECONDS = 0.028;
/** The sum of all voices stays under the 16-bit limit even if their peaks coincide. */
const PEAK_AMPLITUDE = 32_000;

/** Hermes interprets, so the sample loop only reads a wavetable. Envelope and timbre change once a block. */
const BLOCK_SAMPLE_COUNT = 32;
const WAVETABLE_SIZE = 1024;
const WAVETABLE_INTERVAL_SECONDS = 0.08;
const WAVETABLE_COUNT = 14;

const wavetables: Float32Array[] = [];

/** One cycle of the tone at `seconds` after its onset, without the decay that all harmonics share. */
function getWavetable(seconds: number): Float32Array {
  const tableIndex = Math.min(WAVETABLE_COUNT - 1, Math.floor(seconds / WAVETABLE_INTERVAL_SECONDS));
  return (wavetables[tableIndex] ??= buildWavetable(tableIndex * WAVETABLE_INTERVAL_SECONDS));
}

function buildWavetable(seconds: number): Float32Array {
  const wavetable = new Float32Array(WAVETABLE_SIZE);
  HARMONIC_AMPLITUDES.forEach((initialAmplitude, index) => {
    const amplitude = initialAmplitude * Math.exp(-ADDED_DECAY_PER_HARMONIC * index * seconds);
    const radiansPerEntry = (2 * Math.PI * (index + 1)) / WAVETABLE_SIZE;
    for (let entry = 0; entry < WAVETABLE_SIZE; entry++) {
      wavetable[entry] = (wavetable[entry] ?? 0) + amplitude * Math.sin(entry * radiansPerEntry);
    }
  });
  return wavetable;
}

/** Mixes the note `midi` into `samples`, from the first sample to the last. */
function mixNote(samples: Int16Array, midi: number, amplitude: number): void {
  const frequencyHz = A4_HZ * 2 ** ((midi - A4_MIDI) / SEMITONES_PER_OCTAVE);
  const entriesPerSample = (frequencyHz * WAVETABLE_SIZE) / SAMPLE_RATE_HZ;
  const entryMask = WAVETABLE_SIZE - 1;
  for (let start = 0; start < samples.length; start += BLOCK_SAMPLE_COUNT) {
    const end = Math.min(samples.length, start + BLOCK_SAMPLE_COUNT);
    const seconds = start / SAMPLE_RATE_HZ;
    const remainingSeconds = (samples.length - end) / SAMPLE_RATE_HZ;
    const fade = Math.min(1, seconds / ATTACK_SECONDS, remainingSeconds / RELEASE_SECONDS);
    const gain = amplitude * fade * Math.exp(-FUNDAMENTAL_DECAY_PER_SECOND * seconds);
    const wavetable = getWavetable(seconds);
    for (let index = start; index < end; index++) {
      samples[index] = (samples[index] ?? 0) + gain * (wavetable[(index * entriesPerSample) & entryMask] ?? 0);
    }
  }
}

function renderChord(voicing: Voicing, sampleCount: number): Int16Array {
  const samples = new Int16Array(sampleCount);
  voicing.forEach((midi, voiceIndex) => {
    const onsetIndex = Math.round(voiceIndex * STRUM_INTERVAL_SECONDS * SAMPLE_RATE_HZ);
    mixNote(samples.subarray(onsetIndex), midi, PEAK_AMPLITUDE / voicing.length);
  });
  return samples;
}

/** Returns a WAV file in which each of `voicings` is strummed in turn and lasts `chordDurationMs`. */
export function synthesizeChords(voicings: Voicing[], chordDurationMs: number): Uint8Array {
  const chordSampleCount = Math.round((chordDurationMs / 1000) * SAMPLE_RATE_HZ);
  const samples = new Int16Array(chordSampleCount * voicings.length);
  const renderedChords = new Map<string, Int16Array>();
  voicings.forEach((voicing, index) => {
    const chordSamples = renderedChords.get(voicing.join()) ?? renderChord(voicing, chordSampleCount);
    renderedChords.set(voicing.join(), chordSamples);
    samples.set(chordSamples, index * chordSampleCount);
  });
  return encodeWav(samples, SAMPLE_RATE_HZ);
}
