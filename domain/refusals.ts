import { z } from 'zod';

const refusalCodeSchema = z.enum([
  // Any callable
  'invalidRequest',
  'sessionEnded',
  'forbidden',
  'notFound',
  'conflict',
  'featureUnavailable',
  // Sign-in
  'incorrectCredentials',
  'accountLocked',
  'notEnrolled',
  'codeRequired',
  'incorrectCode',
  'tooManyCodes',
  // Linking
  'linkIncomplete',
  'linkExpired',
  'reconnectRequired',
  'providerUnavailable',
  // Moving money
  'invalidAccount',
  'invalidDate',
  'insufficientFunds',
  'exceedsAmountOwed',
  'limitExceeded',
  'notCancellable',
  'requestKeyVoided',
  'passwordRequired',
  // Deposits
  'invalidImage',
  'duplicateImage',
]);
export type RefusalCode = z.infer<typeof refusalCodeSchema>;

/** The wire form of a refusal: the `details` of a callable's error. */
export const refusalDetailsSchema = z.object({
  code: refusalCodeSchema,
  message: z.string(),
});

/** A definite rejection of a request. `message` is shown to the caller. */
export class Refusal extends Error {
  readonly code: RefusalCode;

  constructor(code: RefusalCode, message: string) {
    super(message);
    this.name = 'Refusal';
    this.code = code;
  }
}

export function isRefusal(error: unknown, code: RefusalCode): boolean {
  return error instanceof Refusal && error.code === code;
}
