import type { LucideIcon } from 'lucide-react-native';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Clock from 'lucide-react-native/icons/clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Send from 'lucide-react-native/icons/send';
import type { HistoryRow } from '../../domain/history/digest';
import type { ColorRole } from '../constants/theme';

export const STATUS_LABELS: Record<HistoryRow['status'], string> = {
  posted: 'Posted',
  pending: 'Pending',
  removed: 'Removed',
};

const KINDS: Record<
  HistoryRow['kind'],
  { label: string; icon: LucideIcon } | undefined
> = {
  other: undefined,
  transfer: { label: 'Transfer', icon: ArrowLeftRight },
  payment: { label: 'Payment', icon: Send },
  checkDeposit: { label: 'Check deposit', icon: ScanLine },
  cardPurchase: { label: 'Debit card', icon: CreditCard },
};

export function getKindLabel({ kind }: HistoryRow): string | undefined {
  return KINDS[kind]?.label;
}

export function getRowIcon({ status, kind, amount }: HistoryRow): LucideIcon {
  if (status === 'pending') {
    return Clock;
  }
  return KINDS[kind]?.icon ?? (amount > 0 ? ArrowDownLeft : ArrowUpRight);
}

export function getAmountColor({ status, amount }: HistoryRow): ColorRole {
  if (status === 'removed') {
    return 'textMuted';
  }
  return amount > 0 ? 'success' : 'text';
}
