import { randomUUID } from 'node:crypto';
import kebabCase from 'lodash/kebabCase';
import type { AlertSettings } from '../../domain/alerts';
import {
  addMonths,
  type CalendarDate,
  getDateInMonth,
  getDayOfMonth,
  getMonth,
} from '../../domain/calendar';
import type { CallableInput } from '../../domain/callables';
import { toMinorUnits } from '../../domain/money';
import { getCollections } from '../../functions/src/collections';
import { bank, signInAs } from '../../test/support/callers';
import { getAdminFirestore } from '../emulators/controls';
import { SAMPLE_LOGINS } from '../logins';
import { MONTHLY_BILLS, SAVINGS_TRANSFER } from './householdBudget';
import { HOUSEHOLD_PAYEES } from './householdPayees';
import type { SamplePosting } from './postings';

const SCHEDULED_BILL_NAMES = ['City Power & Light', 'Harbor Insurance'];
const DEBIT_CARD_MASK = '7305';
const PENDING_PURCHASE = { description: 'Lark Street Books', amount: 23_75 };
const ALERT_THRESHOLD = toMinorUnits(500_00);

function getPayeeId(name: string): string {
  return `sample-${kebabCase(name)}`;
}

function getNextDate(today: CalendarDate, dayOfMonth: number): CalendarDate {
  const monthCount = getDayOfMonth(today) < dayOfMonth ? 0 : 1;
  return getDateInMonth(addMonths(getMonth(today), monthCount), dayOfMonth);
}

/** Signs in as the sample household and calls what its app would call. */
export async function createHouseholdClient(
  checkingId: string,
  savingsId: string,
) {
  const session = await signInAs(SAMPLE_LOGINS.household);

  function submitOrder(order: CallableInput<'submitOrder'>['order']) {
    return session.call('submitOrder', { requestKey: randomUUID(), order });
  }

  function submitPayment(
    payeeName: string,
    amount: number,
    sendOn: CalendarDate,
  ) {
    return submitOrder({
      type: 'payment',
      fromAccountId: checkingId,
      payeeId: getPayeeId(payeeName),
      amount,
      sendOn,
      repeat: null,
      memo: '',
    });
  }

  /** Also marks the resulting notices seen, since they are in the past. */
  async function addPayees(): Promise<void> {
    for (const details of HOUSEHOLD_PAYEES) {
      await session.call('savePayee', {
        payeeId: getPayeeId(details.name),
        details,
      });
    }
    const { notices } = getCollections(getAdminFirestore());
    const { docs } = await notices.where('userId', '==', session.userId).get();
    await Promise.all(docs.map(({ ref }) => ref.update({ isSeen: true })));
  }

  /** The server's clock must be on `bill.date`. */
  async function payBill(bill: SamplePosting): Promise<void> {
    const { id } = await submitPayment(
      bill.description,
      -bill.amount,
      bill.date,
    );
    await bank.call('settlePayment', { paymentId: id, status: 'sent' });
  }

  async function scheduleOrders(today: CalendarDate): Promise<void> {
    for (const { description, dayOfMonth, cost } of MONTHLY_BILLS) {
      if (SCHEDULED_BILL_NAMES.includes(description)) {
        const meanCost = Math.round((cost[0] + cost[1]) / 2);
        await submitPayment(
          description,
          meanCost,
          getNextDate(today, dayOfMonth),
        );
      }
    }
    await submitOrder({
      type: 'transfer',
      fromAccountId: checkingId,
      toAccountId: savingsId,
      amount: SAVINGS_TRANSFER.amount,
      sendOn: getNextDate(today, SAVINGS_TRANSFER.dayOfMonth),
      repeat: { frequency: 'monthly', endOn: null },
    });
  }

  async function addCardWithPendingPurchase(): Promise<void> {
    const { cardId } = await bank.call('issueCard', {
      accountId: checkingId,
      mask: DEBIT_CARD_MASK,
    });
    await bank.call('authorizePurchase', { cardId, ...PENDING_PURCHASE });
  }

  /** Writes only the owner's fields; the server's trigger adds the rest. */
  async function addLowBalanceAlert(): Promise<void> {
    const settings: AlertSettings = {
      id: 'sample-low-balance',
      userId: session.userId,
      accountId: checkingId,
      threshold: ALERT_THRESHOLD,
      channel: 'push',
      enabled: true,
    };
    const { alerts } = getCollections(getAdminFirestore());
    await alerts.doc(settings.id).set(settings, { merge: true });
  }

  return {
    addPayees,
    payBill,
    scheduleOrders,
    addCardWithPendingPurchase,
    addLowBalanceAlert,
  };
}
