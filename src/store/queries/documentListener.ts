import { useEffect, useEffectEvent } from 'react';
import { z } from 'zod';
import type { DocumentQuery } from '../../services/backend';
import { useServices } from '../../services/ServicesContext';
import { logFailure } from '../../utils/errors';
import { useCustomerScope } from '../customerScope';

interface ListenerOptions<Document> {
  /** Consumers with equal names share one listener. */
  name: string;
  query: Omit<DocumentQuery, 'userId'>;
  schema: z.ZodType<Document>;
  isEnabled?: boolean;
}

export function useDocumentListener<Document>(
  { name, query, schema, isEnabled = true }: ListenerOptions<Document>,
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
