import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import type { TransactionSearch } from '../../hooks/history/useTransactionSearch';
import { IconButton } from '../common/IconButton';
import { ExportSheet } from './ExportSheet';

interface Props {
  search: TransactionSearch;
}

export function ExportButton({ search }: Props) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handlePress() {
    search.includeOlderRows();
    setIsSheetOpen(true);
  }

  return (
    <>
      <IconButton icon={Share} label="Export" onPress={handlePress} />
      {isSheetOpen && (
        <ExportSheet search={search} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
