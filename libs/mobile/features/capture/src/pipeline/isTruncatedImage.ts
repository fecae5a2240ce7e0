import type { FileStore } from '@snipstow/core';

const JPEG_SIGNATURE = [0xff, 0xd8];
const JPEG_MARKER_PREFIX = 0xff;
const JPEG_START_OF_SCAN = 0xda;
const JPEG_END_MARKER = [0xff, 0xd9];

const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47];
const PNG_END_MARKER = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];

const CHUNK_BYTE_COUNT = 64 * 1024;

function hasSequenceAt(bytes: Uint8Array, offset: number, sequence: number[]): boolean {
  return sequence.every((byte, index) => bytes[offset + index] === byte);
}

/** Skips the metadata segments, whose embedded thumbnail has an end marker of its own. */
async function findJpegScanOffset(fileStore: FileStore, path: string): Promise<number> {
  let offset = JPEG_SIGNATURE.length;
  for (;;) {
    const header = await fileStore.readBytes(path, offset, 4);
    const [prefix, marker, lengthHighByte = 0, lengthLowByte = 0] = header;
    if (prefix !== JPEG_MARKER_PREFIX || marker === JPEG_START_OF_SCAN) return offset;
    const isFillByte = marker === JPEG_MARKER_PREFIX;
    offset += isFillByte ? 1 : 2 + lengthHighByte * 256 + lengthLowByte;
  }
}

/** Searches backward, because a motion photo has a video after its end marker. */
async function hasMarkerAfter(
  fileStore: FileStore,
  path: string,
  minOffset: number,
  marker: number[],
): Promise<boolean> {
  for (let end = await fileStore.getByteCount(path); end > minOffset; end -= CHUNK_BYTE_COUNT) {
    const start = Math.max(minOffset, end - CHUNK_BYTE_COUNT - marker.length);
    const chunk = await fileStore.readBytes(path, start, end - start);
    for (let offset = chunk.length - marker.length; offset >= 0; offset -= 1) {
      if (chunk[offset] === marker[0] && hasSequenceAt(chunk, offset, marker)) return true;
    }
  }
  return false;
}

/** Detects an incomplete JPEG or PNG, which a decoder may accept and fill with gray. */
export async function isTruncatedImage(fileStore: FileStore, path: string): Promise<boolean> {
  const header = await fileStore.readBytes(path, 0, PNG_SIGNATURE.length);
  if (hasSequenceAt(header, 0, JPEG_SIGNATURE)) {
    const scanOffset = await findJpegScanOffset(fileStore, path);
    return !(await hasMarkerAfter(fileStore, path, scanOffset, JPEG_END_MARKER));
  }
  if (hasSequenceAt(header, 0, PNG_SIGNATURE)) {
    return !(await hasMarkerAfter(fileStore, path, 0, PNG_END_MARKER));
  }
  return false;
}
