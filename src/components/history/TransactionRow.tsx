import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Paperclip from 'lucide-react-native/icons/paperclip';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { memo } from 'react';
import type { Account } from '../../../domain/accounts';
import type { AnnotationContent } from '../../../domain/history/annotations';
import type { HistoryRow } from '../../../domain/history/digest';
import { formatSignedMoney } from '../../../domain/money';
import { formatCount } from '../../../domain/text';
import { joinDetails } from '../../utils/detailText';
import {
  getAmountColor,
  getKindLabel,
  getRowIcon,
  STATUS_LABELS,
} from '../../utils/transactionDisplay';
import { Badge } from '../common/Badge';
import { Icon } from '../common/Icon';
import { MoneyRow } from '../common/MoneyRow';

interface Props {
  row: HistoryRow;
  account: Account;
  annotation: AnnotationContent;
  showsAccount: boolean;
  hasQueuedEdit: boolean;
}

const MAX_VISIBLE_TAGS = 2;

export const TransactionRow = memo(function TransactionRowContent({
  row,
  account,
  annotation,
  showsAccount,
  hasQueuedEdit,
}: Props) {
  const navigation = useNavigation();
  const { tags, note, photoIds } = annotation;
  const statusLabel = row.status !== 'posted' && STATUS_LABELS[row.status];

  return (
    <MoneyRow
      testID="transaction-row"
      icon={getRowIcon(row)}
      title={row.description}
      detail={showsAccount ? account.name : getKindLabel(row)}
      amount={formatSignedMoney(row.amount, account.currency)}
      amountColor={getAmountColor(row)}
      marksLabel={joinDetails([
        statusLabel,
        tags.length > 0 && `tagged ${tags.join(', ')}`,
        note !== '' && 'has a note',
        photoIds.length > 0 && formatCount(photoIds.length, 'photo'),
        hasQueuedEdit && 'changes not sent yet',
      ])}
      onPress={() => navigation.navigate('TransactionDetail', { row })}
    >
      {statusLabel && (
        <Badge
          tone={row.status === 'pending' ? 'warning' : 'neutral'}
          label={statusLabel}
        />
      )}
      {tags.slice(0, MAX_VISIBLE_TAGS).map(tag => (
        <Badge key={tag} label={tag} />
      ))}
      {tags.length > MAX_VISIBLE_TAGS && (
        <Badge label={`+${tags.length - MAX_VISIBLE_TAGS}`} />
      )}
      {photoIds.length > 0 && (
        <Icon icon={Paperclip} color="textMuted" size={14} />
      )}
      {note !== '' && <Icon icon={StickyNote} color="textMuted" size={14} />}
      {hasQueuedEdit && <Icon icon={CloudUpload} color="warning" size={14} />}
    </MoneyRow>
  );
});
