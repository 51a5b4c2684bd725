import { formatDayPhrase } from '../../../domain/calendarText';
import { formatMoney } from '../../../domain/money';
import type { DepositForm } from '../../hooks/deposits/useDepositForm';
import { useToday } from '../../hooks/useToday';
import { toAccountOption } from '../../utils/accountText';
import { AmountField } from '../common/AmountField';
import { Banner } from '../common/Banner';
import { SelectField } from '../common/SelectField';

interface Props {
  form: DepositForm;
}

export function DepositFields({ form }: Props) {
  const today = useToday();
  const duplicate = form.possibleDuplicate;
  return (
    <>
      <SelectField
        label="To"
        options={form.accounts.map(toAccountOption)}
        value={form.values.accountId}
        onChange={accountId => form.setFieldValue('accountId', accountId)}
      />
      <AmountField
        label="Amount"
        {...form.getTextFieldProps('amount')}
        hint={form.limitHint}
        error={form.amountError}
      />
      {duplicate && (
        <Banner
          tone="warning"
          message={`You also deposited ${formatMoney(duplicate.amount)} ${formatDayPhrase(duplicate.submittedOn, today)}. Make sure this is a different check.`}
        />
      )}
      {!duplicate && form.hasDuplicateCheckFailed && (
        <Banner
          tone="warning"
          message="We couldn’t load your recent deposits. Make sure you haven’t deposited this check already."
        />
      )}
    </>
  );
}
