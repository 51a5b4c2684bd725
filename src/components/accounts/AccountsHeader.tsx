import { useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Search from 'lucide-react-native/icons/search';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Portfolio } from '../../../domain/portfolio';
import type { Refresh } from '../../hooks/accounts/useRefresh';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Wordmark } from '../common/BrandMark';
import { IconButton } from '../common/IconButton';
import { ScreenHeader } from '../common/ScreenHeader';
import { InboxButton } from '../notices/InboxButton';
import { NetTotal } from './NetTotal';

interface Props extends PropsWithChildren {
  portfolio: Portfolio | undefined;
  refresh: Refresh;
}

export function AccountsHeader({ portfolio, refresh, children }: Props) {
  const navigation = useNavigation();
  const isDisabled = !useIsOnline();
  return (
    <ScreenHeader
      title={<Wordmark />}
      actions={
        <>
          <IconButton
            icon={Search}
            label="Search transactions"
            onPress={() => navigation.navigate('TransactionSearch')}
          />
          <InboxButton />
        </>
      }
    >
      <View style={styles.totalRow}>
        <View style={styles.total}>
          {portfolio && <NetTotal portfolio={portfolio} />}
        </View>
        <IconButton
          icon={RefreshCw}
          color="headerTextSecondary"
          label="Refresh"
          isBusy={refresh.isRefreshing}
          isDisabled={isDisabled}
          onPress={refresh.startRefresh}
        />
      </View>
      {children}
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  totalRow: { flexDirection: 'row', alignItems: 'center' },
  total: { flex: 1 },
});
