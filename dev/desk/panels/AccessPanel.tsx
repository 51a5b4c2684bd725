import type { User } from '../../../domain/users';
import { DeskForm, type ReadField } from '../components/DeskForm';
import { InputField } from '../components/InputField';
import { Panel } from '../components/Panel';
import { callDesk } from '../deskClient';
import { useDeskAction } from '../useDeskAction';

export function AccessPanel({ customer }: { customer: User }) {
  const action = useDeskAction();
  const { userId, username, fullName, email, mailingAddress } = customer;

  function handleEnroll(readField: ReadField) {
    action.runTask('Enrolled.', () =>
      callDesk('enrollCustomer', {
        userId,
        username,
        fullName,
        email,
        mailingAddress,
        password: readField('password'),
      }),
    );
  }

  function handleChangePassword(readField: ReadField) {
    action.runTask('Password changed.', () =>
      callDesk('changePassword', { userId, password: readField('password') }),
    );
  }

  function handleUnlock() {
    action.runTask('Sign-in unlocked.', () =>
      callDesk('unlockCustomer', { userId }),
    );
  }

  function handleEndSession() {
    action.runTask('Session ended.', () => callDesk('endSessions', { userId }));
  }

  function handleUnenroll() {
    action.runTask('Un-enrolled.', () =>
      callDesk('unenrollCustomer', { userId }),
    );
  }

  if (!customer.enrolled) {
    return (
      <Panel title="Access" action={action}>
        <p className="hint">{fullName} isn’t enrolled in mobile banking.</p>
        <DeskForm submitLabel="Enroll" onSubmit={handleEnroll}>
          <InputField label="Password" name="password" />
        </DeskForm>
      </Panel>
    );
  }
  return (
    <Panel title="Access" action={action}>
      <DeskForm submitLabel="Change password" onSubmit={handleChangePassword}>
        <InputField label="New password" name="password" />
      </DeskForm>
      <div className="row">
        <button onClick={handleUnlock}>Unlock</button>
        <button onClick={handleEndSession}>End session</button>
        <button className="destructive" onClick={handleUnenroll}>
          Un-enroll
        </button>
      </div>
    </Panel>
  );
}
