import { createHmac, timingSafeEqual } from 'node:crypto';
import type {
  ProviderEvent,
  WebhookRequest,
} from '../../../functions/src/aggregation/provider';

const SIGNATURE_HEADER = 'x-provider-signature';
const SIGNING_KEY = 'fake-provider-signing-key';

export interface SignedWebhook extends WebhookRequest {
  headers: Record<string, string>;
}

function computeSignature(rawBody: Buffer): string {
  return createHmac('sha256', SIGNING_KEY).update(rawBody).digest('hex');
}

export function signWebhook(events: ProviderEvent[]): SignedWebhook {
  // Indented, so that a body that was parsed and serialized again is refused.
  const rawBody = Buffer.from(JSON.stringify({ events }, null, 2));
  return {
    rawBody,
    headers: {
      'content-type': 'application/json',
      [SIGNATURE_HEADER]: computeSignature(rawBody),
    },
  };
}

export async function verifyWebhook({
  rawBody,
  headers,
}: WebhookRequest): Promise<ProviderEvent[] | null> {
  const actual = Buffer.from(String(headers[SIGNATURE_HEADER]));
  const expected = Buffer.from(computeSignature(rawBody));
  const isAuthentic =
    actual.length === expected.length && timingSafeEqual(actual, expected);
  return isAuthentic ? JSON.parse(rawBody.toString()).events : null;
}

export async function postWebhook(
  url: string,
  { rawBody, headers }: SignedWebhook,
): Promise<void> {
  const response = await fetch(url, {
    method: 'POST',
    headers,
    body: rawBody.toString(),
  });
  if (!response.ok) {
    throw new Error(`The webhook failed with HTTP status ${response.status}`);
  }
}
