interface SystemDialogOptions<Result> {
  title: string;
  message: string;
  resultsByLabel: Record<string, Result>;
}

export function createTextElement(tagName: string, text: string): HTMLElement {
  const element = document.createElement(tagName);
  element.textContent = text;
  return element;
}

/** Shows a dialog outside the app's tree. Resolves to null on Escape. */
export function showSystemDialog<Result>({
  title,
  message,
  resultsByLabel,
}: SystemDialogOptions<Result>): Promise<Result | null> {
  const dialog = document.createElement('dialog');
  dialog.className = 'system-dialog';
  dialog.ariaLabel = title;
  dialog.append(
    createTextElement('h2', title),
    createTextElement('p', message),
  );
  for (const label of Object.keys(resultsByLabel)) {
    const button = createTextElement('button', label);
    button.addEventListener('click', () => dialog.close(label));
    dialog.append(button);
  }
  document.body.append(dialog);
  dialog.showModal();

  return new Promise(resolve => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(resultsByLabel[dialog.returnValue] ?? null);
    });
  });
}
