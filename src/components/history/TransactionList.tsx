import {
  FlashList,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import { type ReactElement, type Ref, useMemo, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { formatDayHeading } from '../../../domain/calendarText';
import { EMPTY_ANNOTATION } from '../../../domain/history/annotations';
import type { HistoryRow } from '../../../domain/history/digest';
import { cornerRadius, PAGE_PADDING } from '../../constants/theme';
import { useRefresh } from '../../hooks/accounts/useRefresh';
import type { TransactionResults } from '../../hooks/history/useTransactionSearch';
import { useHasElapsed } from '../../hooks/useHasElapsed';
import { createStylesHook } from '../../hooks/useTheme';
import { useToday } from '../../hooks/useToday';
import { SectionCaption } from '../common/SectionCaption';
import { TransactionRow } from './TransactionRow';

interface Props {
  results: TransactionResults;
  showsAccounts: boolean;
  footer?: ReactElement;
  onEndReached?(): void;
  ref?: Ref<FlashListRef<HistoryRow>>;
}

/** FlashList lays out every item that it is given, so rows arrive in pages. */
const PAGE_SIZE = 100;

/** About a screenful. The default of two takes a layout pass for each pair. */
const FIRST_DRAW_OPTIONS = { initialDrawBatchSize: 8 };

/** Rows within this distance of the viewport render after the visible ones. */
const OVERSCAN_DISTANCE = 250;
const OVERSCAN_DELAY_MS = 100;

export function TransactionList({
  results,
  showsAccounts,
  footer,
  onEndReached,
  ref,
}: Props) {
  const { rows, accounts, annotations, pendingEdits } = results;
  const styles = useStyles();
  const today = useToday();
  const refresh = useRefresh();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const visibleRows = useMemo(
    () => rows.slice(0, visibleCount),
    [rows, visibleCount],
  );
  const isLastPage = visibleRows.length === rows.length;
  const isOverscanEnabled = useHasElapsed(OVERSCAN_DELAY_MS);

  function handleEndReached() {
    setVisibleCount(visibleRows.length + PAGE_SIZE);
    if (isLastPage) {
      onEndReached?.();
    }
  }

  function renderRow({ item: row, index }: ListRenderItemInfo<HistoryRow>) {
    const account = accounts.get(row.accountId);
    const isFirstOfDay = rows[index - 1]?.date !== row.date;
    const isLastOfDay = rows[index + 1]?.date !== row.date;
    return (
      <View style={styles.item}>
        {isFirstOfDay && (
          <View style={styles.dayHeading}>
            <SectionCaption title={formatDayHeading(row.date, today)} />
          </View>
        )}
        <View
          style={[
            styles.card,
            isFirstOfDay && styles.cardTop,
            isLastOfDay && styles.cardBottom,
          ]}
        >
          {!isFirstOfDay && <View style={styles.divider} />}
          {account && (
            <TransactionRow
              row={row}
              account={account}
              annotation={annotations.get(row.id) ?? EMPTY_ANNOTATION}
              showsAccount={showsAccounts}
              hasQueuedEdit={pendingEdits.some(
                edit => edit.transactionId === row.id,
              )}
            />
          )}
        </View>
      </View>
    );
  }

  return (
    <FlashList
      ref={ref}
      data={visibleRows}
      renderItem={renderRow}
      keyExtractor={row => row.id}
      ListFooterComponent={
        <View style={styles.footer}>{isLastPage && footer}</View>
      }
      onEndReached={handleEndReached}
      drawDistance={isOverscanEnabled ? OVERSCAN_DISTANCE : 0}
      overrideProps={FIRST_DRAW_OPTIONS}
      onEndReachedThreshold={2}
      refreshing={refresh.isRefreshing}
      onRefresh={refresh.startRefresh}
      // New rows must appear at the top instead of scrolling out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
    />
  );
}

const useStyles = createStylesHook(palette => ({
  item: { paddingHorizontal: PAGE_PADDING },
  dayHeading: { paddingTop: 14, paddingBottom: 8 },
  card: { backgroundColor: palette.card },
  cardTop: {
    borderTopLeftRadius: cornerRadius.card,
    borderTopRightRadius: cornerRadius.card,
  },
  cardBottom: {
    borderBottomLeftRadius: cornerRadius.card,
    borderBottomRightRadius: cornerRadius.card,
  },
  divider: { height: 1, marginLeft: 14, backgroundColor: palette.divider },
  footer: { padding: PAGE_PADDING },
}));
