import type { Account } from '../../../domain/accounts';
import { negateAmount } from '../../../domain/money';
import { parseAmountField } from '../amountField';
import { DeskForm, type ReadField } from '../components/DeskForm';
import { InputField } from '../components/InputField';
import { Panel } from '../components/Panel';
import { SelectField } from '../components/SelectField';
import { callDesk } from '../deskClient';
import { useDeskAction } from '../useDeskAction';

const DIRECTION_LABELS = { debit: 'Money out', credit: 'Money in' };

function postTransaction(readField: ReadField) {
  const amount = parseAmountField(readField('amount'));
  const isDebit = readField('direction') === 'debit';
  return callDesk('postTransactions', {
    accountId: readField('accountId'),
    postings: [
      {
        description: readField('description'),
        amount: isDebit ? negateAmount(amount) : amount,
      },
    ],
  });
}

export function TransactionPanel({ accounts }: { accounts: Account[] }) {
  const action = useDeskAction();
  const accountLabels = Object.fromEntries(
    accounts.map(({ id, name, mask }) => [id, `${name} •• ${mask}`]),
  );

  function handleSubmit(readField: ReadField) {
    action.runTask('Transaction posted.', () => postTransaction(readField));
  }

  return (
    <Panel title="Post a transaction" action={action}>
      <DeskForm submitLabel="Post" onSubmit={handleSubmit}>
        <SelectField
          label="Account"
          name="accountId"
          labelsByValue={accountLabels}
        />
        <SelectField
          label="Direction"
          name="direction"
          labelsByValue={DIRECTION_LABELS}
        />
        <InputField label="Description" name="description" />
        <InputField label="Amount" name="amount" placeholder="$0.00" />
      </DeskForm>
    </Panel>
  );
}
