import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Send from 'lucide-react-native/icons/send';
import { formatDate } from '../../../domain/calendarText';
import type { AccountIndex } from '../../../domain/history/rows';
import { formatMoney } from '../../../domain/money';
import type { Movement } from '../../../domain/movements/movement';
import { useCurrentPayee } from '../../hooks/movements/useCurrentPayee';
import { useToday } from '../../hooks/useToday';
import { joinDetails } from '../../utils/detailText';
import {
  FREQUENCY_LABELS,
  getDestinationName,
  MOVEMENT_STATUSES,
} from '../../utils/movementText';
import { Badge } from '../common/Badge';
import { MoneyRow } from '../common/MoneyRow';

interface Props {
  movement: Movement;
  accounts: AccountIndex | undefined;
}

export function MovementRow({ movement, accounts }: Props) {
  const navigation = useNavigation();
  const today = useToday();
  const name = getDestinationName(useCurrentPayee(movement), accounts);
  const { type, id, sendOn, repeat } = movement;
  const status = MOVEMENT_STATUSES[movement.status];
  return (
    <MoneyRow
      icon={type === 'transfer' ? ArrowLeftRight : Send}
      title={type === 'transfer' ? `To ${name}` : name}
      detail={joinDetails([
        formatDate(sendOn, today),
        repeat && FREQUENCY_LABELS[repeat.frequency],
      ])}
      amount={formatMoney(movement.amount)}
      marksLabel={status.label}
      onPress={() =>
        navigation.navigate('MovementDetail', {
          type,
          id,
          listedMovement: movement,
        })
      }
    >
      <Badge {...status} />
    </MoneyRow>
  );
}
