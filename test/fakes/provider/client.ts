import {
  type AggregationProvider,
  ProviderError,
} from '../../../functions/src/aggregation/provider';
import type { FakeProviderControls } from './controls';
import { verifyWebhook } from './webhooks';

/** The HTTP status of a response whose body is a `ProviderError`. */
export const PROVIDER_ERROR_STATUS = 422;

function createRemoteMethod(baseUrl: string, name: string) {
  return async <Result>(body: unknown): Promise<Result> => {
    const response = await fetch(new URL(`/api/${name}`, baseUrl), {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (response.status === PROVIDER_ERROR_STATUS) {
      const { code, retryAfterMs } = (await response.json()) as ProviderError;
      throw new ProviderError(code, retryAfterMs);
    }
    if (!response.ok) {
      throw new Error(`${name} failed with HTTP status ${response.status}`);
    }
    const { result } = (await response.json()) as { result: Result };
    return result;
  };
}

export function createFakeProviderClient(baseUrl: string): AggregationProvider {
  return {
    searchInstitutions: createRemoteMethod(baseUrl, 'searchInstitutions'),
    startLink: createRemoteMethod(baseUrl, 'startLink'),
    completeLink: createRemoteMethod(baseUrl, 'completeLink'),
    listAccounts: createRemoteMethod(baseUrl, 'listAccounts'),
    listTransactions: createRemoteMethod(baseUrl, 'listTransactions'),
    verifyWebhook,
    revokeAccess: createRemoteMethod(baseUrl, 'revokeAccess'),
  };
}

export function createFakeProviderControls(
  baseUrl: string,
): FakeProviderControls {
  return {
    setFailure: createRemoteMethod(baseUrl, 'setFailure'),
    setBalance: createRemoteMethod(baseUrl, 'setBalance'),
    closeAccount: createRemoteMethod(baseUrl, 'closeAccount'),
    reissueIds: createRemoteMethod(baseUrl, 'reissueIds'),
    expireLinkPages: createRemoteMethod(baseUrl, 'expireLinkPages'),
    setHistoryReady: createRemoteMethod(baseUrl, 'setHistoryReady'),
    sendWebhook: createRemoteMethod(baseUrl, 'sendWebhook'),
    getTransactions: createRemoteMethod(baseUrl, 'getTransactions'),
    addTransaction: createRemoteMethod(baseUrl, 'addTransaction'),
    postTransaction: createRemoteMethod(baseUrl, 'postTransaction'),
    editTransaction: createRemoteMethod(baseUrl, 'editTransaction'),
    removeTransaction: createRemoteMethod(baseUrl, 'removeTransaction'),
    replaceTransactions: createRemoteMethod(baseUrl, 'replaceTransactions'),
    restartHistory: createRemoteMethod(baseUrl, 'restartHistory'),
  };
}
