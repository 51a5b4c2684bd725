import Receipt from 'lucide-react-native/icons/receipt';
import type { HistoryRow } from '../../../domain/history/digest';
import { usePortfolio } from '../../hooks/accounts/usePortfolio';
import { useAnnotations } from '../../hooks/history/useAnnotations';
import { useEditQueue } from '../../store/queries/editQueue';
import { deriveLoadable } from '../../utils/loadable';
import { EmptyState } from '../common/EmptyState';
import { LoadableContent } from '../common/LoadableContent';
import { ResultSummary } from './ResultSummary';
import { TransactionList } from './TransactionList';

interface Props {
  /** Newest first. */
  rows: readonly HistoryRow[];
}

export function FixedTransactionList({ rows }: Props) {
  const portfolio = usePortfolio();
  const annotations = useAnnotations();
  const { pendingEdits } = useEditQueue();
  const loadedResults = portfolio.data &&
    annotations.data && {
      rows,
      pendingEdits,
      accounts: portfolio.data.accountsById,
      annotations: annotations.data,
    };

  if (rows.length === 0) {
    return (
      <EmptyState
        icon={Receipt}
        title="No transactions"
        message="There were none in this period."
      />
    );
  }
  return (
    <LoadableContent
      source={deriveLoadable(loadedResults, [portfolio, annotations])}
      subject="these transactions"
    >
      {results => (
        <>
          <ResultSummary results={results} />
          <TransactionList results={results} showsAccounts />
        </>
      )}
    </LoadableContent>
  );
}
