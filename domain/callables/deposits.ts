import { z } from 'zod';
import { calendarDateSchema } from '../calendar';
import { depositSchema, MAX_CHECK_JPEG_BYTES } from '../deposits';
import { idSchema } from '../ids';
import { dailyLimitSchema } from '../limits';
import { customerAmountSchema } from '../parseAmount';
import { photoSchema } from '../photos';
import { type CallableDefinitions, emptySchema } from './definition';

const checkImageSchema = z.strictObject({
  storageKey: photoSchema.shape.storageKey,
  jpegBase64: z.string().max(Math.ceil(MAX_CHECK_JPEG_BYTES / 3) * 4),
});

export const depositCallables = {
  getDepositTerms: {
    caller: 'customer',
    request: emptySchema,
    result: z.object({
      dailyLimit: dailyLimitSchema,
      receivedOn: calendarDateSchema,
      /** The time until the cut-off or midnight changes these terms. */
      remainingMs: z.int(),
    }),
  },
  // It carries the images because the bank cannot verify what a phone stored.
  submitDeposit: {
    caller: 'customer',
    request: z.strictObject({
      requestKey: idSchema,
      accountId: idSchema,
      amount: customerAmountSchema,
      front: checkImageSchema,
      back: checkImageSchema,
    }),
    result: depositSchema,
  },
} satisfies CallableDefinitions;
