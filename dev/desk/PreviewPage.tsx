import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import type { DeviceControls } from '../browser/deviceControls';
import { BankDesk } from './BankDesk';
import { PhoneFrame } from './components/PhoneFrame';
import './styles/page.css';
import './styles/controls.css';

// The desk API is on loopback, so it works while the computer is offline.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchInterval: 3000 },
    mutations: { networkMode: 'always' },
  },
});

export function PreviewPage() {
  const phoneFrame = useRef<HTMLIFrameElement>(null);
  const [launchCount, setLaunchCount] = useState(0);
  const [deviceControls, setDeviceControls] = useState<DeviceControls | null>(
    null,
  );

  async function handleRestart() {
    await deviceControls?.setVisibility('active');
    // The Firestore emulator would keep the old page's listeners.
    await phoneFrame.current?.contentWindow?.closeListeners?.();
    setLaunchCount(count => count + 1);
  }

  return (
    <QueryClientProvider client={queryClient}>
      <PhoneFrame
        key={launchCount}
        ref={phoneFrame}
        onLoad={setDeviceControls}
      />
      <BankDesk deviceControls={deviceControls} onRestart={handleRestart} />
    </QueryClientProvider>
  );
}
