import range from 'lodash/range';
import { createRandomSource } from '../../../dev/seed/random';
import { createRow } from '../../../test/fakes/households';
import { addDays, calendarDateSchema } from '../../calendar';
import type { HistoryRow } from '../../history/digest';
import { idSchema } from '../../ids';
import { detectSeries } from './detectSeries';

const TENTHS = '01-10 02-10 03-10 04-10 05-10 06-10';

const toDate = (monthAndDay: string) =>
  calendarDateSchema.parse(`2026-${monthAndDay}`);

/** `dates` is a space-separated list of `MM-DD`; `amounts` is cycled. */
function createRows(dates: string, amounts = [-12_99]) {
  return dates
    .split(' ')
    .map((date, index) =>
      createRow(toDate(date), 'Acme', amounts[index % amounts.length] ?? 0),
    );
}

function createPurchases(count: number) {
  const drawInteger = createRandomSource(7);
  return range(count).map(() =>
    createRow(
      addDays(toDate('01-01'), drawInteger([0, 170])),
      'Acme',
      -drawInteger([5_00, 90_00]),
    ),
  );
}

function detectOn(today: string, ...rowLists: HistoryRow[][]) {
  const rows = rowLists
    .flat()
    .sort((left, right) => right.date.localeCompare(left.date));
  return detectSeries(rows, toDate(today));
}

describe('dates', () => {
  test.each([
    ['weekly', '05-26 06-02 06-09 06-16', '06-23 06-30 07-07 07-14'],
    ['everyTwoWeeks', '04-14 04-28 05-12 05-26 06-09', '06-23 07-07'],
    ['twiceMonthly', '04-01 04-15 05-01 05-15 06-01 06-15', '07-01 07-15'],
    ['monthly', TENTHS, '07-10'],
  ])('forecasts a %s series', (cadence, dates, expected) => {
    expect(detectOn('06-20', createRows(dates))).toMatchObject([
      { cadence, expectedDates: expected.split(' ').map(toDate) },
    ]);
  });

  test('forecasts a yearly series from two occurrences', () => {
    const lastYear = createRow(addDays(toDate('03-10'), -365), 'Acme', -12_99);
    expect(detectOn('06-20', [lastYear], createRows('03-10'))).toMatchObject([
      { cadence: 'yearly', expectedDates: ['2027-03-10'] },
    ]);
  });

  test.each([
    ['moves past a weekend', '01-12 02-10 03-10 04-10', '04-20', '05-11'],
    [
      'moves before a holiday',
      '01-16 02-19 03-19 04-17 05-19',
      '06-01',
      '06-18',
    ],
    [
      'follows the end of the month',
      '01-31 02-28 03-31 04-30',
      '05-10',
      '05-31',
    ],
    [
      'follows a 30-day cycle',
      '01-10 02-09 03-11 04-10 05-10 06-09 07-09 08-08',
      '08-20',
      '09-07',
    ],
    [
      'follows a changed due date',
      `${TENTHS} 07-22 08-22 09-22`,
      '10-01',
      '10-22',
    ],
    ['follows a small drift', `${TENTHS} 07-12 08-12 09-12`, '10-01', '10-12'],
    [
      'survives a missed month',
      '01-10 02-10 03-10 05-10 06-10',
      '06-20',
      '07-10',
    ],
    ['is today when late', TENTHS, '07-12', '07-12'],
    ['skips a bill that was paid early', `${TENTHS} 07-06`, '07-07', '08-10'],
    [
      'skips a bill that was paid nine days early',
      `${TENTHS} 07-01`,
      '07-07',
      '08-10',
    ],
  ])('the next date %s', (_, dates, today, expected) => {
    const nextDates = detectOn(today, createRows(dates)).map(
      series => series.expectedDates[0],
    );
    expect(nextDates).toEqual([toDate(expected)]);
  });

  test.each([
    ['pending', '08-10'],
    ['removed', '07-10'],
  ] as const)('after a %s row the next date is %s', (status, expected) => {
    const latestRows = createRows('07-09').map(row => ({ ...row, status }));
    expect(detectOn('07-09', createRows(TENTHS), latestRows)).toMatchObject([
      { expectedDates: [toDate(expected)] },
    ]);
  });

  test('drops a series that has stopped', () => {
    expect(detectOn('08-20', createRows(TENTHS))).toEqual([]);
  });
});

