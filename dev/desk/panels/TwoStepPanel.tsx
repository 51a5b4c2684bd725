import type { User } from '../../../domain/users';
import { Panel } from '../components/Panel';
import { callDesk } from '../deskClient';
import { useDeskAction } from '../useDeskAction';

export function TwoStepPanel({ customer }: { customer: User }) {
  const action = useDeskAction();
  const { userId, twoStepSignIn } = customer;
  const isRequired = twoStepSignIn === 'required';

  function handleToggle() {
    action.runTask(isRequired ? 'Requirement lifted.' : 'Now required.', () =>
      callDesk('requireTwoStepSignIn', { userId, isRequired: !isRequired }),
    );
  }

  return (
    <Panel title="Two-step sign-in" action={action}>
      <p className="hint">
        It’s <strong>{twoStepSignIn}</strong> for this customer. Codes for new
        devices appear under Mail.
      </p>
      <div className="row">
        <button onClick={handleToggle}>
          {isRequired ? 'Lift requirement' : 'Require'}
        </button>
      </div>
    </Panel>
  );
}
