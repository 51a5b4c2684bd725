import Trash from 'lucide-react-native/icons/trash';
import type { InstitutionGroup } from '../../../domain/portfolio';
import { formatCount } from '../../../domain/text';
import { useInstitutionRemoval } from '../../hooks/linking/useInstitutionRemoval';
import { showSuccessToast } from '../../utils/toasts';
import { Banner } from '../common/Banner';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { LoadableContent } from '../common/LoadableContent';

interface Props {
  group: InstitutionGroup;
  onRemoved(): void;
  onClose(): void;
}

export function RemoveInstitutionSheet({ group, onRemoved, onClose }: Props) {
  const { institution, accounts } = group;
  const { deletedCounts, removal } = useInstitutionRemoval(group);

  function handleRemoved() {
    showSuccessToast(`${institution.name} removed`);
    onRemoved();
  }

  return (
    <ConfirmSheet
      icon={Trash}
      isDestructive
      title={`Remove ${institution.name}?`}
      message={`This deletes the history and tags of ${formatCount(accounts.length, 'account')} from Tributary. Nothing changes at ${institution.name}.`}
      error={removal.error}
      confirm={{
        label: 'Remove',
        isBusy: removal.isPending,
        isDisabled: !deletedCounts.data,
        onPress: () => removal.mutate(undefined, { onSuccess: handleRemoved }),
      }}
      onClose={onClose}
    >
      <LoadableContent source={deletedCounts} subject="your notes and photos">
        {({ noteCount, photoCount }) =>
          noteCount + photoCount > 0 && (
            <Banner
              tone="warning"
              message={`${formatCount(noteCount, 'note')} and ${formatCount(photoCount, 'photo')} will be deleted too.`}
            />
          )
        }
      </LoadableContent>
    </ConfirmSheet>
  );
}
