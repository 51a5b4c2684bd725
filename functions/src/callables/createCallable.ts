import {
  type FunctionsErrorCode,
  HttpsError,
  onCall,
} from 'firebase-functions/https';
import {
  type CallableName,
  type CallableRequest,
  callables,
} from '../../../domain/callables';
import { Refusal, type RefusalCode } from '../../../domain/refusals';
import type { Caller, ServerContext } from '../context';
import { authorizeCaller } from './authorize';
import { handlers } from './handlers';

const MAX_REPORTED_PROBLEMS = 5;

// Selects the HTTP status only; clients read the refusal from `details`.
const ERROR_CODES: Partial<Record<RefusalCode, FunctionsErrorCode>> = {
  invalidRequest: 'invalid-argument',
  sessionEnded: 'unauthenticated',
  forbidden: 'permission-denied',
  notFound: 'not-found',
};

function toHttpsError({ code, message }: Refusal): HttpsError {
  const errorCode = ERROR_CODES[code] ?? 'failed-precondition';
  return new HttpsError(errorCode, message, { code, message });
}

function containsLoneSurrogate(value: unknown): boolean {
  if (typeof value === 'object' && value !== null) {
    return Object.values(value).some(containsLoneSurrogate);
  }
  // With the `u` flag, a valid pair is one code point and does not match.
  return typeof value === 'string' && /\p{Surrogate}/u.test(value);
}

function parseRequest<Name extends CallableName>(
  name: Name,
  data: unknown,
): CallableRequest<Name> {
  const result = callables[name].request.safeParse(data);
  if (!result.success) {
    const problems = result.error.issues
      .slice(0, MAX_REPORTED_PROBLEMS)
      .map(issue => `${issue.path.join('.') || 'request'}: ${issue.message}`);
    throw new Refusal('invalidRequest', problems.join('; '));
  }
  // Firestore fails on such text with an error that its SDK retries for minutes.
  if (containsLoneSurrogate(result.data)) {
    throw new Refusal(
      'invalidRequest',
      'Some of the text has an incomplete character. Retype it and try again.',
    );
  }
  return result.data as CallableRequest<Name>;
}

/** Wraps the handler of `name` with its caller, request and result checks. */
export function createCallable<Name extends CallableName>(
  context: ServerContext,
  name: Name,
) {
  return onCall(async ({ auth, data }) => {
    try {
      const caller = await authorizeCaller(
        context,
        callables[name].caller,
        auth?.token,
      );
      const request = parseRequest(name, data);
      const result = await handlers[name](
        context,
        request,
        caller as Caller<Name>,
      );
      // Parsing also removes the server-only fields of stored records.
      return callables[name].result.parse(result);
    } catch (error) {
      throw error instanceof Refusal ? toHttpsError(error) : error;
    }
  });
}
