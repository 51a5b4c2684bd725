import { runJobs } from '../../../dev/emulators/controls';
import { SESSION_IDLE_TIMEOUT_MS } from '../../../domain/session';
import { DAY_MS, MINUTE_MS } from '../../../domain/time';
import { deleteIdleSessions } from '../../../functions/src/session/sessions';
import { signInAs, visitor } from '../../support/callers';
import {
  collections,
  listUserDocuments,
  readDocument,
} from '../../support/collections';
import { createTestContext } from '../../support/context';
import { createCustomer } from '../../support/customers';
import { setSessionIdleTime } from '../../support/sessions';

let customer;
let caller;

beforeEach(async () => {
  customer = await createCustomer();
  caller = await signInAs(customer);
});

async function listSessionIds() {
  const sessions = await listUserDocuments(collections.sessions, caller.userId);
  return sessions.map(session => session.id);
}

test('endSession deletes only the named session', async () => {
  const { sessionId } = await signInAs(customer);

  await visitor.call('endSession', { sessionId });

  expect(await listSessionIds()).toEqual([caller.sessionId]);
});

test('endSession can be repeated', async () => {
  const request = { sessionId: caller.sessionId };
  await visitor.call('endSession', request);

  expect(await visitor.call('endSession', request)).toEqual({});
});

test('a call does not extend the session', async () => {
  const { sessionId } = caller;
  await setSessionIdleTime(sessionId, SESSION_IDLE_TIMEOUT_MS - MINUTE_MS);
  const expected = await readDocument(collections.sessions, sessionId);

  await caller.call('refreshInstitutions', {});

  expect(await readDocument(collections.sessions, sessionId)).toEqual(expected);
});

test('the scheduled jobs delete only idle sessions', async () => {
  const { sessionId } = await signInAs(customer);
  await setSessionIdleTime(sessionId, SESSION_IDLE_TIMEOUT_MS);

  await runJobs();

  expect(await listSessionIds()).toEqual([caller.sessionId]);
});

test('deleteIdleSessions ignores business time', async () => {
  const context = createTestContext();
  context.clock.advanceBy(DAY_MS);

  await deleteIdleSessions(context);

  expect(await listSessionIds()).toEqual([caller.sessionId]);
});
