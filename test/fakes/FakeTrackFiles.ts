import { CUE_TYPES, type CueType } from '../../src/domain/schedule';
import { getToneSamples, SAMPLE_RATE_HZ } from '../../src/engine/tones';
import { BYTES_PER_SAMPLE, WAV_HEADER_BYTES } from '../../src/engine/wav';
import type { FileChunk, TrackFiles } from '../../src/services/trackFiles';

export interface DecodedTrack {
  durationMs: number;
  tones: { type: CueType; positionMs: number }[];
}

function getPositionMs(byteOffset: number): number {
  return ((byteOffset - WAV_HEADER_BYTES) / BYTES_PER_SAMPLE / SAMPLE_RATE_HZ) * 1000;
}

/** Identifies each tone by its byte length, which differs between tones. */
function decodeTones(chunks: readonly FileChunk[]): DecodedTrack['tones'] {
  return chunks.flatMap(({ byteOffset, bytes }) => {
    const dataOffset = Math.max(byteOffset, WAV_HEADER_BYTES);
    const dataBytes = byteOffset + bytes.length - dataOffset;
    const type = CUE_TYPES.find((cueType) => getToneSamples(cueType).byteLength === dataBytes);
    return type ? [{ type, positionMs: getPositionMs(dataOffset) }] : [];
  });
}

export class FakeTrackFiles implements TrackFiles {
  readonly tracksByUri = new Map<string, DecodedTrack>();
  writeCount = 0;
  maxFileBytes = 0;
  maxFileCount = 0;
  isDiskFull = false;

  writeFile(chunks: readonly FileChunk[]): string {
    if (this.isDiskFull) throw new Error('No space left on device');
    const fileBytes = Math.max(...chunks.map(({ byteOffset, bytes }) => byteOffset + bytes.length));
    this.writeCount += 1;
    const uri = `fake://track-${this.writeCount}.wav`;
    this.tracksByUri.set(uri, { durationMs: getPositionMs(fileBytes), tones: decodeTones(chunks) });
    this.maxFileBytes = Math.max(this.maxFileBytes, fileBytes);
    this.maxFileCount = Math.max(this.maxFileCount, this.tracksByUri.size);
    return uri;
  }

  removeFile(uri: string): void {
    if (!this.tracksByUri.delete(uri)) throw new Error(`No file at uri ${uri}`);
  }

  readTrack(uri: string): DecodedTrack {
    const track = this.tracksByUri.get(uri);
    if (!track) throw new Error(`No file at uri ${uri}`);
    return track;
  }
}
