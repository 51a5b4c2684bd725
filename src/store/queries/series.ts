import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import groupBy from 'lodash/groupBy';
import type { CalendarDate } from '../../../domain/calendar';
import type { Digest } from '../../../domain/history/digest';
import { getDigestRevision } from '../../../domain/history/digestCache';
import { listCountedRows } from '../../../domain/history/rows';
import { detectSeries } from '../../../domain/outlook/recurring/detectSeries';
import type { RecurringSeries } from '../../../domain/outlook/series';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop';

const COMPUTED_QUERY_OPTIONS = {
  networkMode: 'always',
  staleTime: Infinity,
  structuralSharing: false,
} as const;

function getRevisionKey(digests: readonly Digest[]): string {
  return digests.map(getDigestRevision).join();
}

function getAccountSeriesOptions(
  digests: readonly Digest[],
  today: CalendarDate,
) {
  return {
    ...COMPUTED_QUERY_OPTIONS,
    queryKey: ['accountSeries', today, getRevisionKey(digests)],
    async queryFn() {
      await yieldToEventLoop();
      const rows = listCountedRows(digests);
      await yieldToEventLoop();
      return detectSeries(rows, today);
    },
  };
}

/** Detects one account at a time, and reuses the result of an unchanged one. */
export function useSeriesQuery(
  digests: readonly Digest[] | undefined,
  today: CalendarDate,
) {
  return useQuery({
    ...COMPUTED_QUERY_OPTIONS,
    queryKey: ['series', today, digests && getRevisionKey(digests)],
    queryFn: digests
      ? async ({ client }) => {
          const series: RecurringSeries[] = [];
          for (const accountDigests of Object.values(
            groupBy(digests, 'accountId'),
          )) {
            series.push(
              ...(await client.fetchQuery(
                getAccountSeriesOptions(accountDigests, today),
              )),
            );
          }
          return series;
        }
      : skipToken,
    placeholderData: keepPreviousData,
  });
}
