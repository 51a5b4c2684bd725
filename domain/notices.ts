import { z } from 'zod';
import { idSchema } from './ids';
import { epochMsSchema } from './time';

/** What a tap on the notice opens. */
const noticeTargetSchema = z.object({
  type: z.enum(['transfer', 'payment', 'payee', 'institution', 'deposit']),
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
  /** The only field that the owner writes. */
  isSeen: z.boolean(),
});
export type Notice = z.infer<typeof noticeSchema>;
