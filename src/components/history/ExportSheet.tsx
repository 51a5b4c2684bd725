import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { formatCount } from '../../../domain/text';
import { useCsvExport } from '../../hooks/history/useCsvExport';
import type { TransactionSearch } from '../../hooks/history/useTransactionSearch';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { LoadableContent } from '../common/LoadableContent';
import { OlderHistoryStatus } from './OlderHistoryStatus';

interface Props {
  search: TransactionSearch;
  onClose(): void;
}

export function ExportSheet({ search, onClose }: Props) {
  const csvExport = useCsvExport();
  const results = search.isComplete ? search.results.data : undefined;
  return (
    <ConfirmSheet
      icon={FileSpreadsheet}
      title={`Export ${results ? formatCount(results.rows.length, 'transaction') : 'transactions'}`}
      message="You get a spreadsheet file of the current results, with your tags and notes."
      error={csvExport.error}
      confirm={{
        label: 'Export CSV',
        isBusy: csvExport.isPending,
        isDisabled: !results?.rows.length,
        onPress: () =>
          results && csvExport.mutate(results, { onSuccess: onClose }),
      }}
      onClose={onClose}
    >
      <LoadableContent source={search.results} subject="your transactions">
        {() =>
          !search.isComplete && (
            <OlderHistoryStatus fullHistory={search.fullHistory} />
          )
        }
      </LoadableContent>
    </ConfirmSheet>
  );
}
