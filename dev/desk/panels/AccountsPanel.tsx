import { useState } from 'react';
import type { Account } from '../../../domain/accounts';
import type { CallableInput } from '../../../domain/callables';
import { formatMoney } from '../../../domain/money';
import { parseAmountField } from '../amountField';
import { DeskForm, type ReadField } from '../components/DeskForm';
import { InputField } from '../components/InputField';
import { Panel } from '../components/Panel';
import { SelectField } from '../components/SelectField';
import { callDesk } from '../deskClient';
import { useDeskAction } from '../useDeskAction';

interface AccountsPanelProps {
  userId: string;
  accounts: Account[];
}

type OwnAccountType = CallableInput<'openAccount'>['type'];

const TYPE_LABELS: Record<OwnAccountType, string> = {
  checking: 'Checking',
  savings: 'Savings',
  credit: 'Credit card',
  loan: 'Loan',
  investment: 'Investment',
};

export function AccountsPanel({ userId, accounts }: AccountsPanelProps) {
  const action = useDeskAction();
  const [type, setType] = useState<OwnAccountType>('checking');

  function handleSubmit(readField: ReadField) {
    action.runTask('Account opened.', () =>
      callDesk('openAccount', {
        userId,
        type,
        name: readField('name'),
        mask: readField('mask'),
        creditLimit:
          type === 'credit'
            ? parseAmountField(readField('creditLimit'))
            : undefined,
      }),
    );
  }

  return (
    <Panel title="Accounts" action={action}>
      <ul>
        {accounts.map(({ id, name, mask, currentBalance, currency }) => (
          <li key={id}>
            <span>
              {name} <small>•• {mask}</small>
            </span>
            {currentBalance !== null && (
              <strong>{formatMoney(currentBalance, currency)}</strong>
            )}
          </li>
        ))}
      </ul>
      <details>
        <summary>Open an account</summary>
        <DeskForm submitLabel="Open account" onSubmit={handleSubmit}>
          <InputField label="Name" name="name" />
          <SelectField
            label="Type"
            labelsByValue={TYPE_LABELS}
            value={type}
            onChange={event => setType(event.target.value as OwnAccountType)}
          />
          <InputField
            label="Last four digits"
            name="mask"
            pattern="\d{4}"
            maxLength={4}
          />
          {type === 'credit' && (
            <InputField label="Credit limit" name="creditLimit" />
          )}
        </DeskForm>
      </details>
    </Panel>
  );
}
