import { z } from 'zod';
import { accountTypeSchema } from '../accounts';
import { calendarDateSchema } from '../calendar';
import { cardOrderStatusSchema, cardSchema } from '../cards';
import { depositSchema } from '../deposits';
import { idSchema } from '../ids';
import { limitKindSchema } from '../limits';
import { minorUnitsSchema } from '../money';
import { paymentSchema } from '../movements/movement';
import { passwordSchema, usernameSchema } from '../session';
import { MAX_DESCRIPTION_LENGTH, TRANSACTION_KINDS } from '../transactions';
import { type CallableDefinitions, emptySchema } from './definition';
import { finderCallables } from './finder';

export const MAX_POSTINGS_PER_REQUEST = 400;
const MAX_POSTING_AMOUNT = 100_000_000_000;

/** A repeated `operationId` replays the first result and changes nothing. */
const operationSchema = z.strictObject({ operationId: idSchema });
const customerOperationSchema = operationSchema.extend({ userId: idSchema });

/** `cursor` is the `nextCursor` of the previous page. */
const pageRequestSchema = z.strictObject({ cursor: idSchema.nullish() });
const pageSchema = z.object({ nextCursor: idSchema.nullable() });

/** Text for the customer. */
const reasonSchema = z.string().trim().min(1).max(200);
const checkImageSchema = z.object({ jpegBase64: z.string() });
const maskSchema = z.string().regex(/^\d{4}$/);
const descriptionSchema = z.string().trim().min(1).max(MAX_DESCRIPTION_LENGTH);
const purchaseAmountSchema = minorUnitsSchema
  .positive()
  .max(MAX_POSTING_AMOUNT);

const postingSchema = z.strictObject({
  /** Defaults to today in the bank's time zone. */
  date: calendarDateSchema.optional(),
  description: descriptionSchema,
  amount: minorUnitsSchema.min(-MAX_POSTING_AMOUNT).max(MAX_POSTING_AMOUNT),
  /** Defaults to `other`. */
  kind: z.enum(TRANSACTION_KINDS).optional(),
});

