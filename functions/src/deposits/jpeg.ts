const START_OF_IMAGE = Buffer.from([0xff, 0xd8]);
const END_OF_IMAGE = Buffer.from([0xff, 0xd9]);
const MARKER_PREFIX = 0xff;
const START_OF_SCAN = 0xda;
/** Baseline, extended and progressive frames, which every viewer decodes. */
const START_OF_FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
const MARKER_BYTES = 2;
/** A frame's marker, length, precision, height and width. */
const FRAME_HEADER_BYTES = 9;

function hasFrameSize(segment: Buffer): boolean {
  const height = segment.readUInt16BE(5);
  const width = segment.readUInt16BE(7);
  return height > 0 && width > 0;
}

/** Checks for a frame, scan data and an end marker, without decoding pixels. */
export function isPlausibleJpeg(bytes: Buffer): boolean {
  if (!bytes.subarray(0, MARKER_BYTES).equals(START_OF_IMAGE)) {
    return false;
  }
  let hasFrame = false;
  let remaining = bytes.subarray(MARKER_BYTES);
  while (
    remaining.length >= FRAME_HEADER_BYTES &&
    remaining.readUInt8(0) === MARKER_PREFIX
  ) {
    const marker = remaining.readUInt8(1);
    if (START_OF_FRAME_MARKERS.includes(marker)) {
      hasFrame = hasFrameSize(remaining);
    }
    remaining = remaining.subarray(MARKER_BYTES + remaining.readUInt16BE(2));
    if (marker === START_OF_SCAN) {
      return hasFrame && remaining.lastIndexOf(END_OF_IMAGE) > 0;
    }
  }
  return false;
}
