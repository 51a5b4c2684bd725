import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useCallableMutation } from '../../store/queries/callableMutation';
import { ConfirmSheet } from '../common/ConfirmSheet';

interface Props {
  cardId: string;
  shouldTurnOn: boolean;
  onClose(): void;
}

export function SwitchCardSheet({ cardId, shouldTurnOn, onClose }: Props) {
  const mutation = useCallableMutation('switchCard');
  const label = shouldTurnOn ? 'Turn card on' : 'Turn card off';
  return (
    <ConfirmSheet
      icon={shouldTurnOn ? LockOpen : Lock}
      title={`${label}?`}
      message={
        shouldTurnOn
          ? 'Purchases and ATM withdrawals will work again right away.'
          : 'New purchases and ATM withdrawals will be declined right away. Refunds and pending purchases still post. You can turn it back on at any time.'
      }
      error={mutation.error}
      confirm={{
        label,
        isBusy: mutation.isPending,
        onPress: () =>
          mutation.mutate(
            { cardId, isOn: shouldTurnOn },
            { onSuccess: onClose },
          ),
      }}
      onClose={onClose}
    />
  );
}
