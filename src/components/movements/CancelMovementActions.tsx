import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState } from 'react';
import { formatDate } from '../../../domain/calendarText';
import type { Movement } from '../../../domain/movements/movement';
import { getNextOccurrence } from '../../../domain/movements/repeat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useCallableMutation } from '../../store/queries/callableMutation';
import { ActionButton } from '../common/ActionButton';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { ScreenFooter } from '../common/ScreenLayout';

interface Props {
  movement: Movement;
}

interface Cancellation {
  scope: 'occurrence' | 'series';
  label: string;
  message: string;
}

function listCancellations({ type, sendOn, repeat }: Movement): Cancellation[] {
  const nextDate = repeat && getNextOccurrence(repeat, sendOn);
  const message = `Nothing will be sent on ${formatDate(sendOn)}`;
  if (!nextDate) {
    return [
      {
        scope: 'occurrence',
        label: `Cancel this ${type}`,
        message: `${message}.`,
      },
    ];
  }
  return [
    {
      scope: 'occurrence',
      label: `Skip this ${type}`,
      message: `${message}. The next one is on ${formatDate(nextDate)}.`,
    },
    {
      scope: 'series',
      label: `Stop all these ${type}s`,
      message: `${message} or after it.`,
    },
  ];
}

function describeLateStop({ type, sendOn }: Movement): string {
  return `It’s too late to stop the ${type} on ${formatDate(sendOn)}. Nothing will be sent after it.`;
}

export function CancelMovementActions({ movement }: Props) {
  const mutation = useCallableMutation('cancelMovement');
  const isOnline = useIsOnline();
  const [selected, setSelected] = useState<Cancellation | null>(null);

  function handleClose() {
    setSelected(null);
    mutation.reset();
  }

  function handleConfirm({ scope }: Cancellation) {
    mutation.mutate(
      { type: movement.type, movementId: movement.id, scope },
      { onSuccess: handleClose },
    );
  }

  // The live status settles a lost response, or a race with the job. A series
  // continues after an occurrence that ran, so stopping it stays possible.
  const isScheduled = movement.status === 'scheduled';
  const canConfirm =
    isScheduled ||
    (selected?.scope === 'series' && movement.status !== 'cancelled');
  return (
    <>
      {isScheduled && (
        <ScreenFooter>
          {listCancellations(movement).map(cancellation => (
            <ActionButton
              key={cancellation.scope}
              variant="secondary"
              label={cancellation.label}
              isDisabled={!isOnline}
              onPress={() => setSelected(cancellation)}
            />
          ))}
        </ScreenFooter>
      )}
      {selected && canConfirm && (
        <ConfirmSheet
          icon={CalendarX}
          isDestructive
          title={`${selected.label}?`}
          message={isScheduled ? selected.message : describeLateStop(movement)}
          error={mutation.error}
          confirm={{
            label: selected.label,
            isBusy: mutation.isPending,
            onPress: () => handleConfirm(selected),
          }}
          cancelLabel="Keep it"
          onClose={handleClose}
        />
      )}
    </>
  );
}
