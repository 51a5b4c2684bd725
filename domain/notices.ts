import { z } from 'zod';
import { channelSchema } from './alerts';
import { idSchema } from './ids';
import { epochMsSchema } from './time';

/** What a tap on the notice opens. */
const noticeTargetSchema = z.object({
  type: z.enum([
    'transfer',
    'payment',
    'payee',
    'institution',
    'deposit',
    'account',
    'card',
  ]),
  id: idSchema,
});
export type NoticeTarget = z.infer<typeof noticeTargetSchema>;

/** A message to a customer. `title` and `body` are plain text. */
export const noticeSchema = z.object({
  id: idSchema,
  userId: idSchema,
  title: z.string(),
  body: z.string(),
  target: noticeTargetSchema.nullable(),
  createdAt: epochMsSchema,
  channel: channelSchema,
  /** The owner sets this when a device has shown the push notification. */
  isPushShown: z.boolean(),
  /** The owner sets this when the inbox has shown the notice. */
  isSeen: z.boolean(),
});
export type Notice = z.infer<typeof noticeSchema>;
