import { SAMPLE_RATE_HZ } from './tones';

export const WAV_HEADER_BYTES = 44;
export const BYTES_PER_SAMPLE = 2;

const FORMAT_CHUNK_BYTES = 16;
const PCM_FORMAT_TAG = 1;
const CHANNEL_COUNT = 1;

/** Encodes the RIFF header of a 16-bit mono PCM file. */
export function encodeWavHeader(sampleCount: number): Uint8Array {
  const dataBytes = sampleCount * BYTES_PER_SAMPLE;
  const header = new Uint8Array(WAV_HEADER_BYTES);
  const view = new DataView(header.buffer);
  const encoder = new TextEncoder();

  header.set(encoder.encode('RIFF'), 0);
  view.setUint32(4, WAV_HEADER_BYTES - 8 + dataBytes, true);
  header.set(encoder.encode('WAVEfmt '), 8);
  view.setUint32(16, FORMAT_CHUNK_BYTES, true);
  view.setUint16(20, PCM_FORMAT_TAG, true);
  view.setUint16(22, CHANNEL_COUNT, true);
  view.setUint32(24, SAMPLE_RATE_HZ, true);
  view.setUint32(28, SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  header.set(encoder.encode('data'), 36);
  view.setUint32(40, dataBytes, true);
  return header;
}

/** WAV and every supported processor are little-endian, so this is a view and not a copy. */
export function encodeSamples(samples: Int16Array): Uint8Array {
  return new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength);
}

export function encodeWav(samples: Int16Array): Uint8Array {
  const bytes = new Uint8Array(WAV_HEADER_BYTES + samples.byteLength);
  bytes.set(encodeWavHeader(samples.length));
  bytes.set(encodeSamples(samples), WAV_HEADER_BYTES);
  return bytes;
}
