import { formatDayPhrase } from '../../../domain/calendarText';
import { describeLimit } from '../../../domain/limits';
import type { Order } from '../../../domain/movements/order';
import {
  checkOrder,
  getLimitKind,
  type OrderViolation,
  SAME_ACCOUNT_VIOLATION,
} from '../../../domain/movements/orderRules';
import { useSendTermsQuery } from '../../store/queries/movements';
import type { RequestOptions } from '../requests/useRequestOptions';
import { useSchemaForm } from '../useSchemaForm';
import { orderFormSchema, type OrderFormValues } from './orderFormSchema';

export type OrderPreset = Pick<OrderFormValues, 'type'> &
  Partial<OrderFormValues>;
export type OrderForm = ReturnType<typeof useOrderForm>;

function getInitialValues(
  preset: OrderPreset,
  { today, fundingAccounts, ownAccounts }: RequestOptions,
): OrderFormValues {
  const fromAccountId = fundingAccounts[0]?.id ?? '';
  return {
    fromAccountId,
    destinationId:
      ownAccounts.find(account => account.id !== fromAccountId)?.id ?? '',
    amount: '',
    sendOn: today,
    frequency: 'never',
    endOn: null,
    memo: '',
    ...preset,
  };
}

export function useOrderForm(
  preset: OrderPreset,
  options: RequestOptions,
  onSubmit: (order: Order) => void,
) {
  const { today, ownAccounts, payees } = options;
  const form = useSchemaForm({
    schema: orderFormSchema,
    initialValues: getInitialValues(preset, options),
    onSubmit,
  });
  const { type, fromAccountId, destinationId, sendOn } = form.values;
  const sendTerms = useSendTermsQuery(sendOn).data;

  const fromAccount = ownAccounts.find(account => account.id === fromAccountId);
  const toAccount =
    ownAccounts.find(account => account.id === destinationId) ?? null;
  const payee = payees.find(candidate => candidate.id === destinationId);
  const limitKind = getLimitKind(type, payee?.kind);
  const dailyLimit =
    limitKind && sendTerms ? sendTerms.limits[limitKind] : null;

  function findViolation(): OrderViolation | null {
    const order = orderFormSchema.safeParse(form.values).data;
    if (order && fromAccount) {
      return checkOrder(order, { today, fromAccount, toAccount, dailyLimit });
    }
    return fromAccountId === destinationId ? SAME_ACCOUNT_VIOLATION : null;
  }
  const violation = findViolation();

  return {
    ...form,
    fromAccount,
    payee,
    destinationName: (payee ?? toAccount)?.name ?? '',
    expectedOn: payee?.kind === 'company' ? sendTerms?.companyExpectedOn : null,
    limitHint: dailyLimit
      ? describeLimit(dailyLimit, formatDayPhrase(sendOn, today))
      : undefined,
    hasViolation: violation !== null,
    getFieldError: (name: keyof OrderFormValues) =>
      violation?.field === name ? violation.message : form.getFieldError(name),
  };
}
