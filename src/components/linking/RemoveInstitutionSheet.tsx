import Trash from 'lucide-react-native/icons/trash';
import type { InstitutionGroup } from '../../../domain/portfolio';
import { formatCount } from '../../../domain/text';
import { useCallableMutation } from '../../store/queries/callableMutation';
import { showSuccessToast } from '../../utils/toasts';
import { ConfirmSheet } from '../common/ConfirmSheet';

interface Props {
  group: InstitutionGroup;
  onRemoved(): void;
  onClose(): void;
}

export function RemoveInstitutionSheet({ group, onRemoved, onClose }: Props) {
  const { institution, accounts } = group;
  const removal = useCallableMutation('removeInstitution');

  function handleRemoved() {
    showSuccessToast(`${institution.name} removed`);
    onRemoved();
  }

  return (
    <ConfirmSheet
      icon={Trash}
      isDestructive
      title={`Remove ${institution.name}?`}
      message={`This deletes the history of ${formatCount(accounts.length, 'account')} from Tributary. Nothing changes at ${institution.name}.`}
      error={removal.error}
      confirm={{
        label: 'Remove',
        isBusy: removal.isPending,
        onPress: () =>
          removal.mutate(
            { institutionId: institution.id },
            { onSuccess: handleRemoved },
          ),
      }}
      onClose={onClose}
    />
  );
}
