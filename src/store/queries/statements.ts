import { useQuery } from '@tanstack/react-query';
import { statementSchema } from '../../../domain/statements';
import { useServices } from '../../services/ServicesContext';
import { createStatementCopies } from '../../services/storage/statementCopies';
import type { Loadable } from '../../types/loadable';
import { decodeBase64 } from '../../utils/base64';
import { logFailure, runInBackground } from '../../utils/errors';
import { useStoreSelector } from '..';
import { useCustomerScope } from '../customerScope';
import { selectIsOnline } from '../slices/connection';
import { useLiveQuery } from './liveQuery';

export function useStatementsQuery() {
  return useLiveQuery({
    name: 'statements',
    query: { collection: 'statements' },
    schema: statementSchema,
  });
}

/** Uses the stored copy if there is one, and otherwise downloads and stores it. */
export function useStatementPdfQuery(
  statementId: string,
): Loadable<Uint8Array> {
  const { backend, mediaStore } = useServices();
  const { outbox } = useCustomerScope();
  const copies = mediaStore && createStatementCopies(mediaStore, outbox);
  const isOnline = useStoreSelector(selectIsOnline);
  const query = useQuery({
    queryKey: ['statementPdf', statementId],
    async queryFn({ signal }) {
      const copy = await copies
        ?.readCopy(statementId)
        .catch(error => logFailure('readCopy', error));
      if (copy) {
        return copy;
      }
      const pdf = decodeBase64(
        (await backend.call('getStatementPdf', { statementId })).pdfBase64,
      );
      // Signing out aborts the query, and no copy may be stored after that.
      if (copies && !signal.aborted) {
        runInBackground('saveCopy', copies.saveCopy(statementId, pdf));
      }
      return pdf;
    },
    networkMode: 'always',
    refetchOnReconnect: true,
    staleTime: Infinity,
    gcTime: 0,
  });
  return { ...query, isPaused: query.isError && !isOnline };
}
