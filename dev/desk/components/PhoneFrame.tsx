import type { Ref, SyntheticEvent } from 'react';
import type { DeviceControls } from '../../browser/deviceControls';

interface PhoneFrameProps {
  ref: Ref<HTMLIFrameElement>;
  onLoad(controls: DeviceControls | null): void;
}

/** The iframe keeps the app's modals and window size inside the phone. */
export function PhoneFrame({ ref, onLoad }: PhoneFrameProps) {
  function handleLoad(event: SyntheticEvent<HTMLIFrameElement>) {
    onLoad(event.currentTarget.contentWindow?.deviceControls ?? null);
  }

  return (
    <div className="phone">
      <iframe ref={ref} title="Phone" src="/phone.html" onLoad={handleLoad} />
    </div>
  );
}
