import { z } from 'zod';
import {
  type CallableName,
  type CallableResult,
  callables,
} from '../../domain/callables';
import { Refusal, refusalDetailsSchema } from '../../domain/refusals';
import { emulatorEnvironment, getFunctionUrl } from './environment';

const tokenResponseSchema = z.object({ idToken: z.string() });
const resultResponseSchema = z.object({ result: z.unknown() });
const refusalResponseSchema = z.object({
  error: z.object({ details: refusalDetailsSchema }),
});

async function postJson(
  url: string,
  body: unknown,
  idToken: string | null,
): Promise<unknown> {
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(idToken && { Authorization: `Bearer ${idToken}` }),
    },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw await readError(response);
  }
  return response.json();
}

async function readError(response: Response): Promise<Error> {
  const text = await response.text();
  if (response.headers.get('Content-Type')?.includes('json')) {
    const refusal = refusalResponseSchema.safeParse(JSON.parse(text));
    if (refusal.success) {
      const { code, message } = refusal.data.error.details;
      return new Refusal(code, message);
    }
  }
  return new Error(`${response.url} returned HTTP ${response.status}: ${text}`);
}

/** Signs in to the Auth emulator and returns the ID token. */
export async function exchangeCustomToken(token: string): Promise<string> {
  const url = `http://${emulatorEnvironment.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=emulator`;
  const body = await postJson(url, { token, returnSecureToken: true }, null);
  return tokenResponseSchema.parse(body).idToken;
}

/** Calls an emulated callable over HTTP. A refusal is thrown as `Refusal`. */
export async function callFunction<Name extends CallableName>(
  name: Name,
  request: unknown,
  idToken: string | null,
): Promise<CallableResult<Name>> {
  const body = await postJson(getFunctionUrl(name), { data: request }, idToken);
  const { result } = resultResponseSchema.parse(body);
  return callables[name].result.parse(result) as CallableResult<Name>;
}
