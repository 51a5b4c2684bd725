import { aggregationHandlers } from '../aggregation/handlers';
import { openAccount, postTransactions } from '../bank/accounts';
import {
  changePassword,
  enrollCustomer,
  unenrollCustomer,
  unlockCustomer,
} from '../bank/enrollment';
import { getBankDay } from '../bankDay';
import { cardHandlers } from '../cards/handlers';
import type { CallableHandlers } from '../context';
import { getDepositImages, listDeposits } from '../deposits/bankQueries';
import { getDepositTerms } from '../deposits/getDepositTerms';
import { reviewDeposit } from '../deposits/reviewDeposit';
import { submitDeposit } from '../deposits/submitDeposit';
import { findLocations } from '../finder/findLocations';
import { loadLocations } from '../finder/loadLocations';
import { listPayments, settlePayment } from '../movements/bankOperations';
import { cancelMovement } from '../movements/cancelMovement';
import { getSendTerms } from '../movements/getSendTerms';
import { submitOrder } from '../movements/submitOrder';
import { deletePayee } from '../payees/deletePayee';
import { savePayee } from '../payees/savePayee';
import { resolveRequestKey } from '../requests/requestKeys';
import { confirmPassword } from '../session/confirmPassword';
import { endSession } from '../session/sessions';
import { signIn } from '../session/signIn';
import {
  requireTwoStepSignIn,
  setTwoStepSignIn,
} from '../session/twoStepSettings';
import { getStatementPdf } from '../statements/getStatementPdf';

/** A name in domain/callables with no handler here is a type error. */
export const handlers: CallableHandlers = {
  signIn,
  endSession,
  confirmPassword,
  setTwoStepSignIn,
  requireTwoStepSignIn,
  getBankDay,
  enrollCustomer,
  unenrollCustomer,
  changePassword,
  unlockCustomer,
  openAccount,
  postTransactions,
  getSendTerms,
  submitOrder,
  resolveRequestKey,
  cancelMovement,
  savePayee,
  deletePayee,
  listPayments,
  settlePayment,
  getDepositTerms,
  submitDeposit,
  listDeposits,
  getDepositImages,
  reviewDeposit,
  getStatementPdf,
  findLocations,
  loadLocations,
  ...aggregationHandlers,
  ...cardHandlers,
};
