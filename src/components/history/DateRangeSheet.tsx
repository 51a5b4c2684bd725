import { useState } from 'react';
import { listDatePresets } from '../../../domain/history/datePresets';
import type { DateRange } from '../../../domain/history/search';
import { useToday } from '../../hooks/useToday';
import { ActionButton } from '../common/ActionButton';
import { BottomSheet } from '../common/BottomSheet';
import { Chip, ChipGroup } from '../common/Chip';
import { DateField } from '../common/DateField';

interface Props {
  initialRange: DateRange;
  onApply(range: DateRange): void;
  onClose(): void;
}

export function DateRangeSheet({ initialRange, onApply, onClose }: Props) {
  const today = useToday();
  const [from, setFrom] = useState(initialRange.from);
  const [to, setTo] = useState(initialRange.to);
  return (
    <BottomSheet title="Filter by date" onClose={onClose}>
      <ChipGroup>
        {listDatePresets(today).map(({ label, range }) => (
          <Chip
            key={label}
            label={label}
            isChecked={range.from === from && range.to === to}
            onPress={() => onApply(range)}
          />
        ))}
      </ChipGroup>
      <DateField
        label="From"
        placeholder="Any date"
        value={from}
        maximumDate={to ?? undefined}
        onChange={setFrom}
      />
      <DateField
        label="To"
        placeholder="Any date"
        value={to}
        minimumDate={from ?? undefined}
        onChange={setTo}
      />
      <ActionButton label="Apply" onPress={() => onApply({ from, to })} />
      <ActionButton
        variant="text"
        label="Clear dates"
        onPress={() => onApply({ from: null, to: null })}
      />
    </BottomSheet>
  );
}
