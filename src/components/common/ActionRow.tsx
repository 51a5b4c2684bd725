import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

interface Props extends RowContentProps {
  onPress(): void;
  isDisabled?: boolean;
  badge?: ReactNode;
}

export function ActionRow({
  onPress,
  isDisabled,
  badge,
  ...contentProps
}: Props) {
  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()}>
      <RowContent {...contentProps}>
        {badge}
        <Icon icon={ChevronRight} color="textMuted" />
      </RowContent>
    </Touchable>
  );
}
