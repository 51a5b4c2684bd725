import { StyleSheet, View } from 'react-native';
import type { InstitutionGroup } from '../../../domain/portfolio';
import { useBalancesSyncedAt } from '../../hooks/accounts/usePortfolio';
import { Banner } from '../common/Banner';
import { AccountCard } from './AccountCard';
import { LinkStatusBanner } from './LinkStatusBanner';

interface Props {
  group: InstitutionGroup;
}

export function InstitutionAccounts({ group }: Props) {
  const syncedAt = useBalancesSyncedAt();
  const { institution, accounts } = group;
  return (
    <View style={styles.list}>
      <LinkStatusBanner institution={institution} />
      {institution.source === 'own' && accounts.length === 0 && (
        <Banner
          tone="neutral"
          message="Accounts that you open with us will appear here."
        />
      )}
      {accounts.map(account => (
        <AccountCard
          key={account.id}
          account={account}
          group={group}
          syncedAt={syncedAt}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
});
