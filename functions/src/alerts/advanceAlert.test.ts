import { DAY_MS } from '../../../domain/time';
import { advanceAlert, createAlertState } from './advanceAlert';

const THRESHOLD = 200;

/** Each event is `[balanceVersion, availableBalance, now]`. */
function listFiredBalances(events) {
  let state = createAlertState(null);
  return events.flatMap(([balanceVersion, availableBalance, now = 0]) => {
    const step = advanceAlert(state, {
      threshold: THRESHOLD,
      readings: [{ balanceVersion, availableBalance }],
      now,
    });
    state = step.state;
    return step.firedBalance ?? [];
  });
}

const HIGH = [1, 300];
const LOW = [2, 150];

test.each([
  ['fires on a crossing', [HIGH, LOW], [150]],
  ['does not fire at the threshold', [HIGH, [2, 200]], []],
  ['starts disarmed below the threshold', [LOW, [3, 100]], []],
  ['does not fire on an unknown balance', [HIGH, [2, null]], []],
  ['fires after an unknown balance', [HIGH, [2, null], [3, 10]], [10]],
  ['ignores a late crossing', [HIGH, [3, 300], LOW], []],
])('%s', (_name, events, expected) => {
  expect(listFiredBalances(events)).toEqual(expected);
});

describe('after firing', () => {
  const RECOVERY = [3, 200, DAY_MS];
  const NEXT_DAY_LOW = [4, 100, DAY_MS];

  test.each([
    ['stays disarmed while the balance is low', [NEXT_DAY_LOW], []],
    ['re-arms at the threshold', [RECOVERY, NEXT_DAY_LOW], [100]],
    ['re-arms on a late recovery', [NEXT_DAY_LOW, RECOVERY], [100]],
    ['does not re-arm on a repeated event', [HIGH, NEXT_DAY_LOW], []],
    ['does not re-arm on an unknown balance', [[3, null], NEXT_DAY_LOW], []],
  ])('%s', (_name, events, expected) => {
    expect(listFiredBalances([HIGH, LOW, ...events])).toEqual([
      150,
      ...expected,
    ]);
  });
});
