import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { View } from 'react-native';
import { createStylesHook } from '../../hooks/useTheme';
import { useRecentNoticesQuery } from '../../store/queries/notices';
import { IconButton } from '../common/IconButton';

export function InboxButton() {
  const styles = useStyles();
  const navigation = useNavigation();
  const unseenCount =
    useRecentNoticesQuery().data?.filter(notice => !notice.isSeen).length ?? 0;
  return (
    <View>
      <IconButton
        icon={Bell}
        label={unseenCount > 0 ? `Inbox, ${unseenCount} new` : 'Inbox'}
        onPress={() => navigation.navigate('Inbox')}
      />
      {unseenCount > 0 && <View style={styles.dot} />}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  dot: {
    position: 'absolute',
    top: 8,
    right: 8,
    width: 10,
    height: 10,
    borderRadius: 5,
    backgroundColor: palette.headerAccent,
    pointerEvents: 'none',
  },
}));
