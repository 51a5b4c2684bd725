import Calendar from 'lucide-react-native/icons/calendar';
import { useContext, useState } from 'react';
import type { CalendarDate } from '../../../domain/calendar';
import { formatDateWithWeekday } from '../../../domain/calendarText';
import { useToday } from '../../hooks/useToday';
import { useServices } from '../../services/ServicesContext';
import { IsBehindLockContext } from '../session/IsBehindLockContext';
import type { FieldFrameProps } from './FieldFrame';
import { PickerField } from './PickerField';

interface Props extends FieldFrameProps {
  value: CalendarDate | null;
  placeholder?: string;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  onChange(date: CalendarDate): void;
}

export function DateField({
  value,
  placeholder = 'Choose a date',
  minimumDate,
  maximumDate,
  onChange,
  ...frameProps
}: Props) {
  const { DatePicker } = useServices();
  const isBehindLock = useContext(IsBehindLockContext);
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);

  // The iOS picker shows a date in range, but confirms its initial date as given.
  function clampDate(date: CalendarDate): CalendarDate {
    if (minimumDate && date < minimumDate) {
      return minimumDate;
    }
    return maximumDate && date > maximumDate ? maximumDate : date;
  }

  function handleConfirm(date: CalendarDate) {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <>
      <PickerField
        icon={Calendar}
        valueText={
          value === today
            ? 'Today'
            : value && formatDateWithWeekday(value, today)
        }
        placeholder={placeholder}
        onPress={() => setIsOpen(true)}
        {...frameProps}
      />
      {isOpen && !isBehindLock && (
        <DatePicker
          title={frameProps.label}
          initialDate={clampDate(value ?? minimumDate ?? maximumDate ?? today)}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={handleConfirm}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
