import type { PhonePlatform } from './phoneBundle';

const BYTECODE_LIMIT_BYTES = 5_500_000;

export function assertBytecodeSize(
  platform: PhonePlatform,
  bytecodeBytes: number,
): void {
  if (bytecodeBytes >= BYTECODE_LIMIT_BYTES) {
    throw new Error(
      `The ${platform} bytecode is ${bytecodeBytes} bytes; it must be under ${BYTECODE_LIMIT_BYTES}`,
    );
  }
}
