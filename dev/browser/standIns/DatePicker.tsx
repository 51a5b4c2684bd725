import { type SyntheticEvent, useState } from 'react';
import { createPortal } from 'react-dom';
import { calendarDateSchema } from '../../../domain/calendar';
import type { DatePickerProps } from '../../../src/services/deviceServices';

// A modal dialog makes the rest of the page inert, which also suspends the
// focus trap of an enclosing React Native `Modal`.
function openDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export function DatePicker({
  title,
  initialDate,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const [value, setValue] = useState<string>(initialDate);

  function handleSubmit(event: SyntheticEvent) {
    event.preventDefault();
    onConfirm(calendarDateSchema.parse(value));
  }

  return createPortal(
    <dialog
      ref={openDialog}
      className="system-dialog"
      onClose={() => onCancel()}
      // React bubbles a portal's events to the pressables that enclose it.
      onClick={event => event.stopPropagation()}
    >
      <form onSubmit={handleSubmit}>
        <h2>{title}</h2>
        <input
          type="date"
          aria-label={title}
          required
          min={minimumDate}
          max={maximumDate ?? '9999-12-31'}
          value={value}
          onChange={event => setValue(event.target.value)}
        />
        <button type="submit">Confirm</button>
        <button type="button" onClick={() => onCancel()}>
          Cancel
        </button>
      </form>
    </dialog>,
    document.body,
  );
}
