import { utf8ToBytes } from '@noble/hashes/utils.js';
import { useMutation } from '@tanstack/react-query';
import { CSV_HEADER, formatCsvRows } from '../../../domain/history/csv';
import { useServices } from '../../services/ServicesContext';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop';
import { useToday } from '../useToday';
import type { TransactionResults } from './useTransactionSearch';

const ROWS_PER_SLICE = 500;

async function buildCsv({
  rows,
  accounts,
  annotations,
}: TransactionResults): Promise<string> {
  const slices = [CSV_HEADER];
  for (let start = 0; start < rows.length; start += ROWS_PER_SLICE) {
    await yieldToEventLoop();
    slices.push(
      formatCsvRows(
        rows.slice(start, start + ROWS_PER_SLICE),
        accounts,
        annotations,
      ),
    );
  }
  return slices.join('');
}

export function useCsvExport() {
  const { fileSharer } = useServices();
  const today = useToday();
  return useMutation({
    mutationFn: async (results: TransactionResults) =>
      fileSharer.shareFile({
        name: `tributary-transactions-${today}.csv`,
        mimeType: 'text/csv',
        bytes: utf8ToBytes(await buildCsv(results)),
      }),
  });
}
