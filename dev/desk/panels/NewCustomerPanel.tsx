import { DeskForm, type ReadField } from '../components/DeskForm';
import { InputField } from '../components/InputField';
import { Panel } from '../components/Panel';
import { callDesk } from '../deskClient';
import { useDeskAction } from '../useDeskAction';

interface NewCustomerPanelProps {
  onEnroll(userId: string): void;
}

export function NewCustomerPanel({ onEnroll }: NewCustomerPanelProps) {
  const action = useDeskAction();

  function handleSubmit(readField: ReadField) {
    action.runTask('Enrolled.', async () => {
      const userId = crypto.randomUUID();
      await callDesk('enrollCustomer', {
        userId,
        fullName: readField('fullName'),
        email: readField('email'),
        username: readField('username'),
        password: readField('password'),
        mailingAddress: readField('mailingAddress'),
      });
      onEnroll(userId);
    });
  }

  return (
    <Panel title="New customer" action={action}>
      <details>
        <summary>Enroll someone new</summary>
        <DeskForm submitLabel="Enroll" onSubmit={handleSubmit}>
          <InputField label="Full name" name="fullName" />
          <InputField label="Email" name="email" type="email" />
          <InputField label="Username" name="username" />
          <InputField label="Password" name="password" />
          <InputField label="Mailing address" name="mailingAddress" />
        </DeskForm>
      </details>
    </Panel>
  );
}
