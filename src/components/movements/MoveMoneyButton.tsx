import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState } from 'react';
import { useMoneyActions } from '../../hooks/movements/useMoneyActions';
import { createStylesHook } from '../../hooks/useTheme';
import { ActionRow } from '../common/ActionRow';
import { BottomSheet } from '../common/BottomSheet';
import { Icon } from '../common/Icon';
import { RowGroup } from '../common/RowGroup';
import { Touchable } from '../common/Touchable';

/** The raised button in the middle of the tab bar, and its sheet. */
export function MoveMoneyButton() {
  const styles = useStyles();
  const navigation = useNavigation();
  const moneyActions = useMoneyActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handleSelect(openScreen: () => void) {
    setIsSheetOpen(false);
    openScreen();
  }

  return (
    <>
      <Touchable
        aria-label="Move money"
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <Icon icon={ArrowLeftRight} color="onHighlight" size={24} />
      </Touchable>
      {isSheetOpen && (
        <BottomSheet title="Move money" onClose={() => setIsSheetOpen(false)}>
          <RowGroup>
            {moneyActions.map(
              ({ label, icon, detail, isDisabled, onPress }) => (
                <ActionRow
                  key={label}
                  icon={icon}
                  title={label}
                  detail={isDisabled ? 'Not available offline' : detail}
                  isDisabled={isDisabled}
                  onPress={() => handleSelect(onPress)}
                />
              ),
            )}
            <ActionRow
              icon={CalendarClock}
              title="Scheduled"
              detail="Upcoming and past items"
              onPress={() =>
                handleSelect(() => navigation.navigate('Movements'))
              }
            />
          </RowGroup>
        </BottomSheet>
      )}
    </>
  );
}

const useStyles = createStylesHook(palette => ({
  button: {
    position: 'absolute',
    top: -12,
    alignSelf: 'center',
    width: 54,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: 27,
    borderColor: palette.tabBar,
    backgroundColor: palette.highlight,
  },
}));
