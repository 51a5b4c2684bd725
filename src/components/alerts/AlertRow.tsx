import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Mail from 'lucide-react-native/icons/mail';
import { StyleSheet, View } from 'react-native';
import type { Account } from '../../../domain/accounts';
import { type BalanceAlert, isBelowThreshold } from '../../../domain/alerts';
import { formatMoney } from '../../../domain/money';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSaveAlertMutation } from '../../store/queries/alerts';
import { joinDetails } from '../../utils/detailText';
import { showErrorToast } from '../../utils/toasts';
import { RowContent } from '../common/RowContent';
import { LabeledSwitch } from '../common/SwitchRow';
import { Touchable } from '../common/Touchable';

interface Props {
  alert: BalanceAlert;
  account: Account;
}

export function AlertRow({ alert, account }: Props) {
  const navigation = useNavigation();
  const saveMutation = useSaveAlertMutation();
  const isOnline = useIsOnline();
  const title = `${account.name} below ${formatMoney(alert.threshold, account.currency)}`;
  const isPush = alert.channel === 'push';
  return (
    <View style={styles.row}>
      <Touchable
        onPress={() => navigation.navigate('AlertForm', { alert })}
        style={styles.summary}
      >
        <RowContent
          icon={isPush ? Bell : Mail}
          title={title}
          detail={joinDetails([
            isPush ? 'Push' : 'Email',
            isBelowThreshold(account, alert.threshold) && 'Below it now',
          ])}
        />
      </Touchable>
      <LabeledSwitch
        label={title}
        isOn={
          saveMutation.isPending
            ? saveMutation.variables.enabled
            : alert.enabled
        }
        isDisabled={!isOnline || saveMutation.isPending}
        onChange={enabled =>
          saveMutation.mutate(
            { ...alert, enabled },
            { onError: showErrorToast },
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 14 },
  summary: { flex: 1 },
});
