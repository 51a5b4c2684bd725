import { formatMoney } from '../../../domain/money';
import type { Payment } from '../../../domain/movements/movement';
import { Panel } from '../components/Panel';
import { callDesk } from '../deskClient';
import { useDeskAction } from '../useDeskAction';

const SUCCESS_MESSAGES = {
  sent: 'Payment sent.',
  failed: 'Payment failed and refunded.',
};

export function PaymentsPanel({ payments }: { payments: Payment[] }) {
  const action = useDeskAction();

  function settlePayment(paymentId: string, status: 'sent' | 'failed') {
    action.runTask(SUCCESS_MESSAGES[status], () =>
      callDesk('settlePayment', { paymentId, status }),
    );
  }

  return (
    <Panel title="Processing payments" action={action}>
      {payments.length === 0 && (
        <p className="hint">Make a payment in the app, then settle it here.</p>
      )}
      <ul>
        {payments.map(({ id, payee, amount }) => (
          <li key={id}>
            <span>
              {payee.name} <strong>{formatMoney(amount)}</strong>
            </span>
            <button onClick={() => settlePayment(id, 'sent')}>Mark sent</button>
            <button
              className="destructive"
              onClick={() => settlePayment(id, 'failed')}
            >
              Fail
            </button>
          </li>
        ))}
      </ul>
    </Panel>
  );
}
