import { type Backend, NoResponseError } from '../../../src/services/backend';
import { getDeviceState, type ReadFault } from '../deviceState';

const READ_CALLABLE_PATTERN = /^(find|get|list|search)/;

function getReadFault(operationName: string): ReadFault | null {
  const { isOffline, readFault, faultyReadNames } = getDeviceState();
  const isAffected = faultyReadNames?.includes(operationName) ?? true;
  return isAffected && !isOffline ? readFault : null;
}

function readUnlessFaulty<Result>(
  operationName: string,
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  switch (getReadFault(operationName)) {
    case 'pending':
      return new Promise(() => {});
    case 'rejected':
      return Promise.reject(new NoResponseError(operationName));
    case null:
      return sendRequest();
  }
}

/** Applies `deviceState.readFault`, which shows the loading and error states. */
export function withReadFaults(backend: Backend): Backend {
  return {
    ...backend,
    call: (name, request) =>
      READ_CALLABLE_PATTERN.test(name)
        ? readUnlessFaulty(name, () => backend.call(name, request))
        : backend.call(name, request),
    fetchDocuments: query =>
      readUnlessFaulty(query.collection, () => backend.fetchDocuments(query)),
    fetchDocumentsInBulk: query =>
      readUnlessFaulty(query.collection, () =>
        backend.fetchDocumentsInBulk(query),
      ),
    watchDocuments: (query, onDocuments, onError) =>
      backend.watchDocuments(
        query,
        documents => getReadFault(query.collection) ?? onDocuments(documents),
        onError,
      ),
  };
}
