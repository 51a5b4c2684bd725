import type { Account } from '../../../domain/accounts';
import { type Card, getCardStatus } from '../../../domain/cards';
import { isDepositAccount } from '../../../domain/netTotal';
import { DeskForm, type ReadField } from '../components/DeskForm';
import { InputField } from '../components/InputField';
import { Panel } from '../components/Panel';
import { SelectField } from '../components/SelectField';
import { callDesk } from '../deskClient';
import { type DeskAction, useDeskAction } from '../useDeskAction';

interface CardsPanelProps {
  accounts: Account[];
  cards: Card[];
}

function CardRow({ card, action }: { card: Card; action: DeskAction }) {
  const orderStatus = card.order?.status;

  function advanceOrder(status: 'shipped' | 'delivered', mask?: string) {
    action.runTask(`Card ${status}.`, () =>
      callDesk('advanceCardOrder', { cardId: card.id, status, mask }),
    );
  }

  if (orderStatus === 'received') {
    return (
      <li>
        <DeskForm
          submitLabel="Mark shipped"
          onSubmit={readField => advanceOrder('shipped', readField('mask'))}
        >
          <InputField label="Replacement ends in" name="mask" pattern="\d{4}" />
        </DeskForm>
      </li>
    );
  }
  return (
    <li>
      <span>
        •• {card.mask} <strong>{getCardStatus(card)}</strong>
      </span>
      {orderStatus === 'shipped' && (
        <button onClick={() => advanceOrder('delivered')}>
          Mark delivered
        </button>
      )}
    </li>
  );
}

export function CardsPanel({ accounts, cards }: CardsPanelProps) {
  const action = useDeskAction();
  const depositAccounts = accounts.filter(isDepositAccount);
  if (depositAccounts.length === 0) {
    return null;
  }
  const accountLabels = Object.fromEntries(
    depositAccounts.map(({ id, name }) => [id, name]),
  );

  function handleSubmit(readField: ReadField) {
    action.runTask('Card issued.', () =>
      callDesk('issueCard', {
        accountId: readField('accountId'),
        mask: readField('mask'),
      }),
    );
  }

  return (
    <Panel title="Debit cards" action={action}>
      <ul>
        {cards.map(card => (
          <CardRow key={card.id} card={card} action={action} />
        ))}
      </ul>
      <DeskForm submitLabel="Issue card" onSubmit={handleSubmit}>
        <SelectField
          label="Account"
          name="accountId"
          labelsByValue={accountLabels}
        />
        <InputField label="Last four digits" name="mask" pattern="\d{4}" />
      </DeskForm>
    </Panel>
  );
}
