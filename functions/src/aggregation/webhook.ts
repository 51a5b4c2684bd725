import { onRequest } from 'firebase-functions/https';
import { getCollections } from '../collections';
import type { ServerContext } from '../context';
import { processDocuments } from '../processDocuments';
import type { WebhookRequest } from './provider';
import { callProvider } from './providerClient';
import { syncInstitution } from './sync';
import { scheduleImmediateSync } from './syncSchedule';

const HTTP_STATUS = { noContent: 204, unauthorized: 401, notFound: 404 };

async function syncConnection(
  context: ServerContext,
  connectionId: string,
): Promise<void> {
  const { docs } = await getCollections(context.firestore)
    .providerLinks.where('connectionId', '==', connectionId)
    .get();
  // Saved first, so that the job runs the sync if this invocation cannot.
  const schedule = scheduleImmediateSync(await context.clock.getEpochMs());
  await Promise.all(docs.map(({ ref }) => ref.update(schedule)));
  await processDocuments(docs, ({ id }) =>
    syncInstitution(context, id, 'schedule'),
  );
}

/**
 * Returns the HTTP status. An event only starts a sync, so one that is repeated
 * or out of order is harmless.
 */
export async function handleWebhook(
  context: ServerContext,
  request: WebhookRequest,
): Promise<number> {
  const provider = context.aggregationProvider;
  if (!provider) {
    return HTTP_STATUS.notFound;
  }
  const events = await callProvider(() => provider.verifyWebhook(request));
  if (events === null) {
    return HTTP_STATUS.unauthorized;
  }
  for (const connectionId of new Set(events.map(event => event.connectionId))) {
    await syncConnection(context, connectionId);
  }
  return HTTP_STATUS.noContent;
}

export function createWebhookFunction(context: ServerContext) {
  // A request without a body has no `rawBody`.
  return onRequest(async ({ rawBody = Buffer.alloc(0), headers }, response) => {
    response.sendStatus(await handleWebhook(context, { rawBody, headers }));
  });
}
