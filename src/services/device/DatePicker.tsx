import { endOfDay } from 'date-fns/endOfDay';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useCallback } from 'react';
import { PlatformColor, StyleSheet, Text } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import {
  type CalendarDate,
  calendarDateSchema,
} from '../../../domain/calendar';
import type { DatePickerProps } from '../deviceServices';

function toCalendarDate(date: Date): CalendarDate {
  return calendarDateSchema.parse(formatISO(date, { representation: 'date' }));
}

/**
 * The native pickers work in the phone's time zone, as `parseISO` and
 * `formatISO` do. `new Date(calendarDate)` is in UTC and would shift the day.
 */
export function DatePicker({
  title,
  initialDate,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const renderHeader = useCallback(
    () => (
      <Text role="heading" style={styles.title}>
        {title}
      </Text>
    ),
    [title],
  );

  return (
    <DateTimePickerModal
      isVisible
      mode="date"
      date={parseISO(`${initialDate}T12:00`)}
      minimumDate={minimumDate && parseISO(minimumDate)}
      maximumDate={maximumDate && endOfDay(parseISO(maximumDate))}
      customHeaderIOS={renderHeader}
      onConfirm={date => onConfirm(toCalendarDate(date))}
      onCancel={onCancel}
    />
  );
}

const styles = StyleSheet.create({
  title: {
    paddingTop: 16,
    color: PlatformColor('secondaryLabel'),
    fontSize: 15,
    fontWeight: '600',
    textAlign: 'center',
  },
});
