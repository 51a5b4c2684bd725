import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { ConfirmSheet } from './ConfirmSheet';

interface Props {
  hasUnsavedInput: boolean;
  onDiscard?(): void;
}

/** Asks before any way of going back discards what the customer typed. */
export function DiscardGuard({ hasUnsavedInput, onDiscard }: Props) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(hasUnsavedInput, event =>
    setBlockedAction(event.data.action),
  );

  function handleDiscard(action: NavigationAction) {
    setBlockedAction(null);
    onDiscard?.();
    navigation.dispatch(action);
  }

  return (
    blockedAction && (
      <ConfirmSheet
        icon={Pencil}
        isDestructive
        title="Discard your changes?"
        message="They haven’t been saved."
        confirm={{
          label: 'Discard',
          onPress: () => handleDiscard(blockedAction),
        }}
        cancelLabel="Keep editing"
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
