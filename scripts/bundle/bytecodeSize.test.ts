import { assertBytecodeSize } from './bytecodeSize';

test('accepts bytecode under 5.5 MB', () => {
  expect(() => assertBytecodeSize('ios', 5_499_999)).not.toThrow();
});

test('rejects bytecode of 5.5 MB and names its platform and size', () => {
  expect(() => assertBytecodeSize('ios', 5_500_000)).toThrow(
    'The ios bytecode is 5500000 bytes',
  );
});
