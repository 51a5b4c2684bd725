import { useEffect, useEffectEvent } from 'react';
import { z } from 'zod';
import { useServices } from '../../services/ServicesContext';
import { logFailure } from '../../utils/errors';
import { useCustomerScope } from '../customerScope';
import type { SnapshotQueryOptions } from './snapshotQuery';

/** Consumers with an equal `name` share one listener. */
export function useDocumentListener<Document>(
  { name, query, schema, isEnabled = true }: SnapshotQueryOptions<Document>,
  onDocuments: (documents: Document[]) => void,
): void {
  const { backend } = useServices();
  const { userId, listenerPool } = useCustomerScope();

  const openListener = useEffectEvent(() =>
    backend.watchDocuments(
      { ...query, userId },
      documents => {
        const result = z.array(schema).safeParse(documents);
        if (result.success) {
          onDocuments(result.data);
        } else {
          logFailure('parseDocuments', result.error);
        }
      },
      // The listener retries by itself; the query reports a failed first read.
      error => logFailure('watchDocuments', error),
    ),
  );

  useEffect(
    () =>
      isEnabled ? listenerPool.acquire(name, () => openListener()) : undefined,
    [listenerPool, name, isEnabled],
  );
}
