import { randomUUID } from 'node:crypto';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { DEFAULT_PREFERENCES } from '../../domain/preferences';
import { SESSION_IDLE_TIMEOUT_MS } from '../../domain/session';
import { BANK_ROLE } from '../../functions/src/bank/role';
import { generateAlert } from '../support/alerts';
import { collections } from '../support/collections';
import {
  connectAsVisitor,
  connectWithClaims,
  connectWithSession,
  seedDocument,
  setUpRulesEnvironment,
} from './environment';

const READ_ONLY = ['get', 'list'];
const NONE = [];

// What the owner may do under a live session; nobody else may do anything.
// A collection that the owner writes also needs `getFields`.
const COLLECTIONS = [
  { name: 'users', ownerOperations: READ_ONLY },
  { name: 'institutions', ownerOperations: READ_ONLY },
  { name: 'accounts', ownerOperations: READ_ONLY },
  { name: 'transactions', ownerOperations: READ_ONLY },
  { name: 'digests', ownerOperations: READ_ONLY },
  { name: 'transfers', ownerOperations: READ_ONLY },
  { name: 'payments', ownerOperations: READ_ONLY },
  { name: 'deposits', ownerOperations: READ_ONLY },
  { name: 'payees', ownerOperations: READ_ONLY },
  { name: 'cards', ownerOperations: READ_ONLY },
  { name: 'statements', ownerOperations: READ_ONLY },
  {
    name: 'alerts',
    ownerOperations: [...READ_ONLY, 'create', 'update', 'delete'],
    getFields: ownerId => generateAlert(ownerId, `account-${ownerId}`),
  },
  {
    name: 'preferences',
    ownerOperations: [...READ_ONLY, 'update'],
    getFields: () => DEFAULT_PREFERENCES,
  },
  {
    name: 'notices',
    ownerOperations: [...READ_ONLY, 'update'],
    getFields: () => ({ isSeen: true, mailDueAt: null }),
  },
  // dismissals.test.ts covers the valid writes.
  { name: 'dismissals', ownerOperations: [...READ_ONLY, 'delete'] },
  // annotations.test.ts covers the valid writes to these two.
  { name: 'annotations', ownerOperations: READ_ONLY },
  { name: 'photos', ownerOperations: READ_ONLY },
  // The owner's other sessions. sessions.test.ts covers the token's own.
  {
    name: 'sessions',
    ownerOperations: NONE,
    getFields: () => ({ lastActiveAt: new Date() }),
  },
  { name: 'credentials', ownerOperations: NONE },
  { name: 'signInAttempts', ownerOperations: NONE },
  { name: 'bankOperations', ownerOperations: NONE },
  { name: 'auditRecords', ownerOperations: NONE },
  { name: 'providerLinks', ownerOperations: NONE },
  { name: 'digestAliases', ownerOperations: NONE },
  { name: 'linkSessions', ownerOperations: NONE },
  { name: 'requestKeys', ownerOperations: NONE },
  { name: 'limitUsage', ownerOperations: NONE },
  { name: 'checkImages', ownerOperations: NONE },
  { name: 'checkImageHashes', ownerOperations: NONE },
  { name: 'signInCodes', ownerOperations: NONE },
  { name: 'knownDevices', ownerOperations: NONE },
  { name: 'statementParts', ownerOperations: NONE },
  { name: 'statementRuns', ownerOperations: NONE },
  { name: 'locations', ownerOperations: NONE },
  { name: 'locationCells', ownerOperations: NONE },
  { name: 'undeclaredCollection', ownerOperations: NONE },
];

const OPERATIONS = {
  get: (reference, document) => getDoc(doc(reference, document.id)),
  list: (reference, document) =>
    getDocs(query(reference, where('userId', '==', document.userId))),
  create(reference, document) {
    const id = randomUUID();
    return setDoc(doc(reference, id), { ...document, id });
  },
  update: (reference, document) =>
    updateDoc(doc(reference, document.id), document),
  delete: (reference, document) => deleteDoc(doc(reference, document.id)),
};

const CALLERS = [
  {
    description: 'the owner',
    hasOwnerAccess: true,
    connect: async ownerId => (await connectWithSession(ownerId)).firestore,
  },
  {
    description: 'another customer',
    connect: async () => (await connectWithSession()).firestore,
  },
  { description: 'a visitor', connect: connectAsVisitor },
  {
    description: 'the bank role',
    connect: () => connectWithClaims(randomUUID(), { role: BANK_ROLE }),
  },
  {
    description: 'the owner with no session claim',
    connect: ownerId => connectWithClaims(ownerId, {}),
  },
  {
    description: 'the owner with a deleted session',
    async connect(ownerId) {
      const { firestore, sessionId } = await connectWithSession(ownerId);
      await collections.sessions.doc(sessionId).delete();
      return firestore;
    },
  },
  {
    description: 'the owner with an idle session',
    connect: async ownerId =>
      (await connectWithSession(ownerId, SESSION_IDLE_TIMEOUT_MS)).firestore,
  },
  {
    description: "the owner with another's session id",
    async connect(ownerId) {
      const { sessionId } = await connectWithSession();
      return connectWithClaims(ownerId, { sessionId });
    },
  },
];

setUpRulesEnvironment();

test('the table and the server name the same collections', () => {
  expect(new Set(COLLECTIONS.map(row => row.name))).toEqual(
    new Set([...Object.keys(collections), 'undeclaredCollection']),
  );
});

describe.each(CALLERS)('$description', ({ connect, hasOwnerAccess }) => {
  const ownerId = randomUUID();
  let firestore;

  beforeAll(async () => {
    firestore = await connect(ownerId);
    await seedDocument(
      'accounts',
      { userId: ownerId, availableBalance: 0, balanceVersion: 0 },
      `account-${ownerId}`,
    );
  });

  describe.each(COLLECTIONS)(
    '$name',
    ({ name, ownerOperations, getFields }) => {
      const document = {
        ...getFields?.(ownerId),
        id: ownerId,
        userId: ownerId,
      };

      beforeEach(() => seedDocument(name, document, document.id));

      for (const [operationName, runOperation] of Object.entries(OPERATIONS)) {
        const isAllowed =
          hasOwnerAccess && ownerOperations.includes(operationName);
        const assertOutcome = isAllowed ? assertSucceeds : assertFails;

        test(`${isAllowed ? 'can' : 'cannot'} ${operationName}`, async () => {
          await assertOutcome(
            runOperation(collection(firestore, name), document),
          );
        });
      }

      test('cannot list without a userId filter', async () => {
        await assertFails(getDocs(collection(firestore, name)));
      });
    },
  );
});

test.each([
  ['accounts', { availableBalance: 1_000_000 }],
  ['accounts', { currentBalance: 1_000_000 }],
  ['transactions', { amount: 1_000_000 }],
  ['institutions', { linkStatus: 'active' }],
  ['cards', { isOn: true }],
  ['users', { enrolled: true }],
  ['users', { twoStepSignIn: 'off' }],
  ['users', { role: BANK_ROLE }],
])('the owner cannot update %s with %j', async (name, changes) => {
  const { firestore, userId } = await connectWithSession();
  await seedDocument(name, { userId }, userId);

  await assertFails(updateDoc(doc(firestore, name, userId), changes));
});

test('a customer cannot create their own user document', async () => {
  const { firestore, userId } = await connectWithSession();

  await assertFails(
    setDoc(doc(firestore, 'users', userId), {
      id: userId,
      userId,
      enrolled: true,
    }),
  );
});
