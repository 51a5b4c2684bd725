import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';
import { useBalancesSyncedAt } from '../../hooks/accounts/usePortfolio';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useInstantFormatter } from '../../hooks/useInstantFormatter';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';

function OfflineBar() {
  const styles = useStyles();
  const formatInstant = useInstantFormatter();
  const syncedAt = useBalancesSyncedAt();
  const message = syncedAt
    ? `Offline – updated ${formatInstant(syncedAt)}`
    : 'Offline';
  useAnnouncement(message);
  return (
    <View role="status" style={styles.bar}>
      <Icon icon={WifiOff} color="warning" size={16} />
      <AppText variant="label" color="warning" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

export function OfflineNotice() {
  return useIsOnline() ? null : <OfflineBar />;
}

const useStyles = createStylesHook(palette => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: 8,
    backgroundColor: palette.warningSurface,
  },
  message: { flexShrink: 1 },
}));
