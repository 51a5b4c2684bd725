import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { Institution } from '../../../domain/institutions';
import { Refusal } from '../../../domain/refusals';
import { getCollections } from '../collections';
import type { LinkState } from './linkState';

/** Reads and writes `LinkState` in a transaction. Removed links read as absent. */
export function createLinkStore(
  firestore: Firestore,
  transaction: Transaction,
) {
  const { institutions, providerLinks, accounts } = getCollections(firestore);

  async function findState(institutionId: string): Promise<LinkState | null> {
    const institution = (
      await transaction.get(institutions.doc(institutionId))
    ).data();
    const link = (
      await transaction.get(providerLinks.doc(institutionId))
    ).data();
    if (!institution || !link || institution.linkStatus === 'removed') {
      return null;
    }
    const { docs } = await transaction.get(
      accounts.where('institutionId', '==', institutionId),
    );
    return {
      institution,
      link,
      accounts: docs.map(document => document.data()),
    };
  }

  async function getOwnedState(
    userId: string,
    institutionId: string,
  ): Promise<LinkState> {
    const state = await findState(institutionId);
    if (state?.institution.userId !== userId) {
      throw new Refusal('notFound', 'This institution is no longer linked.');
    }
    return state;
  }

  /** Lists the customer's logins at one of the provider's institutions. */
  async function listStates({
    userId,
    providerInstitutionId,
  }: Pick<Institution, 'userId' | 'providerInstitutionId'>): Promise<
    LinkState[]
  > {
    const { docs } = await transaction.get(
      institutions
        .where('userId', '==', userId)
        .where('providerInstitutionId', '==', providerInstitutionId),
    );
    const states = await Promise.all(docs.map(({ id }) => findState(id)));
    return states.filter(state => state !== null);
  }

  function saveState(state: LinkState): void {
    transaction.set(institutions.doc(state.institution.id), state.institution);
    transaction.set(providerLinks.doc(state.link.id), state.link);
    for (const account of state.accounts) {
      transaction.set(accounts.doc(account.id), account);
    }
  }

  return { findState, getOwnedState, listStates, saveState };
}

export type LinkStore = ReturnType<typeof createLinkStore>;

export function readOwnedState(
  firestore: Firestore,
  userId: string,
  institutionId: string,
): Promise<LinkState> {
  return firestore.runTransaction(
    transaction =>
      createLinkStore(firestore, transaction).getOwnedState(
        userId,
        institutionId,
      ),
    { readOnly: true },
  );
}
