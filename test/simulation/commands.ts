import { randomUUID } from 'node:crypto';
import { runDueMovements } from '../../functions/src/movements/dueJob';
import {
  COMPANY_PAYEE,
  type IsolatedBank,
  PERSON_PAYEE,
} from '../support/isolatedBank';
import {
  getRemainingLimit,
  resolveKey,
  settlePayment,
  submitOrder,
} from './model/orders';
import { cancelItem, replacePayee, runDueItems } from './model/schedule';
import {
  type Model,
  type ModelItem,
  type ModelRequest,
  postExternalAmount,
} from './model/state';

/** A receipt's id, `voided`, `refused:<code>`, an amount, or no result. */
export type Outcome = string | number | void;

/** One action. `runOnServer` is called first; both must give the same outcome. */
export interface Command {
  description: string;
  runOnServer(bank: IsolatedBank): Promise<Outcome>;
  runOnModel(model: Model): Outcome;
}

export function createSubmitCommand(request: ModelRequest): Command {
  const { userId, ...input } = request;
  // The server generates ids, so the model adopts them.
  let receiptId = 'a new receipt';
  return {
    description: `submit ${JSON.stringify(request)}`,
    async runOnServer(bank) {
      receiptId = (await bank.callAsCustomer(userId, 'submitOrder', input)).id;
      return receiptId;
    },
    runOnModel: model => submitOrder(model, request, receiptId),
  };
}

export function createResolveCommand({
  userId,
  requestKey,
}: ModelRequest): Command {
  return {
    description: `resolve ${requestKey}`,
    async runOnServer(bank) {
      const { receipt } = await bank.callAsCustomer(
        userId,
        'resolveRequestKey',
        { requestKey },
      );
      return receipt?.id ?? 'voided';
    },
    runOnModel: model => resolveKey(model, requestKey),
  };
}

export function createReadLimitCommand({
  userId,
  order,
}: ModelRequest): Command {
  const { type, sendOn } = order;
  const limitKind = type === 'transfer' ? 'transfers' : 'personPayments';
  return {
    description: `read the ${limitKind} limit of ${userId} on ${sendOn}`,
    async runOnServer(bank) {
      const { limits } = await bank.callAsCustomer(userId, 'getSendTerms', {
        sendOn,
      });
      return limits[limitKind].remaining;
    },
    runOnModel: model =>
      getRemainingLimit(model, { userId, limitKind, limitDate: sendOn }),
  };
}

export function createCancelCommand(
  { id, type, userId }: ModelItem,
  scope: 'occurrence' | 'series',
): Command {
  return {
    description: `cancel ${scope} of ${type} ${id}`,
    async runOnServer(bank) {
      await bank.callAsCustomer(userId, 'cancelMovement', {
        type,
        movementId: id,
        scope,
      });
    },
    runOnModel: model => cancelItem(model, id, scope),
  };
}

export function createSettleCommand(
  { id }: ModelItem,
  status: 'sent' | 'failed',
): Command {
  return {
    description: `settle ${id} as ${status}`,
    async runOnServer(bank) {
      await bank.callAsBank('settlePayment', { paymentId: id, status });
    },
    runOnModel: model => settlePayment(model, id, status),
  };
}

export function createPostCommand(accountId: string, amount: number): Command {
  return {
    description: `post ${amount} to ${accountId}`,
    runOnServer: bank => bank.postAmount(accountId, amount),
    runOnModel: model => postExternalAmount(model, accountId, amount),
  };
}

export function createReplacePayeeCommand({
  id,
  userId,
  kind,
}: Model['payees'][number]): Command {
  const newId = randomUUID();
  return {
    description: `replace payee ${id}`,
    async runOnServer(bank) {
      await bank.callAsCustomer(userId, 'deletePayee', { payeeId: id });
      const details = kind === 'person' ? PERSON_PAYEE : COMPANY_PAYEE;
      await bank.storePayee(userId, details, newId);
    },
    runOnModel: model => replacePayee(model, id, newId),
  };
}

export const JOB_COMMAND: Command = {
  description: 'run the due job',
  runOnServer: bank => runDueMovements(bank.context),
  runOnModel: runDueItems,
};
