import intersection from 'lodash/intersection';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import { generateHousehold } from '../../../test/fakes/households';
import { addDays, calendarDateSchema } from '../../calendar';
import { detectSeries } from './detectSeries';

const HOUSEHOLD_COUNT = 15;

function scoreHousehold(seed: number, monthCount: number) {
  const today = addDays(calendarDateSchema.parse('2026-01-01'), seed * 17);
  const { rows, expectedSeries } = generateHousehold(seed, {
    today,
    monthCount,
    jitterDays: 3,
    amountSpreadPercent: 30,
  });
  const detectedSeries = detectSeries(rows, today);
  const correctSeries = expectedSeries.filter(expected =>
    detectedSeries.some(
      detected =>
        detected.cadence === expected.cadence &&
        intersection(detected.rows, expected.rows).length >
          Math.max(detected.rows.length, expected.rows.length) / 2,
    ),
  );
  return {
    correctCount: correctSeries.length,
    detectedCount: detectedSeries.length,
    expectedCount: expectedSeries.length,
  };
}

test.each([4, 6, 25])(
  'has 95%% precision and 90%% recall on %i months of history',
  monthCount => {
    const scores = range(1, HOUSEHOLD_COUNT + 1).map(seed =>
      scoreHousehold(seed, monthCount),
    );
    const correctCount = sumBy(scores, 'correctCount');

    expect(
      correctCount / sumBy(scores, 'detectedCount'),
    ).toBeGreaterThanOrEqual(0.95);
    expect(
      correctCount / sumBy(scores, 'expectedCount'),
    ).toBeGreaterThanOrEqual(0.9);
  },
);
