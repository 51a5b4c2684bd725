import { bankConfig } from '../../../domain/bankConfig';
import { type Card, getCardStatus } from '../../../domain/cards';
import {
  formatDecimal,
  formatMoney,
  negateAmount,
} from '../../../domain/money';
import type { Transaction } from '../../../domain/transactions';
import { parseAmountField } from '../amountField';
import { DeskForm, type ReadField } from '../components/DeskForm';
import { InputField } from '../components/InputField';
import { Panel } from '../components/Panel';
import { SelectField } from '../components/SelectField';
import { callDesk } from '../deskClient';
import { type DeskAction, useDeskAction } from '../useDeskAction';

const DECLINE_MESSAGES = {
  cardOff: 'Declined: the card is off.',
  cardClosed: 'Declined: the card is closed.',
  cardNotActivated: 'Declined: the card isn’t activated.',
  insufficientFunds: 'Declined: not enough money is available.',
};

interface CardPurchasesPanelProps {
  cards: Card[];
  holds: Transaction[];
}

async function authorizePurchase(readField: ReadField) {
  const { declineReason } = await callDesk('authorizePurchase', {
    cardId: readField('cardId'),
    description: readField('merchant'),
    amount: parseAmountField(readField('amount')),
  });
  if (declineReason) {
    throw new Error(DECLINE_MESSAGES[declineReason]);
  }
}

function HoldForm({ hold, action }: { hold: Transaction; action: DeskAction }) {
  const { id: transactionId, description } = hold;
  const amount = negateAmount(hold.amount);

  function handleSettle(readField: ReadField) {
    action.runTask('Hold settled.', () =>
      callDesk('settleHold', {
        transactionId,
        amount: parseAmountField(readField('amount')),
      }),
    );
  }

  function handleRelease() {
    action.runTask('Hold released.', () =>
      callDesk('releaseHold', { transactionId }),
    );
  }

  return (
    <fieldset aria-label={description}>
      <h3>
        {description} {formatMoney(amount)}
        <span className="badge warning">Hold</span>
      </h3>
      <DeskForm submitLabel="Settle" onSubmit={handleSettle}>
        <InputField
          label="Final amount"
          name="amount"
          defaultValue={formatDecimal(amount, bankConfig.currency)}
        />
      </DeskForm>
      <div className="row">
        <button className="destructive" onClick={handleRelease}>
          Release
        </button>
      </div>
    </fieldset>
  );
}

export function CardPurchasesPanel({ cards, holds }: CardPurchasesPanelProps) {
  const action = useDeskAction();
  if (cards.length === 0) {
    return null;
  }
  const cardLabels = Object.fromEntries(
    cards.map(card => [card.id, `•• ${card.mask} (${getCardStatus(card)})`]),
  );

  function handleSubmit(readField: ReadField) {
    action.runTask('Approved.', () => authorizePurchase(readField));
  }

  return (
    <Panel title="Card purchases" action={action}>
      <DeskForm submitLabel="Authorize purchase" onSubmit={handleSubmit}>
        <SelectField label="Card" name="cardId" labelsByValue={cardLabels} />
        <InputField label="Merchant" name="merchant" />
        <InputField label="Amount" name="amount" placeholder="$0.00" />
      </DeskForm>
      {holds.map(hold => (
        <HoldForm key={hold.id} hold={hold} action={action} />
      ))}
    </Panel>
  );
}
