import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import Menu from 'lucide-react-native/icons/menu';
import { View } from 'react-native';
import { cornerRadius } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import type { TabRoutes } from '../../types/routes';
import { MoveMoneyButton } from '../movements/MoveMoneyButton';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const TABS: Record<keyof TabRoutes, { label: string; icon: LucideIcon }> = {
  AccountsTab: { label: 'Accounts', icon: Landmark },
  OutlookTab: { label: 'Outlook', icon: ChartLine },
  CardsTab: { label: 'Cards', icon: CreditCard },
  MoreTab: { label: 'More', icon: Menu },
};

export function MainTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();

  const tabs = state.routes.map((route, index) => {
    const { label, icon } = TABS[route.name as keyof TabRoutes];
    const isSelected = index === state.index;
    const color = isSelected ? 'tabActive' : 'tabIdle';

    function handlePress() {
      // On this event, the stack of an already selected tab pops to its top.
      navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      navigation.navigate(route.name);
    }

    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-selected={isSelected}
        onPress={handlePress}
        style={styles.tab}
      >
        <View style={[styles.tile, isSelected && styles.selectedTile]}>
          <Icon icon={icon} color={color} />
        </View>
        <AppText
          variant="smallLabel"
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.15}
        >
          {label}
        </AppText>
      </Touchable>
    );
  });

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.slice(0, tabs.length / 2)}
        <View style={styles.buttonGap} />
        {tabs.slice(tabs.length / 2)}
      </View>
      <MoveMoneyButton />
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  bar: { backgroundColor: palette.tabBar },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 1, paddingVertical: 7 },
  buttonGap: { width: 60 },
  tile: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadius.field,
  },
  selectedTile: { backgroundColor: palette.tabActiveSurface },
}));
