import union from 'lodash/union';
import Calendar from 'lucide-react-native/icons/calendar';
import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { CalendarDate } from '../../../domain/calendar';
import { formatDate } from '../../../domain/calendarText';
import {
  type AnnotationIndex,
  listTagsByUse,
} from '../../../domain/history/annotations';
import type { DateRange, HistoryFilter } from '../../../domain/history/search';
import { PAGE_PADDING } from '../../constants/theme';
import { useToday } from '../../hooks/useToday';
import { Chip } from '../common/Chip';
import { DateRangeSheet } from './DateRangeSheet';

interface Props {
  filter: HistoryFilter;
  annotations: AnnotationIndex | undefined;
  onChange(changes: Partial<HistoryFilter>): void;
}

function formatRange({ from, to }: DateRange, today: CalendarDate): string {
  if (from && to) {
    return `${formatDate(from, today)} – ${formatDate(to, today)}`;
  }
  if (from) {
    return `From ${formatDate(from, today)}`;
  }
  return to ? `Until ${formatDate(to, today)}` : 'Dates';
}

export function FilterChips({ filter, annotations, onChange }: Props) {
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const tags = useMemo(
    () => (annotations ? listTagsByUse(annotations) : []),
    [annotations],
  );
  const hasDates = filter.from !== null || filter.to !== null;

  function handleApplyRange(range: DateRange) {
    setIsSheetOpen(false);
    onChange(range);
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.chips}
      >
        <Chip
          label="All"
          isChecked={!hasDates && filter.tag === null}
          onPress={() => onChange({ tag: null, from: null, to: null })}
        />
        <Chip
          icon={Calendar}
          label={formatRange(filter, today)}
          isChecked={hasDates}
          onPress={() => setIsSheetOpen(true)}
        />
        {union(tags, filter.tag === null ? [] : [filter.tag]).map(tag => (
          <Chip
            key={tag}
            label={tag}
            isChecked={tag === filter.tag}
            onPress={() => onChange({ tag: tag === filter.tag ? null : tag })}
          />
        ))}
      </ScrollView>
      {isSheetOpen && (
        <DateRangeSheet
          initialRange={filter}
          onApply={handleApplyRange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 8, paddingHorizontal: PAGE_PADDING },
});
