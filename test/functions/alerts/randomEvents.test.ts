import fc from 'fast-check';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { formatMoney } from '../../../domain/money';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/time';
import { sendHeldAlerts } from '../../../functions/src/alerts/triggers';
import { createIsolatedBank } from '../../support/isolatedBank';
import { createAlertFixture } from './fixture';

const THRESHOLD = 200_00;
const TIMEOUT_MS = 2 * MINUTE_MS;

const deliveryArbitrary = fc.record({
  /** How many later writes may be delivered first. */
  lag: fc.nat(4),
  elapsedMs: fc.constantFrom(0, HOUR_MS, DAY_MS - 1, DAY_MS),
  runsJob: fc.boolean(),
});

const writesArbitrary = fc.array(
  fc.record({
    isLow: fc.boolean(),
    deliveries: fc.array(deliveryArbitrary, { minLength: 1, maxLength: 2 }),
  }),
  { minLength: 3, maxLength: 7 },
);

let bank, userId;
beforeAll(async () => {
  bank = createIsolatedBank();
  userId = await bank.enrollCustomer();
});
afterAll(() => bank.close());

/** Returns the crossing count, and each notice with its 1-based crossing. */
async function runScenario(writes) {
  const fixture = await createAlertFixture(bank, userId);
  await fixture.runSettingsTrigger();

  let crossingCount = 0;
  const queue = [];
  for (const [index, { isLow, deliveries }] of writes.entries()) {
    // Balances are unique, so a notice's body identifies its write.
    const balance = isLow ? THRESHOLD - 1 - index : THRESHOLD + index;
    const event = await fixture.writeBalance(balance);
    if (isLow && event.before.availableBalance >= THRESHOLD) {
      crossingCount++;
    }
    const crossing = isLow ? crossingCount : null;
    for (const delivery of deliveries) {
      queue.push({ ...delivery, index, event, balance, crossing });
    }
  }

  for (const delivery of sortBy(queue, ({ index, lag }) => index + lag)) {
    bank.context.clock.advanceBy(delivery.elapsedMs);
    await fixture.runBalanceTrigger(delivery.event);
    if (delivery.runsJob) {
      await sendHeldAlerts(bank.context);
    }
  }
  bank.context.clock.advanceBy(DAY_MS);
  await sendHeldAlerts(bank.context);

  const notices = (await fixture.listNotices()).map(({ body, createdAt }) => ({
    createdAt,
    crossing: queue.find(({ balance }) =>
      body.includes(`has ${formatMoney(balance)}`),
    ).crossing,
  }));
  return { crossingCount, notices: sortBy(notices, 'createdAt') };
}

describe('with repeated and reordered events', () => {
  const results = [];

  beforeAll(async () => {
    for (const writes of fc.sample(writesArbitrary, { seed: 6, numRuns: 30 })) {
      results.push({ writes, ...(await runScenario(writes)) });
    }
  }, TIMEOUT_MS);

  test('each notice belongs to a crossing of its own', () => {
    for (const { notices } of results) {
      const crossings = notices.map(({ crossing }) => crossing);
      expect(crossings).toEqual(uniq(crossings).filter(Boolean));
    }
  });

  test('notices are at least 24 hours apart', () => {
    const intervalsMs = results.flatMap(({ notices }) =>
      notices
        .slice(1)
        .map(({ createdAt }, index) => createdAt - notices[index].createdAt),
    );

    expect(intervalsMs).not.toEqual([]);
    expect(Math.min(...intervalsMs)).toBeGreaterThanOrEqual(DAY_MS);
  });

  test('a crossing is not missed while the balance stays low', () => {
    const lowResults = results.filter(({ writes }) => writes.at(-1).isLow);

    expect(lowResults).not.toEqual([]);
    for (const { notices, crossingCount } of lowResults) {
      expect(notices.at(-1)?.crossing).toBe(crossingCount);
    }
  });
});
