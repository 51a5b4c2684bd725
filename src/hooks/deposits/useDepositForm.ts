import { useState } from 'react';
import { z } from 'zod';
import {
  type CheckSide,
  findPossibleDuplicate,
} from '../../../domain/deposits';
import { checkLimit, describeLimit } from '../../../domain/limits';
import { amountTextSchema } from '../../../domain/parseAmount';
import {
  useDepositsQuery,
  useDepositTermsQuery,
} from '../../store/queries/deposits';
import type { RequestOptions } from '../requests/useRequestOptions';
import { useSchemaForm } from '../useSchemaForm';

const depositFormSchema = z.object({
  accountId: z.string(),
  amount: amountTextSchema,
});

export interface CheckPhoto {
  jpeg: Uint8Array;
  /** Encoded once, for both the preview and the request. */
  jpegBase64: string;
}

export type DepositForm = ReturnType<typeof useDepositForm>;

export function useDepositForm(
  { today, fundingAccounts }: RequestOptions,
  onSubmit: () => void,
) {
  const terms = useDepositTermsQuery().data;
  const deposits = useDepositsQuery();
  const [photos, setPhotos] = useState<Partial<Record<CheckSide, CheckPhoto>>>(
    {},
  );
  const form = useSchemaForm({
    schema: depositFormSchema,
    initialValues: { accountId: fundingAccounts[0]?.id ?? '', amount: '' },
    onSubmit,
  });
  const amount = amountTextSchema.safeParse(form.values.amount).data;
  const limitError =
    terms && amount !== undefined
      ? checkLimit(amount, terms.dailyLimit, 'today')
      : null;

  return {
    ...form,
    accounts: fundingAccounts,
    amount,
    amountError: limitError ?? form.getFieldError('amount'),
    limitHint: terms && describeLimit(terms.dailyLimit, 'today'),
    isOverLimit: limitError !== null,
    receivedOn: terms?.receivedOn,
    possibleDuplicate:
      deposits.data && amount !== undefined
        ? findPossibleDuplicate(deposits.data, amount, today)
        : undefined,
    hasDuplicateCheckFailed: deposits.error !== null,
    photos,
    setPhoto: (side: CheckSide, photo: CheckPhoto) =>
      setPhotos(current => ({ ...current, [side]: photo })),
  };
}
