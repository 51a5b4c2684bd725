import Crop from 'lucide-react-native/icons/crop';
import Focus from 'lucide-react-native/icons/focus';
import Sun from 'lucide-react-native/icons/sun';
import type { RetakeReason } from '../../../domain/checkPhoto/types';
import { ActionButton } from '../common/ActionButton';
import { BottomSheet } from '../common/BottomSheet';
import { EmptyState } from '../common/EmptyState';

interface Props {
  reason: RetakeReason;
  onClose(): void;
}

const ADVICE = {
  blurry: {
    icon: Focus,
    title: 'The photo is blurry',
    message:
      'Hold the phone still above the check, and give it a moment to focus.',
  },
  corners: {
    icon: Crop,
    title: 'A corner is missing',
    message:
      'Lay the check flat on a darker surface, with all four corners uncovered and inside the frame.',
  },
  dark: {
    icon: Sun,
    title: 'The photo is too dark',
    message: 'Turn on the light, or move somewhere brighter.',
  },
};

export function RetakeSheet({ reason, onClose }: Props) {
  return (
    <BottomSheet title={ADVICE[reason].title} isTitleHidden onClose={onClose}>
      <EmptyState tone="warning" {...ADVICE[reason]} />
      <ActionButton label="Retake photo" onPress={onClose} />
    </BottomSheet>
  );
}
