import type { BrowserContext, Page } from '@playwright/test';

const CHANNEL_PATH = '/google.firestore.v1.Firestore/Listen/channel';

/**
 * The Firestore emulator queues messages for the channel of a page that is gone,
 * and slows down once that queue is full. This ends a page's channels when it
 * navigates; the returned function ends the rest.
 */
export function trackListenChannels(context: BrowserContext) {
  const pagesByTerminateUrl = new Map<string, Page>();

  async function terminateChannels(page?: Page): Promise<void> {
    const urls = [...pagesByTerminateUrl]
      .filter(([, owner]) => !page || owner === page)
      .map(([url]) => url);
    urls.forEach(url => pagesByTerminateUrl.delete(url));
    // A channel that the SDK has closed itself gives an error.
    await Promise.allSettled(
      urls.map(url =>
        fetch(url, { method: 'POST', signal: AbortSignal.timeout(2000) }),
      ),
    );
  }

  context.on('request', request => {
    const { origin, pathname, searchParams } = new URL(request.url());
    const channelId = searchParams.get('SID');
    if (pathname === CHANNEL_PATH && channelId) {
      const terminateUrl = `${origin}${pathname}?VER=8&RID=0&TYPE=terminate&SID=${encodeURIComponent(channelId)}`;
      pagesByTerminateUrl.set(terminateUrl, request.frame().page());
    } else if (request.isNavigationRequest() && pathname === '/phone.html') {
      terminateChannels(request.frame().page());
    }
  });

  return terminateChannels;
}
