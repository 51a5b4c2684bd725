import type {
  CollectionReference,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';
import { bankConfig } from '../../../domain/bankConfig';
import type { CalendarDate } from '../../../domain/calendar';
import type { LimitKind } from '../../../domain/limits';
import type {
  Movement,
  Payment,
  Transfer,
} from '../../../domain/movements/movement';
import { getLimitKind } from '../../../domain/movements/orderRules';
import {
  type PayeeDetails,
  storedPayeeDetailsSchema,
} from '../../../domain/payees';
import { addBusinessDays } from '../../../domain/businessDays';
import { getCollections } from '../collections';

interface ServerFields {
  /** The date of the debit, whose limit it used. After an outage it is later than `sendOn`. */
  executedOn: CalendarDate | null;
}
export type TransferRecord = Transfer & ServerFields;
export type PaymentRecord = Payment & ServerFields;
export type MovementRecord = TransferRecord | PaymentRecord;

export function getMovementCollection(
  firestore: Firestore,
  type: Movement['type'],
) {
  const { transfers, payments } = getCollections(firestore);
  return (type === 'transfer' ? transfers : payments) as CollectionReference<
    MovementRecord,
    MovementRecord
  >;
}

export function saveMovement(
  firestore: Firestore,
  transaction: Transaction,
  movement: MovementRecord,
): void {
  const collection = getMovementCollection(firestore, movement.type);
  transaction.set(collection.doc(movement.id), movement);
}

export function getOccurrenceId(seriesId: string, date: CalendarDate): string {
  return `${seriesId}_${date}`;
}

export function getMovementLimitKind(movement: Movement): LimitKind | null {
  const payee = movement.type === 'payment' ? movement.payee : null;
  return getLimitKind(movement.type, payee?.kind);
}

export function getCompanyExpectedDate(sendOn: CalendarDate): CalendarDate {
  return addBusinessDays(sendOn, bankConfig.companyPaymentBusinessDays);
}

export function getDeliveryFields(
  payee: PayeeDetails,
  sendOn: CalendarDate,
): Pick<Payment, 'payee' | 'expectedOn'> {
  return {
    payee: storedPayeeDetailsSchema.parse(payee),
    expectedOn:
      payee.kind === 'company' ? getCompanyExpectedDate(sendOn) : null,
  };
}
