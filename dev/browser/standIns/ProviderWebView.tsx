import { type CSSProperties, useEffect, useRef, useState } from 'react';
import { z } from 'zod';
import type { ProviderWebViewProps } from '../../../src/services/deviceServices';
import { getDeviceState } from '../deviceState';

// A cross-origin iframe hides its navigations, so the page reports them.
const navigationMessageSchema = z.object({
  type: z.literal('navigate'),
  url: z.string(),
});

const FRAME_STYLE: CSSProperties = { flex: 1, width: '100%', border: 0 };

function ProviderFrame({
  url,
  onShouldLoad,
  onLoad,
  onLoadError,
}: ProviderWebViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [currentUrl, setCurrentUrl] = useState(url);
  const [wasOfflineAtMount] = useState(getDeviceState().isOffline);

  useEffect(() => {
    function handleMessage(event: MessageEvent) {
      if (event.source !== frameRef.current?.contentWindow) {
        return;
      }
      const message = navigationMessageSchema.safeParse(event.data);
      if (message.success && onShouldLoad(message.data.url)) {
        setCurrentUrl(message.data.url);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onShouldLoad]);

  function handleLoad() {
    if (wasOfflineAtMount || getDeviceState().isOffline) {
      onLoadError();
    } else {
      onLoad();
    }
  }

  return (
    <iframe
      ref={frameRef}
      title="Institution sign-in"
      src={wasOfflineAtMount ? 'data:text/html,' : currentUrl}
      style={FRAME_STYLE}
      onLoad={handleLoad}
    />
  );
}

export function ProviderWebView(props: ProviderWebViewProps) {
  return <ProviderFrame key={props.url} {...props} />;
}
