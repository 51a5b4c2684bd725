import { StackActions, useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import type { CalendarDate } from '../../../domain/calendar';
import { formatDayPhrase } from '../../../domain/calendarText';
import { formatMoney, sumAmounts } from '../../../domain/money';
import type {
  Shortfall,
  SuggestedTransfer,
} from '../../../domain/outlook/shortfall';
import { cornerRadius } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createStylesHook } from '../../hooks/useTheme';
import { useToday } from '../../hooks/useToday';
import type { CustomerRoutes } from '../../types/routes';
import { formatAmountInput } from '../../utils/amountInput';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

interface Props {
  shortfall: Shortfall;
  /** Begins the explanation, such as "With what’s coming up". */
  cause: string;
  isAnnounced?: boolean;
}

const NO_TRANSFER_ADVICE = {
  own: 'No other account here can spare the difference.',
  external: 'You can add money to it at its own bank.',
};

export function ShortfallWarning({
  shortfall: { account, threshold, date, lowest, suggestedTransfer },
  cause,
  isAnnounced,
}: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  const today = useToday();
  const isOnline = useIsOnline();
  const outcome =
    threshold > 0
      ? `drop below ${formatMoney(threshold, account.currency)}`
      : 'run short';
  const formatDay = (day: CalendarDate) =>
    formatDayPhrase(day, today).replaceAll(' ', '\u00a0');
  // The word joiner keeps a line from breaking after the minus sign.
  const lowestText = formatMoney(lowest.balance, account.currency).replace(
    '−',
    '−\u2060',
  );
  const title = `${account.name} could ${outcome} ${formatDay(date)}`;
  useAnnouncement(isAnnounced ? title : null);

  function openTransfer({ fromAccount, amount }: SuggestedTransfer) {
    const preset: CustomerRoutes['Transfer'] = {
      fromAccountId: fromAccount.id,
      destinationId: account.id,
      amount: formatAmountInput(amount, account.currency),
    };
    // A push, because the screen below may itself be a transfer under review.
    navigation.dispatch(StackActions.push('Transfer', preset));
  }

  return (
    <View testID="shortfall-warning" style={styles.box}>
      <View style={styles.titleRow}>
        <Icon icon={TriangleAlert} color="warning" size={18} />
        <AppText
          role="heading"
          variant="label"
          color="warning"
          style={styles.title}
        >
          {title}
        </AppText>
      </View>
      <AppText variant="message" color="warning">
        {cause}, it would reach {lowestText} {formatDay(lowest.date)}.{' '}
        {suggestedTransfer
          ? `A transfer can keep it at ${formatMoney(sumAmounts([lowest.balance, suggestedTransfer.amount]))} or more.`
          : NO_TRANSFER_ADVICE[account.source]}
      </AppText>
      {suggestedTransfer && (
        <ActionButton
          variant="secondary"
          label={`Move ${formatMoney(suggestedTransfer.amount)} from ${suggestedTransfer.fromAccount.name}`}
          isDisabled={!isOnline}
          onPress={() => openTransfer(suggestedTransfer)}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  box: {
    gap: 8,
    padding: 14,
    borderRadius: cornerRadius.card,
    backgroundColor: palette.warningSurface,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { flex: 1 },
}));
