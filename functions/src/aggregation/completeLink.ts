import { Refusal } from '../../../domain/refusals';
import { getCollections } from '../collections';
import type { CallableHandler, ServerContext } from '../context';
import {
  type ConnectionReport,
  connectInstitution,
} from './connectInstitution';
import { createLinkStore, readOwnedState } from './linkStore';
import {
  callProvider,
  fetchAccounts,
  requireProvider,
  rethrowAsRefusal,
  toRefusal,
  tryRevokeAccess,
} from './providerClient';
import type { LinkSession } from './records';
import { syncInstitution } from './sync';

async function fetchConnectionReport(
  context: ServerContext,
  { id, userId, linkToken }: LinkSession,
): Promise<ConnectionReport> {
  const provider = requireProvider(context);
  const connection = await callProvider(() =>
    provider.completeLink({ userId, linkToken }),
  );
  const { accessToken, connectionId } = connection;
  // Recorded first, so that the job revokes the token if it is never linked.
  await getCollections(context.firestore)
    .linkSessions.doc(id)
    .update({ issuedConnection: { accessToken, connectionId } });
  const accounts = await fetchAccounts(provider, accessToken);
  return {
    ...connection,
    accounts,
    fetchedAt: await context.clock.getEpochMs(),
  };
}

/** Saves `report` once per session, and returns the completed session. */
function saveConnection(
  { firestore }: ServerContext,
  sessionId: string,
  report: ConnectionReport,
) {
  const sessionRef = getCollections(firestore).linkSessions.doc(sessionId);
  return firestore.runTransaction(async transaction => {
    const session = (await transaction.get(sessionRef)).data();
    if (!session) {
      throw toRefusal('linkExpired');
    }
    if (session.institutionId !== null) {
      return { ...session, institutionId: session.institutionId };
    }
    const store = createLinkStore(firestore, transaction);
    const { state, redundantAccessToken } = await connectInstitution(
      store,
      session,
      report,
    );
    const completedSession = {
      ...session,
      institutionId: state.institution.id,
      redundantAccessToken,
    };
    store.saveState(state);
    transaction.set(sessionRef, completedSession);
    return completedSession;
  });
}

async function completeSession(
  context: ServerContext,
  session: LinkSession,
): Promise<string> {
  const report = await fetchConnectionReport(context, session).catch(
    rethrowAsRefusal,
  );
  const { institutionId, redundantAccessToken } = await saveConnection(
    context,
    session.id,
    report,
  );
  if (redundantAccessToken !== null) {
    // If this fails, the session's cleanup retries it.
    await tryRevokeAccess(requireProvider(context), redundantAccessToken);
  }
  await syncInstitution(context, institutionId, 'link');
  return institutionId;
}

export const completeLink: CallableHandler<'completeLink'> = async (
  context,
  { linkSessionId },
  { userId },
) => {
  requireProvider(context);
  const { firestore } = context;
  const session = (
    await getCollections(firestore).linkSessions.doc(linkSessionId).get()
  ).data();
  if (session?.userId !== userId) {
    throw new Refusal('notFound', 'We can’t find that sign-in. Start again.');
  }
  const institutionId =
    session.institutionId ?? (await completeSession(context, session));
  const { institution } = await readOwnedState(
    firestore,
    userId,
    institutionId,
  );
  return {
    institutionId,
    needsAccountSelection: institution.needsAccountSelection,
  };
};
