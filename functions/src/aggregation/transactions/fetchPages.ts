import type { AggregationProvider } from '../provider';
import { callProvider } from '../providerClient';
import type {
  TransactionPage,
  TransactionPageRequest,
} from '../providerTransactions';

const MAX_PAGE_COUNT = 1000;

/** Gathers every page of one update, so that a failed page applies nothing. */
export async function fetchPages(
  provider: AggregationProvider,
  request: TransactionPageRequest,
  beforeRequest: () => Promise<void>,
): Promise<TransactionPage[] | 'notReady' | 'cursorExpired'> {
  const pages: TransactionPage[] = [];
  let { cursor } = request;
  while (pages.length < MAX_PAGE_COUNT) {
    await beforeRequest();
    const page = await callProvider(() =>
      provider.listTransactions({ ...request, cursor }),
    );
    if (page.type === 'notReady' || page.type === 'cursorExpired') {
      return page.type;
    }
    pages.push(page);
    if (!page.hasMore) {
      return pages;
    }
    if (page.nextCursor === null || page.nextCursor === cursor) {
      throw new RangeError('nextCursor must advance while hasMore is true');
    }
    cursor = page.nextCursor;
  }
  throw new RangeError(`listTransactions exceeded ${MAX_PAGE_COUNT} pages`);
}
