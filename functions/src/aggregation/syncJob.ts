import { getCollections } from '../collections';
import type { ServerContext } from '../context';
import { processPages } from '../processDocuments';
import { cleanUpSession } from './linkSessions';
import type { ProviderLink } from './records';
import { finishRemoval } from './removeInstitution';
import { syncInstitution } from './sync';

// Sized so that a run ends in time even if every provider request times out.
const MAX_LINK_PAGE_COUNT = 5;
const MAX_SESSION_PAGE_COUNT = 1;

async function processDueLink(
  context: ServerContext,
  link: ProviderLink,
): Promise<void> {
  const { institutions } = getCollections(context.firestore);
  const institution = (await institutions.doc(link.id).get()).data();
  if (!institution || institution.linkStatus === 'removed') {
    await finishRemoval(context, link);
  } else {
    await syncInstitution(context, link.id, 'schedule');
  }
}

/** Syncs due links, finishes deferred removals and deletes old link sessions. */
export async function syncDueInstitutions(
  context: ServerContext,
): Promise<void> {
  if (!context.aggregationProvider) {
    return;
  }
  const now = await context.clock.getEpochMs();
  const dueLinks = getCollections(context.firestore)
    .providerLinks.where('nextSyncAt', '<=', now)
    .orderBy('nextSyncAt');
  await processPages(dueLinks, MAX_LINK_PAGE_COUNT, link =>
    processDueLink(context, link),
  );

  const oldSessions = getCollections(context.firestore)
    .linkSessions.where('cleanupAt', '<=', now)
    .orderBy('cleanupAt');
  await processPages(oldSessions, MAX_SESSION_PAGE_COUNT, session =>
    cleanUpSession(context, session),
  );
}
