import { aggregationHandlers } from '../aggregation/handlers';
import { openAccount, postTransactions } from '../bank/accounts';
import {
  changePassword,
  enrollCustomer,
  unenrollCustomer,
  unlockCustomer,
} from '../bank/enrollment';
import { getBankDay } from '../bankDay';
import type { CallableHandlers } from '../context';
import { endSession } from '../session/sessions';
import { signIn } from '../session/signIn';

/** A name in domain/callables with no handler here is a type error. */
export const handlers: CallableHandlers = {
  signIn,
  endSession,
  getBankDay,
  enrollCustomer,
  unenrollCustomer,
  changePassword,
  unlockCustomer,
  openAccount,
  postTransactions,
  ...aggregationHandlers,
};
