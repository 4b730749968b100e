import { useState, type ReactElement } from 'react';
import type { DatePickerProps } from '../../../src/services/device';

function openDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export function DatePicker({
  title,
  value,
  minimumDate,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  const [date, setDate] = useState(value);
  return (
    <dialog
      ref={openDialog}
      className="stand-in"
      aria-label="Date picker stand-in"
      onCancel={onDismiss}
    >
      <form action={() => onSelect(date)}>
        <input
          required
          type="date"
          aria-label={title}
          min={minimumDate}
          value={date}
          onChange={(event) => setDate(event.target.value)}
        />
        <button type="submit">OK</button>
        <button type="button" onClick={onDismiss}>
          Cancel
        </button>
      </form>
    </dialog>
  );
}
