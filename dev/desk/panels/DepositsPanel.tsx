import { useQuery } from '@tanstack/react-query';
import { CHECK_SIDES, type Deposit } from '../../../domain/deposits';
import { formatMoney } from '../../../domain/money';
import { DeskForm } from '../components/DeskForm';
import { InputField } from '../components/InputField';
import { Panel } from '../components/Panel';
import { callDesk } from '../deskClient';
import { useDeskAction } from '../useDeskAction';

const SIDE_LABELS = { front: 'Front', back: 'Back' };
const SUCCESS_MESSAGES = {
  underReview: 'Review started.',
  accepted: 'Deposit accepted and credited.',
  rejected: 'Deposit rejected.',
};

interface DepositReviewProps {
  deposit: Deposit;
  onReview(status: keyof typeof SUCCESS_MESSAGES, reason?: string): void;
}

function DepositImages({ depositId }: { depositId: string }) {
  const { data: images, error } = useQuery({
    queryKey: ['depositImages', depositId],
    queryFn: () => callDesk('getDepositImages', { depositId }),
    staleTime: 'static',
    refetchInterval: false,
  });
  if (!images) {
    return <p className="hint">{error?.message ?? 'Loading…'}</p>;
  }
  return (
    <div className="row">
      {CHECK_SIDES.map(side => (
        <figure key={side}>
          <img
            src={`data:image/jpeg;base64,${images[side].jpegBase64}`}
            alt={`${SIDE_LABELS[side]} of the check`}
          />
          <figcaption className="hint">{SIDE_LABELS[side]}</figcaption>
        </figure>
      ))}
    </div>
  );
}

function DepositReview({ deposit, onReview }: DepositReviewProps) {
  const { id, amount, confirmation, status } = deposit;
  return (
    <article className="deposit">
      <h3>
        <span>
          {formatMoney(amount)} <small>{confirmation}</small>
        </span>
        <span className="badge warning">
          {status === 'submitted' ? 'Submitted' : 'Under review'}
        </span>
      </h3>
      <DepositImages depositId={id} />
      {status === 'submitted' ? (
        <button onClick={() => onReview('underReview')}>Start review</button>
      ) : (
        <>
          <DeskForm
            submitLabel="Reject"
            onSubmit={readField => onReview('rejected', readField('reason'))}
          >
            <InputField
              label="Reason"
              name="reason"
              defaultValue="The back of the check isn’t signed."
            />
          </DeskForm>
          <button onClick={() => onReview('accepted')}>Accept</button>
        </>
      )}
    </article>
  );
}

export function DepositsPanel({ deposits }: { deposits: Deposit[] }) {
  const action = useDeskAction();
  return (
    <Panel title="Check deposits" action={action}>
      {deposits.length === 0 && (
        <p className="hint">Deposit a check in the app, then review it here.</p>
      )}
      {deposits.map(deposit => (
        <DepositReview
          key={deposit.id}
          deposit={deposit}
          onReview={(status, reason) =>
            action.runTask(SUCCESS_MESSAGES[status], () =>
              callDesk('reviewDeposit', {
                depositId: deposit.id,
                status,
                reason,
              }),
            )
          }
        />
      ))}
    </Panel>
  );
}
