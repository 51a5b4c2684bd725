import range from 'lodash/range';
import { createRandomSource, type DrawInteger } from '../../dev/seed/random';
import { addDays, type CalendarDate } from '../../domain/calendar';
import type { HistoryRow } from '../../domain/history/digest';
import { toMinorUnits } from '../../domain/money';
import type { Cadence } from '../../domain/outlook/series';
import {
  listDueDates,
  SERIES_TEMPLATES,
  type SeriesTemplate,
  shiftToBusinessDay,
} from './householdsSeries';

interface HouseholdSettings {
  today: CalendarDate;
  monthCount: number;
  jitterDays: number;
  amountSpreadPercent: number;
}

interface Household {
  /** Newest first. */
  rows: HistoryRow[];
  /** The active series with three occurrences, or two if yearly. */
  expectedSeries: { cadence: Cadence; rows: HistoryRow[] }[];
}

interface Context extends HouseholdSettings {
  firstDate: CalendarDate;
  dayCount: number;
  drawInteger: DrawInteger;
}

const PURCHASES_PER_SERIES_ROW = 5;
const SHOPS = [
  'RIVERMART',
  ...[
    'ALDER',
    'HARBOR',
    'SUMMIT',
    'ELM',
    'LOTUS',
    'MILL',
    'PINE',
    'UNION',
  ].flatMap(prefix =>
    ['CAFE', 'FUEL', 'MARKET', 'BOOKS', 'GRILL', 'PHARMACY'].map(
      trade => `${prefix} ${trade}`,
    ),
  ),
];

export function createRow(
  date: CalendarDate,
  description: string,
  amount: number,
): HistoryRow {
  return {
    id: `${date}_${description.replace(/\W/g, '')}_${amount}`,
    accountId: 'checking',
    date,
    description,
    amount: toMinorUnits(amount),
    status: 'posted',
    kind: 'other',
  };
}

function generateSeries(
  { description, cadence, amount, hasVaryingAmount }: SeriesTemplate,
  context: Context,
) {
  const { today, firstDate, monthCount, dayCount, drawInteger } = context;
  const dueDates = listDueDates(cadence, firstDate, monthCount, drawInteger);
  const jitterDays = drawInteger([0, context.jitterDays]);
  const shiftDirection = jitterDays === 0 ? drawInteger([-1, 1]) : 0;
  const hasStopped = cadence !== 'yearly' && drawInteger([1, 8]) === 1;
  const lastDate = hasStopped ? addDays(today, -drawInteger([75, 200])) : today;
  const hasMiss = dueDates.length > 5 && drawInteger([1, 3]) === 1;
  const missedIndex = hasMiss ? drawInteger([1, dueDates.length - 1]) : null;
  // Two in three of these dates are in the future, so the price never rises.
  const priceRiseDate = addDays(firstDate, drawInteger([0, dayCount * 3]));
  const drawMarkupPercent = (date: CalendarDate) => {
    if (hasVaryingAmount) {
      return drawInteger([0, context.amountSpreadPercent * 100]) / 100;
    }
    return date >= priceRiseDate ? 15 : 0;
  };
  const rows = dueDates
    .filter((_, index) => index !== missedIndex)
    .map(date =>
      addDays(
        shiftToBusinessDay(date, shiftDirection),
        drawInteger([-jitterDays, jitterDays]),
      ),
    )
    .filter(date => date >= firstDate && date <= lastDate)
    .map(date =>
      createRow(
        date,
        `${description} ${drawInteger([1000, 999_999])}`,
        Math.round(amount * (1 + drawMarkupPercent(date) / 100)),
      ),
    );
  return { cadence, rows, hasStopped };
}

/** Visits follow a Zipf distribution, and cafes have a short price list. */
function generatePurchase({
  firstDate,
  dayCount,
  drawInteger,
}: Context): HistoryRow {
  const shop =
    SHOPS[Math.floor(SHOPS.length ** (drawInteger([0, 1000]) / 1000)) - 1];
  const cost = shop?.endsWith('CAFE')
    ? 75 * drawInteger([4, 11])
    : drawInteger([5_00, 120_00]);
  return createRow(
    addDays(firstDate, drawInteger([0, dayCount])),
    `${shop} #${drawInteger([100, 999])}`,
    -cost,
  );
}

function generateWeeklyShopping({
  today,
  firstDate,
  monthCount,
  drawInteger,
}: Context): HistoryRow[] {
  return listDueDates('weekly', firstDate, monthCount, drawInteger)
    .filter(date => date <= today)
    .map(date =>
      createRow(date, 'GREEN BASKET', -drawInteger([60_00, 160_00])),
    );
}

export function generateHousehold(
  seed: number,
  settings: HouseholdSettings,
): Household {
  const dayCount = Math.floor(settings.monthCount * 30.4);
  const context = {
    ...settings,
    dayCount,
    firstDate: addDays(settings.today, -dayCount),
    drawInteger: createRandomSource(seed),
  };
  const series = SERIES_TEMPLATES.map(template =>
    generateSeries(template, context),
  );
  const seriesRows = series.flatMap(({ rows }) => rows);
  const purchases = range(seriesRows.length * PURCHASES_PER_SERIES_ROW).map(
    () => generatePurchase(context),
  );
  return {
    rows: [
      ...seriesRows,
      ...purchases,
      ...generateWeeklyShopping(context),
    ].sort((left, right) => right.date.localeCompare(left.date)),
    expectedSeries: series.filter(
      ({ cadence, rows, hasStopped }) =>
        !hasStopped && rows.length >= (cadence === 'yearly' ? 2 : 3),
    ),
  };
}
