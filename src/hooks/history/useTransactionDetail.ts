import { useMemo } from 'react';
import {
  type AnnotationChange,
  EMPTY_ANNOTATION,
  listTagsByUse,
} from '../../../domain/history/annotations';
import type { HistoryRow } from '../../../domain/history/digest';
import { findCurrentRow } from '../../../domain/history/rows';
import {
  useAllDigestsQuery,
  useRecentDigestsQuery,
} from '../../store/queries/digests';
import { useEditQueue } from '../../store/queries/editQueue';
import { usePortfolio } from '../accounts/usePortfolio';
import { useAnnotations } from './useAnnotations';

export function useTransactionDetail(openedRow: HistoryRow) {
  const recentDigests = useRecentDigestsQuery().data;
  const digests = useAllDigestsQuery().data ?? recentDigests;
  const annotationsQuery = useAnnotations();
  const annotations = annotationsQuery.data;
  const { pendingEdits, enqueueEdit } = useEditQueue();
  const reference = {
    transactionId: openedRow.id,
    accountId: openedRow.accountId,
  };

  return {
    reference,
    row: useMemo(
      () => findCurrentRow(digests ?? [], openedRow) ?? openedRow,
      [digests, openedRow],
    ),
    account: usePortfolio().data?.accountsById.get(openedRow.accountId),
    annotationsQuery,
    annotation: annotations?.get(openedRow.id) ?? EMPTY_ANNOTATION,
    knownTags: useMemo(
      () => (annotations ? listTagsByUse(annotations) : []),
      [annotations],
    ),
    queuedEdits: pendingEdits.filter(
      edit => edit.transactionId === openedRow.id,
    ),
    saveChange: (change: AnnotationChange) => enqueueEdit(openedRow, change),
  };
}
