import { execFileSync } from 'node:child_process';
import { formatDayHeading } from './calendarText';

test.each([
  ['2027-01-08', 'Today'],
  ['2027-01-07', 'Yesterday'],
  ['2027-01-05', 'Tuesday, Jan 5'],
  ['2026-12-31', 'Thursday, Dec 31, 2026'],
])('the heading of %s is %s', (date, expected) => {
  expect(formatDayHeading(date, '2027-01-08')).toBe(expected);
});

// A child process, because Jest cannot change the time zone of a running test.
test.each(['Pacific/Honolulu', 'Asia/Tokyo'])(
  'a date does not shift in %s',
  timeZone => {
    const script =
      "require('./calendarText').formatDateWithWeekday('2027-03-01')";
    const output = execFileSync(
      process.execPath,
      ['--require', 'tsx/cjs', '--print', script],
      {
        cwd: __dirname,
        env: { ...process.env, TZ: timeZone },
        encoding: 'utf8',
      },
    );
    expect(output.trim()).toBe('Mon, Mar 1, 2027');
  },
);