describe('amounts', () => {
  test('estimates a varying amount by its median', () => {
    const rows = createRows(
      TENTHS,
      [-100_00, -125_00, -110_00, -104_00, -120_00, -130_00],
    );
    expect(detectOn('06-20', rows)).toMatchObject([
      { usualAmount: -115_00, priceRise: null },
    ]);
  });

  test('reports a price rise', () => {
    expect(
      detectOn('07-20', createRows(TENTHS), createRows('07-10', [-15_49])),
    ).toMatchObject([
      {
        usualAmount: -15_49,
        priceRise: { from: 12_99, to: 15_49, date: '2026-07-10' },
      },
    ]);
  });

  test('does not forecast a bonus', () => {
    expect(
      detectOn(
        '07-20',
        createRows(TENTHS, [2000_00]),
        createRows('07-10', [3000_00]),
      ),
    ).toMatchObject([{ usualAmount: 2000_00, priceRise: null }]);
  });
});

describe('merchants', () => {
  test('ignores reference numbers', () => {
    const rows = createRows(TENTHS).map((row, index) => ({
      ...row,
      description: `Acme REF ${index}X${index * 977}`,
    }));
    expect(detectOn('06-20', rows)).toMatchObject([
      { name: 'Acme', rows: { length: 6 } },
    ]);
  });

  test('separates two plans at one merchant', () => {
    const secondPlan = createRows('01-25 02-25 03-25 04-25 05-25', [-10_99]);
    expect(detectOn('06-20', createRows(TENTHS), secondPlan)).toMatchObject([
      { cadence: 'monthly', usualAmount: -12_99 },
      { cadence: 'monthly', usualAmount: -10_99 },
    ]);
  });

  test('separates two plans at one price', () => {
    const secondPlan = createRows('01-18 02-18 03-18 04-18 05-18 06-18');
    const dates = detectOn('06-20', createRows(TENTHS), secondPlan).flatMap(
      series => series.expectedDates,
    );
    expect(dates.sort()).toEqual(['2026-07-10', '2026-07-18']);
  });

  test('ignores frequent shopping', () => {
    expect(detectOn('06-20', createPurchases(60))).toEqual([]);
  });

  test('ignores a weekly grocery trip', () => {
    const rows = createRows(
      '05-09 05-16 05-23 05-30 06-06 06-13',
      [-62_10, -141_75, -98_03, -120_40, -77_18],
    );
    expect(detectOn('06-19', rows)).toEqual([]);
  });

  test('finds a subscription among purchases at its merchant', () => {
    expect(
      detectOn('06-20', createRows(TENTHS), createPurchases(60)),
    ).toMatchObject([{ usualAmount: -12_99, rows: { length: 6 } }]);
  });
});

describe('ids', () => {
  const rows = createRows(TENTHS);
  const id = detectOn('06-20', rows)[0]?.id;

  test('are short document ids', () => {
    expect(idSchema.max(60).safeParse(id).success).toBe(true);
  });

  test.each([
    ['a new row', [...rows, ...createRows('07-10')]],
    ['a price rise', [...rows, ...createRows('07-10', [-15_49])]],
    ['the loss of old rows', rows.slice(2)],
    ['a second plan', [...rows, ...createRows('05-03 06-03 07-03', [-2_99])]],
  ])('survive %s', (_, laterRows) => {
    expect(detectOn('07-12', laterRows)[0]?.id).toBe(id);
  });

  test('differ between accounts', () => {
    const savingsRows = rows.map(row => ({ ...row, accountId: 'savings' }));
    expect(detectOn('06-20', savingsRows)).toEqual([
      expect.not.objectContaining({ id }),
    ]);
  });
});
