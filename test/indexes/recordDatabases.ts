// Jest setup for the functions tests. The emulator reports index usage for one
// database at a time, so each database that a test opens is recorded.
import { getDatabaseRecords } from './indexUsage';

const mockDatabaseIds = new Set<string>();

jest.mock('firebase-admin/firestore', () => {
  const actual = jest.requireActual('firebase-admin/firestore');
  return {
    ...actual,
    getFirestore(app, databaseId) {
      if (databaseId) {
        mockDatabaseIds.add(databaseId);
      }
      return actual.getFirestore(app, databaseId);
    },
  };
});

afterAll(() =>
  Promise.all(
    [...mockDatabaseIds].map(id => getDatabaseRecords().doc(id).set({})),
  ),
);
