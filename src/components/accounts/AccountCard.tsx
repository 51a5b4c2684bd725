import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import type { Account } from '../../../domain/accounts';
import { isBalanceStale } from '../../../domain/netTotal';
import type { InstitutionGroup } from '../../../domain/portfolio';
import { stripeColors } from '../../constants/theme';
import { useInstantFormatter } from '../../hooks/useInstantFormatter';
import { describeBalance, formatMask } from '../../utils/accountText';
import { joinDetails, toSpokenText } from '../../utils/detailText';
import { AppText } from '../common/AppText';
import { Surface } from '../common/Surface';
import { Touchable } from '../common/Touchable';

interface Props {
  account: Account;
  group: InstitutionGroup;
  syncedAt: number | undefined;
}

export function AccountCard({ account, group, syncedAt }: Props) {
  const navigation = useNavigation();
  const formatInstant = useInstantFormatter();
  const balance = describeBalance(account);
  const isStale = isBalanceStale(account, group.institution);
  // The bank's own balances are live, so they are as recent as the last sync.
  const updatedAt =
    account.source === 'own' && syncedAt ? syncedAt : account.balanceUpdatedAt;
  const detail = joinDetails([
    formatMask(account.mask),
    `${isStale ? 'Stale since' : 'Updated'} ${formatInstant(updatedAt)}`,
  ]);

  return (
    <Touchable
      aria-label={toSpokenText(
        joinDetails([account.name, balance.amount, balance.caption, detail]),
      )}
      onPress={() =>
        navigation.navigate('AccountDetail', { accountId: account.id })
      }
    >
      <Surface
        style={[
          styles.card,
          { borderLeftColor: stripeColors[group.index % stripeColors.length] },
        ]}
      >
        <View style={styles.line}>
          <AppText variant="amount" style={styles.name}>
            {account.name}
          </AppText>
          <AppText variant="amount" isNumeric style={styles.end}>
            {balance.amount}
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText
            variant="small"
            color={isStale ? 'warning' : 'textMuted'}
            style={styles.detail}
          >
            {detail}
          </AppText>
          <AppText variant="small" color="textMuted" style={styles.end}>
            {balance.caption}
          </AppText>
        </View>
      </Surface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 3,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderLeftWidth: 5,
  },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  // Without a basis, a long name pushes the balance onto its own line.
  name: { flexShrink: 1 },
  detail: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  end: { marginLeft: 'auto' },
});
