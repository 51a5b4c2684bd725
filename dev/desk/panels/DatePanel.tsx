import type { CalendarDate } from '../../../domain/calendar';
import { Panel } from '../components/Panel';
import { callDesk } from '../deskClient';
import { useDeskAction } from '../useDeskAction';

interface DatePanelProps {
  today: CalendarDate;
  onRestart(): Promise<void>;
}

const DATE_STEPS = [
  { label: '+1 day', dayCount: 1 },
  { label: '+7 days', dayCount: 7 },
  { label: '+30 days', dayCount: 30 },
];

const dateFormat = new Intl.DateTimeFormat('en-US', {
  dateStyle: 'full',
  timeZone: 'UTC',
});

export function DatePanel({ today, onRestart }: DatePanelProps) {
  const action = useDeskAction();

  function handleAdvance(dayCount: number) {
    action.runTask(
      'The date moved on, the jobs ran and the app restarted.',
      async () => {
        await callDesk('advanceDate', { dayCount });
        // A running app asks for the bank's date only when the day is due to end.
        await onRestart();
      },
    );
  }

  function handleRunJobs() {
    action.runTask('The jobs ran.', () => callDesk('runJobs', {}));
  }

  return (
    <Panel title="Bank date" action={action}>
      <h3>
        <time dateTime={today}>{dateFormat.format(new Date(today))}</time>
      </h3>
      <div className="row">
        {DATE_STEPS.map(({ label, dayCount }) => (
          <button key={label} onClick={() => handleAdvance(dayCount)}>
            {label}
          </button>
        ))}
        <button onClick={handleRunJobs}>Run jobs</button>
      </div>
    </Panel>
  );
}
