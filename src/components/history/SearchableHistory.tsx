import type { FlashListRef } from '@shopify/flash-list';
import Receipt from 'lucide-react-native/icons/receipt';
import Search from 'lucide-react-native/icons/search';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { HistoryRow } from '../../../domain/history/digest';
import {
  EMPTY_FILTER,
  type HistoryFilter,
} from '../../../domain/history/search';
import { PAGE_PADDING } from '../../constants/theme';
import type { TransactionSearch } from '../../hooks/history/useTransactionSearch';
import { EmptyState } from '../common/EmptyState';
import { LoadableContent } from '../common/LoadableContent';
import { SearchField } from '../common/SearchField';
import { FilterChips } from './FilterChips';
import { OlderHistoryStatus } from './OlderHistoryStatus';
import { ResultSummary } from './ResultSummary';
import { TransactionList } from './TransactionList';

interface Props {
  search: TransactionSearch;
  isAcrossAccounts?: boolean;
}

const MAX_SEARCH_LENGTH = 200;

function ListFooter({ search }: Pick<Props, 'search'>) {
  if (!search.isComplete) {
    return <OlderHistoryStatus fullHistory={search.fullHistory} />;
  }
  if (search.results.data?.rows.length) {
    return null;
  }
  return search.isFiltered ? (
    <EmptyState
      icon={Search}
      title="No matches"
      message="Try fewer words, or other dates."
      action={{
        label: 'Clear search',
        onPress: () => search.updateFilter(EMPTY_FILTER),
      }}
    />
  ) : (
    <EmptyState
      icon={Receipt}
      title="No transactions yet"
      message="New activity will appear here."
    />
  );
}

export function SearchableHistory({ search, isAcrossAccounts = false }: Props) {
  const list = useRef<FlashListRef<HistoryRow>>(null);

  function handleFilterChange(changes: Partial<HistoryFilter>) {
    list.current?.scrollToTop({ animated: false });
    search.updateFilter(changes);
  }

  return (
    <>
      <View style={styles.searchField}>
        <SearchField
          label="Search transactions"
          placeholder="Name, note, tag or amount"
          autoFocus={isAcrossAccounts}
          maxLength={MAX_SEARCH_LENGTH}
          value={search.filter.text}
          onChangeText={text => handleFilterChange({ text })}
          onFocus={search.prefetchFullHistory}
        />
      </View>
      <FilterChips
        filter={search.filter}
        annotations={search.results.data?.annotations}
        onChange={handleFilterChange}
      />
      <LoadableContent source={search.results} subject="your transactions">
        {results => (
          <>
            {search.isFiltered && search.isComplete && (
              <ResultSummary results={results} />
            )}
            <TransactionList
              ref={list}
              results={results}
              showsAccounts={isAcrossAccounts}
              footer={<ListFooter search={search} />}
              onEndReached={search.includeOlderRows}
            />
          </>
        )}
      </LoadableContent>
    </>
  );
}

const styles = StyleSheet.create({
  searchField: {
    paddingHorizontal: PAGE_PADDING,
    paddingTop: 14,
    paddingBottom: 4,
  },
});
