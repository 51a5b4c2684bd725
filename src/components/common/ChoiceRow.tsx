import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import { joinDetails, toSpokenText } from '../../utils/detailText';
import { Icon } from './Icon';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

interface Props extends RowContentProps {
  role: keyof typeof INDICATORS;
  isChecked: boolean;
  onPress(): void;
}

const INDICATORS = {
  checkbox: { checked: SquareCheckBig, unchecked: Square },
  radio: { checked: CircleCheck, unchecked: Circle },
};

export function ChoiceRow({
  role,
  isChecked,
  onPress,
  ...contentProps
}: Props) {
  const { checked, unchecked } = INDICATORS[role];
  return (
    <Touchable
      role={role}
      aria-label={toSpokenText(
        joinDetails([contentProps.title, contentProps.detail]),
      )}
      aria-checked={isChecked}
      onPress={() => onPress()}
    >
      <RowContent {...contentProps}>
        <Icon
          icon={isChecked ? checked : unchecked}
          color={isChecked ? 'highlightText' : 'fieldOutline'}
          size={24}
        />
      </RowContent>
    </Touchable>
  );
}
