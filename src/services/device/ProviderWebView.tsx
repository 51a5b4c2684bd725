import { WebView } from 'react-native-webview';
import type { ProviderWebViewProps } from '../deviceServices';

// The library opens any URL outside `originWhitelist` in another app, without
// calling `onShouldStartLoadWithRequest`.
const ALL_ORIGINS = ['*'];

export function ProviderWebView({
  url,
  onShouldLoad,
  onOpenWindow,
  onLoad,
  onLoadError,
}: ProviderWebViewProps) {
  return (
    <WebView
      source={{ uri: url }}
      incognito
      allowFileAccess={false}
      allowsLinkPreview={false}
      mixedContentMode="never"
      originWhitelist={ALL_ORIGINS}
      // iOS also reports iframe loads. Android leaves `isTopFrame` undefined.
      onShouldStartLoadWithRequest={request =>
        request.isTopFrame === false || onShouldLoad(request.url)
      }
      onOpenWindow={event => onOpenWindow(event.nativeEvent.targetUrl)}
      onLoad={onLoad}
      onError={onLoadError}
      onHttpError={onLoadError}
      onContentProcessDidTerminate={onLoadError}
      onRenderProcessGone={onLoadError}
    />
  );
}
