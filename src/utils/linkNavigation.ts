import { LINK_REDIRECT_URL } from '../../domain/callables/linking';

type NavigationAction = 'load' | 'complete' | 'openExternally' | 'block';

// Schemes that read local data, run script or send credentials in cleartext.
const BLOCKED_SCHEMES =
  /^(about|blob|content|data|file|ftp|http|intent|javascript):/i;
const APP_SCHEME = /^[a-z][a-z\d+.-]*:/i;

/** Decides what to do when the provider's page navigates to `url`. */
export function classifyLinkNavigation(
  url: string,
  allowedPrefixes: readonly string[],
): NavigationAction {
  if (url.startsWith(LINK_REDIRECT_URL)) {
    return 'complete';
  }
  if (allowedPrefixes.some(prefix => url.startsWith(prefix))) {
    return 'load';
  }
  return APP_SCHEME.test(url) && !BLOCKED_SCHEMES.test(url)
    ? 'openExternally'
    : 'block';
}
