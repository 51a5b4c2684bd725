import type { DocumentData, Query } from 'firebase-admin/firestore';
import { getCollections } from '../collections';
import type { ServerContext } from '../context';
import { cleanUpSession } from './linkSessions';
import { processDocuments } from './processDocuments';
import {
  getLinkSessions,
  getProviderLinks,
  type ProviderLink,
} from './records';
import { finishRemoval } from './removeInstitution';
import { syncInstitution } from './sync';

// Sized so that a run ends in time even if every provider request times out.
const PAGE_SIZE = 50;
const MAX_LINK_PAGE_COUNT = 5;
const MAX_SESSION_PAGE_COUNT = 1;

/** Documents beyond `maxPageCount` are left for the next run. */
async function processPages<Document extends DocumentData>(
  query: Query<Document, Document>,
  maxPageCount: number,
  task: (document: Document) => Promise<void>,
): Promise<void> {
  let pageQuery = query.limit(PAGE_SIZE);
  for (let pageCount = 0; pageCount < maxPageCount; pageCount++) {
    const { docs } = await pageQuery.get();
    await processDocuments(docs, document => task(document.data()));
    if (docs.length < PAGE_SIZE) {
      return;
    }
    pageQuery = pageQuery.startAfter(docs.at(-1));
  }
}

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
  const dueLinks = getProviderLinks(context.firestore)
    .where('nextSyncAt', '<=', now)
    .orderBy('nextSyncAt');
  await processPages(dueLinks, MAX_LINK_PAGE_COUNT, link =>
    processDueLink(context, link),
  );

  const oldSessions = getLinkSessions(context.firestore)
    .where('cleanupAt', '<=', now)
    .orderBy('cleanupAt');
  await processPages(oldSessions, MAX_SESSION_PAGE_COUNT, session =>
    cleanUpSession(context, session),
  );
}
