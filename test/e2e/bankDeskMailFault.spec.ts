import {
  advanceClock,
  listCaughtMail,
  resetClock,
  runJobs,
  setMailServerDown,
} from '../../dev/emulators/controls';
import { MINUTE_MS } from '../../domain/time';
import { MAIL_LEASE_MS } from '../../functions/src/notices/noticeMail';
import { expect, test } from './support/fixtures';
import { fillPersonForm } from './support/money';
import {
  getButton,
  getHeading,
  listDocuments,
  pressButton,
  signInAndSetUp,
  submitCredentials,
} from './support/steps';

test.afterEach(async () => {
  await setMailServerDown(false);
  await resetClock();
});

/** A failed attempt replaces its lease with a shorter backoff. */
function isAwaitingRetry({ mailAttemptCount, mailDueAt, createdAt }) {
  return (
    mailAttemptCount > 0 &&
    mailDueAt !== null &&
    mailDueAt < createdAt + MAIL_LEASE_MS
  );
}

test('a payee saved during a mail outage is emailed once afterwards @faults', async ({
  page,
  customer,
}) => {
  await signInAndSetUp(page, customer);
  await setMailServerDown(true);
  await fillPersonForm(page);
  await pressButton(page, 'Save payee');
  await expect(getButton(page, /^Sam Lee/)).toBeVisible();
  await expect
    .poll(async () =>
      (await listDocuments('notices', customer)).filter(isAwaitingRetry),
    )
    .toContainEqual(
      expect.objectContaining({ body: expect.stringContaining('Sam Lee') }),
    );

  await setMailServerDown(false);
  await advanceClock(2 * MINUTE_MS);
  await runJobs();

  const messages = await listCaughtMail(customer.email);
  expect(messages.filter(({ text }) => text.includes('Sam Lee'))).toHaveLength(
    1,
  );
});

test('a sign-in code that cannot be emailed is reported, and can be requested again @faults', async ({
  page,
  bank,
  device,
  customer,
}) => {
  await bank.call('requireTwoStepSignIn', {
    userId: customer.userId,
    isRequired: true,
  });
  await setMailServerDown(true);
  await device.openApp();
  await submitCredentials(page, customer);
  await expect(page.getByRole('alert')).toContainText(
    'couldn’t email your code',
  );

  await setMailServerDown(false);
  await submitCredentials(page, customer);

  await expect(getHeading(page, 'Check your email')).toBeVisible();
});
