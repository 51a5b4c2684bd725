import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Send from 'lucide-react-native/icons/send';
import { useIsOnline } from '../useIsOnline';

const MONEY_ACTIONS = [
  {
    routeName: 'Transfer',
    icon: ArrowLeftRight,
    detail: 'Between your accounts at this bank',
  },
  { routeName: 'Pay', icon: Send, detail: 'A company or a person' },
  { routeName: 'Deposit', icon: ScanLine, detail: 'Photograph a check' },
] as const;

/** The actions that Home and the tab bar's sheet both offer. */
export function useMoneyActions() {
  const navigation = useNavigation();
  const isDisabled = !useIsOnline();
  return MONEY_ACTIONS.map(({ routeName, icon, detail }) => ({
    label: routeName,
    icon,
    detail,
    isDisabled,
    onPress: () => navigation.navigate(routeName),
  }));
}
