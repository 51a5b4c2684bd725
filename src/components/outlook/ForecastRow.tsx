import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Repeat from 'lucide-react-native/icons/repeat';
import type { CalendarDate } from '../../../domain/calendar';
import { formatDate } from '../../../domain/calendarText';
import { formatMoney, formatSignedMoney } from '../../../domain/money';
import type { ForecastLine } from '../../../domain/outlook/forecast';
import { joinDetails } from '../../utils/detailText';
import { MoneyRow } from '../common/MoneyRow';

interface Props {
  line: ForecastLine;
  currency: string;
  today: CalendarDate;
}

export function ForecastRow({ line, currency, today }: Props) {
  const navigation = useNavigation();
  const isScheduled = line.source === 'scheduled';

  function handlePress() {
    if (line.source === 'estimated') {
      navigation.navigate('SeriesDetail', { series: line.series });
    } else if ('id' in line.order) {
      const { type, id } = line.order;
      navigation.navigate('MovementDetail', {
        type,
        id,
        listedMovement: line.order,
      });
    }
  }

  return (
    <MoneyRow
      icon={isScheduled ? CalendarCheck : Repeat}
      title={line.description}
      detail={joinDetails([
        formatDate(line.date, today),
        isScheduled ? 'Scheduled' : 'Estimated',
      ])}
      amount={formatSignedMoney(line.amount, currency)}
      amountColor={line.amount > 0 ? 'success' : 'text'}
      amountDetail={formatMoney(line.balance, currency)}
      amountDetailColor={line.balance < 0 ? 'error' : 'textMuted'}
      marksLabel="balance after"
      onPress={handlePress}
    />
  );
}
