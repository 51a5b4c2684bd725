import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { CalendarDate } from '../../../domain/calendar';
import { formatMoney, toMinorUnits } from '../../../domain/money';
import type { FakeTransaction } from '../../../test/fakes/provider/history';
import { parseAmountField } from '../amountField';
import { DeskForm, type ReadField } from '../components/DeskForm';
import { InputField } from '../components/InputField';
import { Panel } from '../components/Panel';
import { SelectField } from '../components/SelectField';
import type { LinkedAccount } from '../contract';
import { callDesk } from '../deskClient';
import { type DeskAction, useDeskAction } from '../useDeskAction';

const TIP_PERCENT = 20;

interface PendingPurchasesProps {
  account: LinkedAccount;
  action: DeskAction;
}

interface LinkedPurchasesPanelProps {
  accounts: LinkedAccount[];
  today: CalendarDate;
}

function PendingPurchases({ account, action }: PendingPurchasesProps) {
  const { scope, currency } = account;
  const { data: purchases = [] } = useQuery({
    queryKey: ['pendingPurchases', scope],
    queryFn: () => callDesk('listPendingPurchases', scope),
  });

  function postPurchase({ id, amount }: FakeTransaction, tipPercent: number) {
    const changes = {
      amount: amount + Math.round((amount * tipPercent) / 100),
    };
    action.runTask('Purchase posted.', () =>
      callDesk('postLinkedTransaction', { ...scope, id, changes }),
    );
  }

  function releasePurchase({ id }: FakeTransaction) {
    action.runTask('Purchase released.', () =>
      callDesk('removeLinkedTransaction', { ...scope, id }),
    );
  }

  return purchases.map(purchase => (
    <fieldset key={purchase.id} aria-label={purchase.description}>
      <h3>
        {purchase.description}{' '}
        {formatMoney(toMinorUnits(purchase.amount), currency)}
        <span className="badge warning">Pending</span>
      </h3>
      <div className="row">
        <button onClick={() => postPurchase(purchase, 0)}>Post</button>
        <button onClick={() => postPurchase(purchase, TIP_PERCENT)}>
          Post with {TIP_PERCENT}% tip
        </button>
        <button
          className="destructive"
          onClick={() => releasePurchase(purchase)}
        >
          Release
        </button>
      </div>
    </fieldset>
  ));
}

function addPurchase(
  { scope }: LinkedAccount,
  date: CalendarDate,
  readField: ReadField,
) {
  const transaction = {
    date,
    description: readField('merchant'),
    amount: -parseAmountField(readField('amount')),
    isPending: true,
  };
  return callDesk('addLinkedTransaction', { ...scope, transaction });
}

export function LinkedPurchasesPanel({
  accounts,
  today,
}: LinkedPurchasesPanelProps) {
  const action = useDeskAction();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const account = accounts.find(({ id }) => id === selectedId) ?? accounts[0];
  if (!account) {
    return null;
  }
  const accountLabels = Object.fromEntries(
    accounts.map(({ id, name }) => [id, name]),
  );
  const handleSubmit = (readField: ReadField) =>
    action.runTask('Purchase is pending.', () =>
      addPurchase(account, today, readField),
    );

  return (
    <Panel title="Purchases at other banks" action={action}>
      <DeskForm submitLabel="Add pending purchase" onSubmit={handleSubmit}>
        <SelectField
          label="Linked account"
          labelsByValue={accountLabels}
          value={account.id}
          onChange={event => setSelectedId(event.target.value)}
        />
        <InputField label="Merchant" name="merchant" />
        <InputField label="Amount" name="amount" placeholder="$0.00" />
      </DeskForm>
      <PendingPurchases account={account} action={action} />
    </Panel>
  );
}
