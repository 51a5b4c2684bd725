import CreditCard from 'lucide-react-native/icons/credit-card';
import { useState } from 'react';
import { bankConfig } from '../../../domain/bankConfig';
import type { Card, ReorderReason } from '../../../domain/cards';
import { useCallableMutation } from '../../store/queries/callableMutation';
import { useProfileQuery } from '../../store/queries/profile';
import { Banner } from '../common/Banner';
import { ChoiceRow } from '../common/ChoiceRow';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { LoadableContent } from '../common/LoadableContent';
import { RowContent } from '../common/RowContent';
import { RowGroup } from '../common/RowGroup';

interface Props {
  card: Card;
  onClose(): void;
}

const REASONS = [
  { value: 'lost', title: 'Lost' },
  { value: 'stolen', title: 'Stolen' },
  { value: 'damaged', title: 'Damaged' },
] as const;

export function ReorderSheet({ card, onClose }: Props) {
  const profile = useProfileQuery();
  const mutation = useCallableMutation('reorderCard');
  const [reason, setReason] = useState<ReorderReason | null>(null);
  const wasReordered = card.lifecycle === 'reordered';

  return (
    <ConfirmSheet
      icon={CreditCard}
      title={wasReordered ? 'Report this card' : 'Reorder this card'}
      message="What happened to it?"
      error={mutation.error}
      confirm={{
        label: wasReordered ? 'Close this card' : 'Order a new card',
        isBusy: mutation.isPending,
        isDisabled: !reason || (!wasReordered && !profile.data),
        onPress: () =>
          reason &&
          mutation.mutate({ cardId: card.id, reason }, { onSuccess: onClose }),
      }}
      onClose={onClose}
    >
      <RowGroup>
        {REASONS.filter(
          ({ value }) => card.lifecycle === 'active' || value !== 'damaged',
        ).map(({ value, title }) => (
          <ChoiceRow
            key={value}
            role="radio"
            title={title}
            isChecked={value === reason}
            onPress={() => setReason(value)}
          />
        ))}
      </RowGroup>
      {reason === 'damaged' && (
        <Banner
          tone="neutral"
          message="This card stays open until you activate the new one."
        />
      )}
      {reason && reason !== 'damaged' && (
        <Banner
          tone="warning"
          message="This card closes now, and can’t be used again even if you find it."
        />
      )}
      {reason && !wasReordered && (
        <LoadableContent source={profile} subject="your address">
          {({ fullName, mailingAddress }) => (
            <RowGroup
              title="We’ll mail it to"
              footnote={`Wrong address? Call ${bankConfig.supportPhone} before you order.`}
            >
              <RowContent title={fullName} detail={mailingAddress} />
            </RowGroup>
          )}
        </LoadableContent>
      )}
    </ConfirmSheet>
  );
}
