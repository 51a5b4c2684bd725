import { expect, type Route } from '@playwright/test';
import { MINUTE_MS } from '../../../domain/time';
import {
  endServerSessions,
  enterPasscode,
  getButton,
  getNetTotal,
  getText,
  pressButton,
  restartAndUnlock,
  submitCredentials,
} from '../support/steps';
import { FIRESTORE_COMMIT_URL, type Flow, type Scenario } from './flow';

export const NO_RESPONSE_TEXT = 'Check your connection and try again';

/** What each kind of flow says while offline with an unknown outcome. */
const UNKNOWN_OUTCOME_TEXTS = {
  requestKey: 'It won’t be sent twice',
  editQueue: 'Saved on this phone',
  liveQuery: NO_RESPONSE_TEXT,
  manualRetry: NO_RESPONSE_TEXT,
  background: 'Offline',
};

async function expectWriteCount(
  flow: Flow,
  scenario: Scenario,
  expectedCount: number,
) {
  expect(await flow.countWrites(scenario), 'applied writes').toBe(
    expectedCount,
  );
}

function retryWrite(flow: Flow, scenario: Scenario) {
  return (flow.retryWrite ?? flow.submitWrite)(scenario);
}

/** The Firestore SDK repeats a transaction whose commit failed. */
function isRetriedBySdk(flow: Flow) {
  return flow.writeUrl === FIRESTORE_COMMIT_URL;
}

async function deliverWrite(write: Route) {
  await write.fulfill({ response: await write.fetch() });
}

async function dropRequest(write: Route, flow: Flow, scenario: Scenario) {
  await write.abort();

  if (!isRetriedBySdk(flow)) {
    const expectedText =
      flow.recovery === 'requestKey' ? 'no money moved' : NO_RESPONSE_TEXT;
    await expect(getText(scenario.page, expectedText)).toBeVisible();
    await expectWriteCount(flow, scenario, 0);
    await retryWrite(flow, scenario);
  }
  await flow.expectSuccess(scenario);
}

async function dropResponse(write: Route, flow: Flow, scenario: Scenario) {
  await write.fetch();
  await expectWriteCount(flow, scenario, 1);
  await write.abort();

  if (flow.recovery === 'manualRetry' && !isRetriedBySdk(flow)) {
    await expect(getText(scenario.page, NO_RESPONSE_TEXT)).toBeVisible();
    await retryWrite(flow, scenario);
  }
  await flow.expectSuccess(scenario);
}

async function disconnectDevice(write: Route, flow: Flow, scenario: Scenario) {
  const { page, device } = scenario;
  await device.setOffline(true);
  await deliverWrite(write);
  await expect(
    getText(page, UNKNOWN_OUTCOME_TEXTS[flow.recovery]),
  ).toBeVisible();

  await device.setOffline(false);
  if (flow.recovery === 'manualRetry') {
    await retryWrite(flow, scenario);
  }
  await flow.expectSuccess(scenario);
}

async function endSession(write: Route, flow: Flow, scenario: Scenario) {
  const { page, customer } = scenario;
  await endServerSessions(customer);
  await deliverWrite(write);
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expectWriteCount(flow, scenario, 0);

  await submitCredentials(page, customer);
  if (flow.recovery === 'requestKey') {
    await expect(getText(page, 'wasn’t sent')).toBeVisible();
    await pressButton(page, 'Done');
  }
  await flow.openScreen(scenario);
  if (flow.recovery !== 'editQueue') {
    await flow.submitWrite(scenario);
  }
  await flow.expectSuccess(scenario);
}

async function reloadApp(write: Route, flow: Flow, scenario: Scenario) {
  const { page, device } = scenario;
  await write.fetch();
  if (isRetriedBySdk(flow)) {
    // The SDK cannot close its listeners while a commit is in flight.
    await write.abort();
  }

  await restartAndUnlock(page, device);
  if (flow.recovery === 'editQueue') {
    await flow.openScreen(scenario);
    await flow.expectSuccess(scenario);
  } else if (flow.recovery === 'requestKey') {
    await flow.expectSuccess(scenario);
  } else {
    await expect(getNetTotal(page)).toBeVisible();
  }
}

async function lockApp(write: Route, flow: Flow, scenario: Scenario) {
  const { page, device } = scenario;
  await device.leaveFor(6 * MINUTE_MS);
  await expect(page.getByRole('img', { name: 'digits entered' })).toBeVisible();
  await deliverWrite(write);

  await enterPasscode(page);
  await flow.expectSuccess(scenario);
}

/** Each interrupts a write in flight, then recovers as a customer would. */
export const FAULTS = [
  { name: 'the request is dropped', interruptWrite: dropRequest },
  { name: 'the response is dropped', interruptWrite: dropResponse },
  { name: 'the session ends', interruptWrite: endSession },
  { name: 'the app reloads', interruptWrite: reloadApp },
  { name: 'the app locks', interruptWrite: lockApp },
  { name: 'the device goes offline', interruptWrite: disconnectDevice },
];
