// The emulator runs a query without its index, but production refuses it. This
// suite checks the other suites' queries, so it runs last on the same emulators.
import difference from 'lodash/difference';
import { indexes } from '../../firestore.indexes.json';
import { formatIndex, listUsedIndexes } from './indexUsage';

// Firestore serves a query with only equality filters by merging single-field
// indexes. The emulator's report does not distinguish such a query.
const EQUALITY_ONLY_QUERIES = [
  'alerts: accountId, armed',
  'alerts: accountId, enabled',
  'deposits: status, userId',
  'institutions: providerInstitutionId, userId',
  'payments: id, userId',
  'payments: payeeId, status, userId',
  'payments: repeat.seriesId, status',
  'payments: status, userId',
  'photos: id, userId',
  'photos: storageKey, userId',
  'transactions: kind, status, userId',
  'transfers: id, userId',
  'transfers: repeat.seriesId, status',
  'transfers: status, userId',
];

let requiredIndexes;

beforeAll(async () => {
  requiredIndexes = difference(await listUsedIndexes(), EQUALITY_ONLY_QUERIES);
});

test('the earlier suites ran queries that require composite indexes', () => {
  expect(requiredIndexes).not.toEqual([]);
});

test('firestore.indexes.json declares every required index', () => {
  expect(difference(requiredIndexes, indexes.map(formatIndex))).toEqual([]);
});
