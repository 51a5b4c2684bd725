import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { getMonth } from '../../../domain/calendar';
import type { AnnotationIndex } from '../../../domain/history/annotations';
import type { Digest, HistoryRow } from '../../../domain/history/digest';
import {
  type AccountIndex,
  hasCountedRows,
  sortRowsNewestFirst,
} from '../../../domain/history/rows';
import {
  EMPTY_FILTER,
  type HistoryFilter,
  isFilterActive,
  searchHistory,
} from '../../../domain/history/search';
import { useStoreDispatch } from '../../store';
import {
  omitPartialMonth,
  useAllDigestsQuery,
  useRecentDigestsQuery,
} from '../../store/queries/digests';
import { type QueuedEdit, useEditQueue } from '../../store/queries/editQueue';
import { requestFullHistory } from '../../store/slices/history';
import { deriveLoadable } from '../../utils/loadable';
import { usePortfolio } from '../accounts/usePortfolio';
import { useAnnotations } from './useAnnotations';

/** Rows, newest first, with what is needed to show or export them. */
export interface TransactionResults {
  rows: readonly HistoryRow[];
  accounts: AccountIndex;
  annotations: AnnotationIndex;
  pendingEdits: readonly QueuedEdit[];
}

function isInScope(digest: Digest, accountId: string | undefined): boolean {
  return accountId === undefined || digest.accountId === accountId;
}

/** Searches one account, or every account if `accountId` is undefined. */
export function useTransactionSearch(accountId: string | undefined) {
  const dispatch = useStoreDispatch();
  const portfolio = usePortfolio();
  const annotationsQuery = useAnnotations();
  // Deferred, so that saving an edit does not wait for a search of every row.
  const annotations = useDeferredValue(annotationsQuery.data);
  const pendingEdits = useDeferredValue(useEditQueue().pendingEdits);
  const recentHistory = useRecentDigestsQuery();
  const fullHistory = useAllDigestsQuery();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [hasReachedEnd, setHasReachedEnd] = useState(false);

  // Offline, a partial month is better than none; the list's footer explains it.
  const recentDigests = useMemo(
    () =>
      fullHistory.isPaused
        ? recentHistory.data
        : recentHistory.data && omitPartialMonth(recentHistory.data),
    [recentHistory.data, fullHistory.isPaused],
  );
  const isFiltered = isFilterActive(filter);
  // An empty list never reports reaching its end.
  const hasNoRecentRows =
    recentDigests?.some(
      digest => isInScope(digest, accountId) && hasCountedRows(digest),
    ) === false;
  // The oldest recent month may be partial, so only later months are complete.
  const oldestRecentMonth = recentHistory.data?.at(-1)?.month;
  const isRangeRecent =
    filter.from !== null &&
    oldestRecentMonth !== undefined &&
    getMonth(filter.from) > oldestRecentMonth;
  const needsFullHistory =
    !isRangeRecent && (isFiltered || hasReachedEnd || hasNoRecentRows);
  const digests = (needsFullHistory && fullHistory.data) || recentDigests;
  const accounts = portfolio.data?.accountsById;

  useEffect(() => {
    if (needsFullHistory) {
      dispatch(requestFullHistory());
    }
  }, [needsFullHistory, dispatch]);

  const results = useMemo((): TransactionResults | undefined => {
    if (!digests || !accounts || !annotations) {
      return undefined;
    }
    const matches = searchHistory(
      digests.filter(digest => isInScope(digest, accountId)),
      annotations,
      filter,
      accounts,
    );
    return {
      rows: sortRowsNewestFirst(matches),
      accounts,
      annotations,
      pendingEdits,
    };
  }, [digests, accounts, annotations, pendingEdits, accountId, filter]);

  return {
    filter,
    isFiltered,
    updateFilter: (changes: Partial<HistoryFilter>) =>
      setFilter(current => ({ ...current, ...changes })),
    results: deriveLoadable(results, [
      portfolio,
      annotationsQuery,
      recentHistory,
    ]),
    fullHistory,
    /** False while `results` cover only the recent history. */
    isComplete:
      isRangeRecent || (digests !== undefined && digests === fullHistory.data),
    prefetchFullHistory: () => dispatch(requestFullHistory()),
    includeOlderRows: () => setHasReachedEnd(true),
  };
}

export type TransactionSearch = ReturnType<typeof useTransactionSearch>;
