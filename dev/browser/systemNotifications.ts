import { createTextElement } from './systemDialog';

interface SystemNotificationOptions {
  id: string;
  title: string;
  body: string;
  onTap(): void;
}

const bannersById = new Map<string, HTMLElement>();

// A popover is in the top layer, above the app's sheets and lock screen.
const container = document.createElement('div');
container.className = 'system-notifications';
container.popover = 'manual';
container.ariaLive = 'polite';
document.body.append(container);
container.showPopover();

function removeBanner(id: string): void {
  bannersById.get(id)?.remove();
  bannersById.delete(id);
}

/** Shows a banner outside the app's tree. It replaces one with the same `id`. */
export function showSystemNotification({
  id,
  title,
  body,
  onTap,
}: SystemNotificationOptions): void {
  const openButton = document.createElement('button');
  openButton.dataset.testid = 'system-notification';
  openButton.append(
    createTextElement('strong', title),
    ' ',
    createTextElement('span', body),
  );
  openButton.addEventListener('click', onTap);

  const dismissButton = createTextElement('button', '×');
  dismissButton.className = 'dismiss';
  dismissButton.ariaLabel = 'Dismiss notification';

  const banner = document.createElement('div');
  banner.append(openButton, dismissButton);
  banner.addEventListener('click', () => removeBanner(id));

  removeBanner(id);
  bannersById.set(id, banner);
  container.prepend(banner);
}

export function clearSystemNotifications(): void {
  [...bannersById.keys()].forEach(removeBanner);
}
