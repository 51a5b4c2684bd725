import assert from 'node:assert/strict';
import type { Query } from 'firebase-admin/firestore';
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import pick from 'lodash/pick';
import sumBy from 'lodash/sumBy';
import type { IsolatedBank } from '../support/isolatedBank';
import { getDepositUsage } from './model/deposits';
import { EXECUTED_STATUSES } from './model/orders';
import { DAILY_LIMITS, type Model } from './model/state';

async function readAll<Document>(query: Query<Document>): Promise<Document[]> {
  return (await query.get()).docs.map(document => document.data());
}

async function readDatabase({ collections }: IsolatedBank) {
  return {
    accounts: await readAll(collections.accounts),
    transactions: await readAll(collections.transactions),
    transfers: await readAll(collections.transfers),
    payments: await readAll(collections.payments),
    deposits: await readAll(collections.deposits),
    checkImageHashes: await readAll(collections.checkImageHashes),
    requestKeys: await readAll(collections.requestKeys),
    limitUsage: await readAll(collections.limitUsage),
    notices: await readAll(collections.notices),
  };
}

type Database = Awaited<ReturnType<typeof readDatabase>>;

function isExecuted({ status }: { status: string }): boolean {
  return EXECUTED_STATUSES.includes(status);
}

const INVARIANTS: Record<string, (database: Database, model: Model) => void> = {
  'money is conserved': ({ accounts, payments }, model) => {
    const paidTotal = sumBy(payments.filter(isExecuted), 'amount');
    assert.equal(
      sumBy(accounts, 'currentBalance') + paidTotal,
      model.externalTotal,
    );
  },
  'each balance equals the sum of its transactions': ({
    accounts,
    transactions,
  }) => {
    const rowsByAccount = groupBy(transactions, 'accountId');
    for (const { id, currentBalance } of accounts) {
      assert.equal(currentBalance, sumBy(rowsByAccount[id], 'amount'));
    }
  },
  'no account is overdrawn and no loan is overpaid': ({ accounts }) => {
    for (const { type, currentBalance, availableBalance } of accounts) {
      assert.ok(
        type === 'loan'
          ? Number(currentBalance) <= 0
          : Number(availableBalance) >= 0,
      );
    }
  },
  'no daily limit is exceeded': ({ transfers, payments }) => {
    const personPayments = payments.filter(
      ({ payee }) => payee.kind === 'person',
    );
    const movementsByKind = { transfers, personPayments };
    for (const kind of ['transfers', 'personPayments'] as const) {
      const executed = [...movementsByKind[kind]].filter(isExecuted);
      const groups = groupBy(
        executed,
        ({ userId, executedOn }) => userId + executedOn,
      );
      for (const group of Object.values(groups)) {
        assert.ok(sumBy(group, 'amount') <= DAILY_LIMITS[kind]);
      }
    }
  },
  'limit usage equals the sum of its items': ({ limitUsage }, model) => {
    const groups = groupBy(
      model.items,
      item => item.userId + item.limitDate + item.limitKind,
    );
    for (const usage of limitUsage) {
      for (const kind of ['transfers', 'personPayments'] as const) {
        const items = groups[usage.userId + usage.date + kind] ?? [];
        assert.deepEqual(usage[kind] ?? { used: 0, reserved: 0 }, {
          used: sumBy(items.filter(isExecuted), 'amount'),
          reserved: sumBy(
            items.filter(item => item.status === 'scheduled'),
            'amount',
          ),
        });
      }
    }
  },
  'transfers and payments match the model': (
    { transfers, payments },
    model,
  ) => {
    const fields = ['id', 'type', 'status', 'amount', 'sendOn'];
    const movements = keyBy([...transfers, ...payments], 'id');
    for (const item of model.items) {
      assert.deepEqual(pick(movements[item.id], fields), pick(item, fields));
    }
    assert.equal(transfers.length + payments.length, model.items.length);
  },
  'deposits match the model': ({ deposits }, model) => {
    const listStatuses = (entries: { id: string; status: string }[]) =>
      Array.from(entries, ({ id, status }) => `${id} ${status}`).sort();
    assert.deepEqual(listStatuses(deposits), listStatuses(model.deposits));
  },
  'deposit usage equals the sum of unrejected deposits': (
    { limitUsage },
    model,
  ) => {
    for (const { userId, date, deposits } of limitUsage) {
      assert.equal(deposits?.used ?? 0, getDepositUsage(model, userId, date));
    }
  },
  'each reserved image belongs to one unrejected deposit': ({
    deposits,
    checkImageHashes,
  }) => {
    const expectedHashes = deposits
      .filter(({ status }) => status !== 'rejected')
      .flatMap(({ imageHashes }) => Object.values(imageHashes));
    assert.deepEqual(
      checkImageHashes.map(({ id }) => id).sort(),
      expectedHashes.sort(),
    );
  },
  'each request key has one effect': ({
    requestKeys,
    transfers,
    payments,
    deposits,
  }) => {
    const receiptIds = requestKeys.flatMap(
      ({ result }) => result?.receipt.id ?? [],
    );
    const submittedIds = [...transfers, ...payments]
      .filter(({ repeat, sendOn }) => !repeat || repeat.startOn === sendOn)
      .map(({ id }) => id);
    const depositIds = deposits.map(({ id }) => id);
    assert.deepEqual(
      [...submittedIds, ...depositIds].sort(),
      receiptIds.sort(),
    );
  },
  'each failure and deposit decision has one notice': ({
    notices,
    transfers,
    payments,
    deposits,
  }) => {
    const targetIds = notices
      .filter(({ target }) => target?.type !== 'payee')
      .map(({ target }) => target?.id);
    const expectedIds = [...transfers, ...payments, ...deposits]
      .filter(({ status }) =>
        ['failed', 'accepted', 'rejected'].includes(status),
      )
      .map(({ id }) => id);
    assert.deepEqual(targetIds.sort(), expectedIds.sort());
  },
};

export async function assertInvariants(
  bank: IsolatedBank,
  model: Model,
): Promise<void> {
  const database = await readDatabase(bank);
  for (const [name, assertInvariant] of Object.entries(INVARIANTS)) {
    try {
      assertInvariant(database, model);
    } catch (cause) {
      throw new Error(`Invariant violated: ${name}`, { cause });
    }
  }
}
