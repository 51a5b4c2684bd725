import { Buffer } from 'buffer';

export function encodeBase64(bytes: Uint8Array): string {
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength).toString(
    'base64',
  );
}

export function toJpegDataUri(base64: string): string {
  return `data:image/jpeg;base64,${base64}`;
}

export function decodeBase64(base64: string): Uint8Array {
  return Buffer.from(base64, 'base64');
}