export const bankCallables = {
  // Enrolling an existing `userId` again restores and updates the enrollment.
  enrollCustomer: {
    caller: 'bank',
    request: customerOperationSchema.extend({
      username: usernameSchema,
      password: passwordSchema,
      fullName: z.string().trim().min(1).max(100),
      email: z.email().max(254),
      mailingAddress: z.string().trim().min(1).max(300),
      /** Overrides the bank's limits. If omitted, earlier overrides remain. */
      dailyLimits: z
        .partialRecord(
          limitKindSchema,
          minorUnitsSchema.min(0).max(MAX_POSTING_AMOUNT),
        )
        .optional(),
    }),
    result: emptySchema,
  },
  unenrollCustomer: {
    caller: 'bank',
    request: customerOperationSchema,
    result: emptySchema,
  },
  changePassword: {
    caller: 'bank',
    request: customerOperationSchema.extend({ password: passwordSchema }),
    result: emptySchema,
  },
  unlockCustomer: {
    caller: 'bank',
    request: customerOperationSchema,
    result: emptySchema,
  },
  // Lifting the requirement leaves two-step sign-in on; the customer can then
  // turn it off.
  requireTwoStepSignIn: {
    caller: 'bank',
    request: customerOperationSchema.extend({ isRequired: z.boolean() }),
    result: emptySchema,
  },
  // An account opens at zero; an opening balance is a posted transaction.
  openAccount: {
    caller: 'bank',
    request: customerOperationSchema
      .extend({
        name: z.string().trim().min(1).max(100),
        type: accountTypeSchema.exclude(['other']),
        mask: maskSchema,
        creditLimit: minorUnitsSchema
          .positive()
          .max(MAX_POSTING_AMOUNT)
          .optional(),
      })
      .refine(
        ({ type, creditLimit }) =>
          type === 'credit' || creditLimit === undefined,
        { path: ['creditLimit'], error: 'allowed only when type is "credit"' },
      ),
    result: z.object({ accountId: idSchema }),
  },
  postTransactions: {
    caller: 'bank',
    request: operationSchema.extend({
      accountId: idSchema,
      postings: z.array(postingSchema).min(1).max(MAX_POSTINGS_PER_REQUEST),
    }),
    result: z.object({ transactionIds: z.array(idSchema) }),
  },
  listPayments: {
    caller: 'bank',
    request: pageRequestSchema.extend({ status: paymentSchema.shape.status }),
    result: pageSchema.extend({ payments: z.array(paymentSchema) }),
  },
  // Only a `processing` payment can be settled. `failed` refunds it.
  settlePayment: {
    caller: 'bank',
    request: operationSchema.extend({
      paymentId: idSchema,
      status: z.enum(['sent', 'failed']),
      /** Shown to the customer when `status` is `failed`. */
      reason: reasonSchema.optional(),
    }),
    result: emptySchema,
  },
  listDeposits: {
    caller: 'bank',
    request: pageRequestSchema.extend({ status: depositSchema.shape.status }),
    result: pageSchema.extend({ deposits: z.array(depositSchema) }),
  },
  getDepositImages: {
    caller: 'bank',
    request: z.strictObject({ depositId: idSchema }),
    result: z.object({ front: checkImageSchema, back: checkImageSchema }),
  },
  // A deposit moves from `submitted` to `underReview`, then to a final status.
  reviewDeposit: {
    caller: 'bank',
    request: operationSchema
      .extend({
        depositId: idSchema,
        status: depositSchema.shape.status.exclude(['submitted']),
        reason: reasonSchema.optional(),
      })
      .refine(
        ({ status, reason }) =>
          (status === 'rejected') === (reason !== undefined),
        {
          path: ['reason'],
          error: 'required when status is "rejected", and allowed only then',
        },
      ),
    result: emptySchema,
  },
  // The card is active at once.
  issueCard: {
    caller: 'bank',
    request: operationSchema.extend({ accountId: idSchema, mask: maskSchema }),
    result: z.object({ cardId: idSchema }),
  },
  // A decline is a result, not a refusal. An approval posts a hold.
  authorizePurchase: {
    caller: 'bank',
    request: operationSchema.extend({
      cardId: idSchema,
      amount: purchaseAmountSchema,
      description: descriptionSchema,
    }),
    result: z.object({
      isApproved: z.boolean(),
      declineReason: z
        .enum([
          'cardOff',
          'cardClosed',
          'cardNotActivated',
          'insufficientFunds',
        ])
        .nullable(),
      transactionId: idSchema.nullable(),
    }),
  },
  // Checks neither the card nor the funds. A merchant may settle late, so a
  // released or expired hold can be settled too.
  settleHold: {
    caller: 'bank',
    request: operationSchema.extend({
      transactionId: idSchema,
      /** Defaults to the authorized amount. */
      amount: purchaseAmountSchema.optional(),
    }),
    result: emptySchema,
  },
  releaseHold: {
    caller: 'bank',
    request: operationSchema.extend({ transactionId: idSchema }),
    result: emptySchema,
  },
  // Lists the replacement cards whose order has `status`.
  listCardOrders: {
    caller: 'bank',
    request: pageRequestSchema.extend({ status: cardOrderStatusSchema }),
    result: pageSchema.extend({ cards: z.array(cardSchema) }),
  },
  // `cardId` is the replacement's. An order only moves forward.
  advanceCardOrder: {
    caller: 'bank',
    request: operationSchema.extend({
      cardId: idSchema,
      status: cardOrderStatusSchema.exclude(['received']),
      /** Required while the card has none. */
      mask: maskSchema.optional(),
    }),
    result: emptySchema,
  },
  loadLocations: finderCallables.loadLocations,
} satisfies CallableDefinitions;

export type BankCallableName = keyof typeof bankCallables;
