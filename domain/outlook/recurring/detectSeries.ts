import { type CalendarDate, toEpochDay } from '../../calendar';
import type { HistoryRow } from '../../history/digest';
import { getMerchantName } from '../../merchant';
import type { RecurringSeries } from '../series';
import { estimateNextAmount, findPriceRise } from './amounts';
import { listExpectedDates } from './expectedDates';
import { groupByMerchant } from './postings';
import { selectFits } from './selectFits';
import { createSeriesId, getPlanIndex } from './seriesId';

/** Finds the active series in one account's `rows`, which are newest first. */
export function detectSeries(
  rows: readonly HistoryRow[],
  today: CalendarDate,
): RecurringSeries[] {
  const todayEpochDay = toEpochDay(today);
  const historyStartEpochDay = toEpochDay(rows[rows.length - 1]?.date ?? today);
  return [...groupByMerchant(rows)].flatMap(([merchantKey, postings]) => {
    const fits = selectFits(postings);
    return fits.flatMap(fit => {
      const expectedDates = listExpectedDates(fit, todayEpochDay);
      const seriesRows = fit.postings.map(({ row }) => row).reverse();
      const [latestRow] = seriesRows;
      if (!expectedDates || !latestRow) {
        return [];
      }
      const { accountId, description } = latestRow;
      const { cadence } = fit.schedule;
      const planIndex = getPlanIndex(fit, fits, historyStartEpochDay);
      return {
        id: createSeriesId([accountId, merchantKey, cadence, planIndex]),
        accountId,
        name: getMerchantName(description),
        cadence,
        usualAmount: estimateNextAmount(fit.postings),
        priceRise: findPriceRise(fit.postings, todayEpochDay),
        expectedDates,
        rows: seriesRows,
      };
    });
  });
}
