import { useState } from 'react';
import { z } from 'zod';
import type { Account } from '../../../domain/accounts';
import { type BalanceAlert, channelSchema } from '../../../domain/alerts';
import { createAmountTextSchema } from '../../../domain/parseAmount';
import { useCustomerScope } from '../../store/customerScope';
import {
  useAlertsQuery,
  useSaveAlertMutation,
} from '../../store/queries/alerts';
import { formatAmountInput } from '../../utils/amountInput';
import { generateId } from '../../utils/generateId';
import { useSchemaForm } from '../useSchemaForm';

export function useAlertForm(
  account: Account,
  alert: BalanceAlert | undefined,
) {
  const { userId } = useCustomerScope();
  const saveMutation = useSaveAlertMutation();
  const [id] = useState(() => alert?.id ?? generateId());
  const otherAlerts =
    useAlertsQuery().data?.filter(
      other => other.accountId === account.id && other.id !== id,
    ) ?? [];
  const schema = z
    .object({
      threshold: createAmountTextSchema(account.currency),
      channel: channelSchema,
    })
    .refine(
      ({ threshold, channel }) =>
        !otherAlerts.some(
          other => other.threshold === threshold && other.channel === channel,
        ),
      { path: ['threshold'], message: 'You already have this alert.' },
    );
  const form = useSchemaForm({
    schema,
    initialValues: {
      threshold: alert
        ? formatAmountInput(alert.threshold, account.currency)
        : '',
      channel: alert?.channel ?? 'push',
    },
    onSubmit: settings =>
      saveMutation.mutateAsync({
        ...settings,
        id,
        userId,
        accountId: account.id,
        enabled: alert?.enabled ?? true,
      }),
  });
  return {
    ...form,
    threshold: schema.safeParse(form.values).data?.threshold,
    isSaved: saveMutation.isSuccess,
  };
}
