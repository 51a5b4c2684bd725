import { bankConfig } from '../../../domain/bankConfig';
import type { Notice } from '../../../domain/notices';
import {
  formatMobileNumber,
  getBillerAccountMask,
  type Payee,
} from '../../../domain/payees';

/** Mail is not confidential, so a biller account shows only its ending. */
function describeDestination(payee: Payee): string {
  if (payee.kind === 'company') {
    return `the account ending in ${getBillerAccountMask(payee.billerAccount)} at ${payee.address}`;
  }
  const mobile = payee.mobile && formatMobileNumber(payee.mobile);
  return [payee.email, mobile].filter(Boolean).join(' or ');
}

/** `previous` is null for a new payee. */
export function describePayeeChange(
  previous: Payee | null,
  payee: Payee,
): Pick<Notice, 'title' | 'body'> {
  const sentences = [
    `Payments to ${payee.name} go to ${describeDestination(payee)}.`,
    `If this wasn’t you, call ${bankConfig.supportPhone} right away.`,
  ];
  if (previous && previous.name !== payee.name) {
    sentences.unshift(`${previous.name} is now named ${payee.name}.`);
  }
  return {
    title: `Payee ${previous ? 'changed' : 'added'}: ${payee.name}`,
    body: sentences.join(' '),
  };
}
