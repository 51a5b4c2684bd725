import { Timestamp } from 'firebase-admin/firestore';
import { DEFAULT_PREFERENCES } from '../../../domain/preferences';
import { SESSION_IDLE_TIMEOUT_MS } from '../../../domain/session';
import { DAY_MS, MINUTE_MS } from '../../../domain/time';
import { sendHeldAlerts } from '../../../functions/src/alerts/triggers';
import { mailDueNotices } from '../../../functions/src/notices/noticeMail';
import { createIsolatedBank } from '../../support/isolatedBank';
import { createAlertFixture } from './fixture';

let bank, userId, fixture;
beforeEach(async () => {
  bank = createIsolatedBank();
  userId = await bank.enrollCustomer();
  fixture = await createAlertFixture(bank, userId);
});
afterEach(() => bank.close());

function runJobAfter(job, durationMs) {
  bank.context.clock.advanceBy(durationMs);
  return job(bank.context);
}

test('a crossing creates a notice that opens the account', async () => {
  await fixture.changeBalance(150_00);

  expect(await fixture.listNotices()).toMatchObject([
    {
      title: 'Low balance',
      body: 'Everyday Checking has $150.00 available, which is below your $200.00 alert.',
      target: { type: 'account', id: fixture.accountId },
      channel: 'push',
    },
  ]);
});

describe('settings', () => {
  test('a debit that precedes the settings trigger fires', async () => {
    const event = await fixture.writeBalance(150_00);
    await fixture.runSettingsTrigger();
    await fixture.runBalanceTrigger(event);

    expect(await fixture.listNotices()).toHaveLength(1);
  });

  test('a debit that precedes an edit does not fire', async () => {
    const event = await fixture.writeBalance(250_00);
    await fixture.runSettingsTrigger();
    await fixture.editAlert({ threshold: 280_00 });
    await fixture.runBalanceTrigger(event);

    expect(await fixture.listNotices()).toEqual([]);
  });

  test('a threshold above the balance starts disarmed', async () => {
    await fixture.runSettingsTrigger();
    await fixture.editAlert({ threshold: 500_00 });
    await fixture.changeBalance(150_00);

    expect(await fixture.listNotices()).toEqual([]);
  });

  test('a crossing while disabled never fires', async () => {
    await fixture.editAlert({ enabled: false });
    await fixture.changeBalance(150_00);
    await fixture.editAlert({ enabled: true });
    await fixture.changeBalance(100_00);

    expect(await fixture.listNotices()).toEqual([]);
  });

  test('an edit does not lift the 24-hour limit', async () => {
    await fixture.changeBalance(150_00);
    await fixture.editAlert({ threshold: 100_00 });
    await fixture.changeBalance(50_00);

    expect(await fixture.listNotices()).toHaveLength(1);
  });
});

describe('a second crossing within 24 hours', () => {
  beforeEach(() => fixture.changeBalance(150_00, 300_00, 120_00));

  test('is held until the window ends', async () => {
    await runJobAfter(sendHeldAlerts, DAY_MS - 1);

    expect(await fixture.listNotices()).toHaveLength(1);
  });

  test('fires when the window ends', async () => {
    await runJobAfter(sendHeldAlerts, DAY_MS);

    expect(await fixture.listNotices()).toHaveLength(2);
  });

  test('is discarded if the balance recovers', async () => {
    await fixture.writeBalance(300_00);
    await runJobAfter(sendHeldAlerts, DAY_MS);

    expect(await fixture.listNotices()).toHaveLength(1);
  });
});

describe('delivery', () => {
  let sendMail;

  function storeSession(idleMs) {
    const lastActiveAt = Timestamp.fromMillis(Date.now() - idleMs);
    return bank.collections.sessions.doc(userId).set({ userId, lastActiveAt });
  }

  function storePreferences(changes) {
    return bank.collections.preferences
      .doc(userId)
      .set({ ...DEFAULT_PREFERENCES, ...changes });
  }

  async function countMailAfterCrossing(durationMs) {
    await fixture.changeBalance(150_00);
    await runJobAfter(mailDueNotices, durationMs);
    return sendMail.mock.calls.length;
  }

  beforeEach(async () => {
    sendMail = jest.spyOn(bank.context.mailer, 'sendMail').mockResolvedValue();
    await storeSession(0);
  });

  test('an email alert is mailed at once', async () => {
    await fixture.editAlert({ channel: 'email' });

    expect(await countMailAfterCrossing(0)).toBe(1);
  });

  test('a push is not mailed within 10 minutes', async () => {
    expect(await countMailAfterCrossing(10 * MINUTE_MS - 1)).toBe(0);
  });

  test('an unseen push is mailed after 10 minutes', async () => {
    expect(await countMailAfterCrossing(10 * MINUTE_MS)).toBe(1);
  });

  test('a push is mailed at once without a live session', async () => {
    await storeSession(SESSION_IDLE_TIMEOUT_MS);

    expect(await countMailAfterCrossing(0)).toBe(1);
  });

  test('a push is never mailed when emailsUnseenPush is false', async () => {
    await storePreferences({ emailsUnseenPush: false });

    expect(await countMailAfterCrossing(DAY_MS)).toBe(0);
  });

  test('a push becomes an email when isPushEnabled is false', async () => {
    await storePreferences({ isPushEnabled: false, emailsUnseenPush: false });

    expect(await countMailAfterCrossing(0)).toBe(1);
    expect(await fixture.listNotices()).toMatchObject([{ channel: 'email' }]);
  });

  test.each(['isPushShown', 'isSeen'])(
    '%s suppresses the mail',
    async field => {
      await fixture.changeBalance(150_00);
      const [notice] = await fixture.listNotices();
      await bank.collections.notices.doc(notice.id).update({ [field]: true });
      await runJobAfter(mailDueNotices, DAY_MS);

      expect(sendMail).not.toHaveBeenCalled();
    },
  );
});
