import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { CallableResult } from '../../../domain/callables';
import type { LinkTarget } from '../../../domain/callables/linking';
import { isRefusal } from '../../../domain/refusals';
import { NoResponseError } from '../../services/backend';
import type { ProviderWebViewProps } from '../../services/deviceServices';
import { useServices } from '../../services/ServicesContext';
import { useStoreSelector } from '../../store';
import { useCallableMutation } from '../../store/queries/callableMutation';
import { selectIsForeground } from '../../store/slices/lock';
import { getErrorMessage } from '../../utils/errors';
import { classifyLinkNavigation } from '../../utils/linkNavigation';
import { showErrorToast } from '../../utils/toasts';

const PAGE_ERROR_MESSAGE =
  'The sign-in page didn’t load. Check your connection and try again.';

interface ProviderSignInOptions {
  target: LinkTarget;
  onLinked(result: CallableResult<'completeLink'>): void;
  onCancelled(): void;
}

/** After any other `error`, only a new link session can succeed. */
function canRetryCompletion(error: Error | null): boolean {
  return (
    error instanceof NoResponseError || isRefusal(error, 'providerUnavailable')
  );
}

export function useProviderSignIn({
  target,
  onLinked,
  onCancelled,
}: ProviderSignInOptions) {
  const { externalApps, webViewUrlPrefixes } = useServices();
  const isForeground = useStoreSelector(selectIsForeground);
  const start = useCallableMutation('startLink');
  const completion = useCallableMutation('completeLink');
  const [pageStatus, setPageStatus] = useState<'loading' | 'loaded' | 'failed'>(
    'loading',
  );
  const hasOpenedExternalApp = useRef(false);
  const linkSession = start.data;

  function startLink() {
    completion.reset();
    setPageStatus('loading');
    start.mutate(target);
  }

  /** Only the server knows whether the customer finished the provider's page. */
  function completeLink(onIncomplete?: () => void) {
    if (linkSession) {
      completion.mutate(
        { linkSessionId: linkSession.linkSessionId },
        {
          onSuccess: onLinked,
          onError: error =>
            isRefusal(error, 'linkIncomplete') && onIncomplete?.(),
        },
      );
    }
  }

  function openExternalApp(url: string) {
    hasOpenedExternalApp.current = true;
    externalApps.openUrl(url).catch(showErrorToast);
  }

  function handleShouldLoad(url: string): boolean {
    const action = classifyLinkNavigation(url, webViewUrlPrefixes);
    if (action === 'complete') {
      completeLink(onCancelled);
    } else if (action === 'openExternally') {
      openExternalApp(url);
    }
    return action === 'load';
  }

  const handleMount = useEffectEvent(startLink);
  useEffect(() => handleMount(), []);

  // A bank's own app may finish the link without redirecting to this page.
  const handleForeground = useEffectEvent(() => completeLink());
  useEffect(() => {
    if (isForeground && hasOpenedExternalApp.current) {
      handleForeground();
    }
  }, [isForeground]);

  const completionError = isRefusal(completion.error, 'linkIncomplete')
    ? null
    : completion.error;
  const requestError = start.error ?? completionError;
  const isUrlBlocked =
    linkSession &&
    classifyLinkNavigation(linkSession.url, webViewUrlPrefixes) !== 'load';
  const pageErrorMessage =
    pageStatus === 'failed' || isUrlBlocked ? PAGE_ERROR_MESSAGE : null;

  const webViewProps: ProviderWebViewProps | undefined = linkSession && {
    url: linkSession.url,
    onShouldLoad: handleShouldLoad,
    onOpenWindow: url => handleShouldLoad(url) && openExternalApp(url),
    // The load event also follows an HTTP error.
    onLoad: () =>
      setPageStatus(status => (status === 'failed' ? status : 'loaded')),
    onLoadError: () => setPageStatus('failed'),
  };

  return {
    webViewProps,
    errorMessage: requestError
      ? getErrorMessage(requestError)
      : pageErrorMessage,
    isLoadingPage: pageStatus === 'loading',
    isCompleting: completion.isPending || completion.isSuccess,
    retryLink: () =>
      canRetryCompletion(completionError)
        ? completeLink(startLink)
        : startLink(),
  };
}
