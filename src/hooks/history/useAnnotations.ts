import { useMemo } from 'react';
import {
  type AnnotationContent,
  type AnnotationIndex,
  applyAnnotationChange,
  EMPTY_ANNOTATION,
} from '../../../domain/history/annotations';
import { useAnnotationsQuery } from '../../store/queries/annotations';
import { useEditQueue } from '../../store/queries/editQueue';
import type { Loadable } from '../../types/loadable';
import { deriveLoadable } from '../../utils/loadable';

/** The server's annotations with the queued edits applied, by transaction id. */
export function useAnnotations(): Loadable<AnnotationIndex> {
  const saved = useAnnotationsQuery();
  const { pendingEdits } = useEditQueue();
  const annotations = useMemo(() => {
    if (!saved.data) {
      return undefined;
    }
    const index = new Map<string, AnnotationContent>(
      saved.data.map(annotation => [annotation.id, annotation]),
    );
    for (const { transactionId, change } of pendingEdits) {
      index.set(
        transactionId,
        applyAnnotationChange(
          index.get(transactionId) ?? EMPTY_ANNOTATION,
          change,
        ),
      );
    }
    return index;
  }, [saved.data, pendingEdits]);
  return deriveLoadable(annotations, [saved]);
}
