import { useQuery } from '@tanstack/react-query';
import { Panel } from '../components/Panel';
import { callDesk } from '../deskClient';
import { useDeskAction } from '../useDeskAction';

const MAX_MESSAGE_COUNT = 10;

export function MailPanel({ address }: { address: string }) {
  const action = useDeskAction();
  const { data: mailbox } = useQuery({
    queryKey: ['mailbox', address],
    queryFn: () => callDesk('getMailbox', { address }),
  });
  if (!mailbox) {
    return null;
  }
  const { isDown, messages } = mailbox;

  function handleToggleOutage() {
    action.runTask(
      isDown
        ? 'The mail server is up. Waiting mail goes out on its next retry.'
        : 'The mail server is down.',
      () => callDesk('setMailServerDown', { isDown: !isDown }),
    );
  }

  return (
    <Panel title="Mail" action={action}>
      <p className="hint">
        {messages.length === 0 ? 'No mail yet for' : 'The latest mail to'}{' '}
        {address}.
      </p>
      {messages
        .slice(-MAX_MESSAGE_COUNT)
        .reverse()
        .map(({ id, subject, text }) => (
          <details key={id}>
            <summary>{subject}</summary>
            <p className="mail-text">{text}</p>
          </details>
        ))}
      <div className="row">
        <button
          className={isDown ? undefined : 'destructive'}
          onClick={handleToggleOutage}
        >
          {isDown ? 'Start mail server' : 'Stop mail server'}
        </button>
      </div>
    </Panel>
  );
}
