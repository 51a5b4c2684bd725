import { z } from 'zod';
import { idSchema } from './ids';
import { epochMsSchema } from './time';

export const reorderReasonSchema = z.enum(['lost', 'stolen', 'damaged']);
export type ReorderReason = z.infer<typeof reorderReasonSchema>;

/** In the order in which they occur. */
export const cardOrderStatusSchema = z.enum([
  'received',
  'shipped',
  'delivered',
]);

export const cardSchema = z.object({
  id: idSchema,
  userId: idSchema,
  accountId: idSchema,
  /** Null until the bank ships a replacement card. */
  mask: z.string().nullable(),
  /** A `reordered` card works until its replacement is activated. */
  lifecycle: z.enum(['ordered', 'active', 'reordered', 'closed']),
  /** The customer's switch, which is independent of the lifecycle. */
  isOn: z.boolean(),
  reorderReason: reorderReasonSchema.nullable(),
  reorderedAt: epochMsSchema.nullable(),
  /** Set on a replacement card. */
  order: z
    .object({
      replacesCardId: idSchema,
      status: cardOrderStatusSchema,
      mailingAddress: z.string(),
    })
    .nullable(),
  createdAt: epochMsSchema,
});
export type Card = z.infer<typeof cardSchema>;
export type CardStatus = Card['lifecycle'] | 'off';

export function isCardInService({ lifecycle }: Card): boolean {
  return lifecycle === 'active' || lifecycle === 'reordered';
}

export function getCardStatus(card: Card): CardStatus {
  return isCardInService(card) && !card.isOn ? 'off' : card.lifecycle;
}

export function canActivateCard({ lifecycle, order }: Card): boolean {
  return lifecycle === 'ordered' && order?.status !== 'received';
}
