import { logger } from 'firebase-functions';
import { Refusal } from '../../../domain/refusals';
import type { CallableHandler, ServerContext } from '../context';
import {
  applyConnection,
  type ConnectionReport,
  resolveInstitution,
} from './connectInstitution';
import { revokeUnusedToken } from './linkSessions';
import { createLinkStore, readOwnedState } from './linkStore';
import {
  callProvider,
  fetchAccounts,
  requireProvider,
  rethrowAsRefusal,
  toRefusal,
} from './providerClient';
import { getLinkSessions, type LinkSession } from './records';

async function fetchConnectionReport(
  context: ServerContext,
  { id, userId, linkToken }: LinkSession,
): Promise<ConnectionReport> {
  const provider = requireProvider(context);
  const connection = await callProvider(() =>
    provider.completeLink({ userId, linkToken }),
  );
  // Recorded first, so that the job revokes the token if it is never linked.
  await getLinkSessions(context.firestore)
    .doc(id)
    .update({ issuedAccessToken: connection.accessToken });
  const accounts = await fetchAccounts(provider, connection.accessToken);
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
  const sessionRef = getLinkSessions(firestore).doc(sessionId);
  return firestore.runTransaction(async transaction => {
    const session = (await transaction.get(sessionRef)).data();
    if (!session) {
      throw toRefusal('linkExpired');
    }
    if (session.institutionId !== null) {
      return { ...session, institutionId: session.institutionId };
    }
    const store = createLinkStore(firestore, transaction);
    const state = await resolveInstitution(store, session, report);
    store.saveState(applyConnection(state, report));

    // A reconnect keeps its connection, so revoking the old token would end it.
    const isReplaced =
      session.target.mode === 'new' &&
      state.link.accessToken !== report.accessToken;
    const completedSession = {
      ...session,
      institutionId: state.institution.id,
      replacedAccessToken: isReplaced ? state.link.accessToken : null,
    };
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
  const completedSession = await saveConnection(context, session.id, report);
  await revokeUnusedToken(context, completedSession).catch(error =>
    logger.warn(
      'Deferred the revocation of a replaced token to the job',
      error,
    ),
  );
  return completedSession.institutionId;
}

export const completeLink: CallableHandler<'completeLink'> = async (
  context,
  { linkSessionId },
  { userId },
) => {
  requireProvider(context);
  const { firestore } = context;
  const session = (
    await getLinkSessions(firestore).doc(linkSessionId).get()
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
