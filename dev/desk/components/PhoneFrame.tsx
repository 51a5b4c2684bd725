import type { SyntheticEvent } from 'react';
import type { DeviceControls } from '../../browser/deviceControls';

interface PhoneFrameProps {
  onLoad(controls: DeviceControls | null): void;
}

/** The iframe keeps the app's modals and window size inside the phone. */
export function PhoneFrame({ onLoad }: PhoneFrameProps) {
  function handleLoad(event: SyntheticEvent<HTMLIFrameElement>) {
    onLoad(event.currentTarget.contentWindow?.deviceControls ?? null);
  }

  return (
    <div className="phone">
      <iframe title="Phone" src="/phone.html" onLoad={handleLoad} />
    </div>
  );
}
