export const WAV_HEADER_BYTE_COUNT = 44;
const BYTES_PER_SAMPLE = 2;
const FORMAT_CHUNK_BYTE_COUNT = 16;
const PCM_FORMAT_CODE = 1;
const CHANNEL_COUNT = 1;

/** Wraps mono `samples` in a WAV file. They are copied in platform byte order, which is little-endian on phones. */
export function encodeWav(samples: Int16Array, sampleRateHz: number): Uint8Array {
  const bytes = new Uint8Array(WAV_HEADER_BYTE_COUNT + samples.byteLength);
  const header = new DataView(bytes.buffer);
  const writeAscii = (offset: number, text: string) => bytes.set(new TextEncoder().encode(text), offset);
  writeAscii(0, 'RIFF');
  header.setUint32(4, bytes.length - 8, true);
  writeAscii(8, 'WAVEfmt ');
  header.setUint32(16, FORMAT_CHUNK_BYTE_COUNT, true);
  header.setUint16(20, PCM_FORMAT_CODE, true);
  header.setUint16(22, CHANNEL_COUNT, true);
  header.setUint32(24, sampleRateHz, true);
  header.setUint32(28, sampleRateHz * BYTES_PER_SAMPLE, true);
  header.setUint16(32, BYTES_PER_SAMPLE, true);
  header.setUint16(34, 8 * BYTES_PER_SAMPLE, true);
  writeAscii(36, 'data');
  header.setUint32(40, samples.byteLength, true);
  new Int16Array(bytes.buffer, WAV_HEADER_BYTE_COUNT).set(samples);
  return bytes;
}
