import CreditCard from 'lucide-react-native/icons/credit-card';
import { useState } from 'react';
import { canActivateCard, type Card } from '../../../domain/cards';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useCallableMutation } from '../../store/queries/callableMutation';
import { ActionButton } from '../common/ActionButton';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { DetailList } from '../common/DetailList';
import { ReorderSheet } from './ReorderSheet';

interface Props {
  card: Card;
}

const ORDER_STATUS_LABELS = {
  received: 'Order received',
  shipped: 'In the mail',
  delivered: 'Delivered',
};

export function CardOrder({ card }: Props) {
  const mutation = useCallableMutation('activateCard');
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const [isReordering, setIsReordering] = useState(false);
  const handleClose = () => setIsConfirming(false);
  return (
    <>
      <DetailList
        valuesByLabel={{
          'Order status': card.order && ORDER_STATUS_LABELS[card.order.status],
          'Mailing to': card.order?.mailingAddress,
        }}
      />
      {canActivateCard(card) && (
        <ActionButton
          label="Activate this card"
          isDisabled={!isOnline}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {canActivateCard(card) && (
        <ActionButton
          variant="text"
          label="It didn’t arrive"
          isDisabled={!isOnline}
          onPress={() => setIsReordering(true)}
        />
      )}
      {isReordering && (
        <ReorderSheet card={card} onClose={() => setIsReordering(false)} />
      )}
      {isConfirming && (
        <ConfirmSheet
          icon={CreditCard}
          title={`Do you have the card ending in ${card.mask}?`}
          message="Activate it only once it’s in your hands. The card that it replaces stops working."
          error={mutation.error}
          confirm={{
            label: 'Activate',
            isBusy: mutation.isPending,
            onPress: () =>
              mutation.mutate({ cardId: card.id }, { onSuccess: handleClose }),
          }}
          onClose={handleClose}
        />
      )}
    </>
  );
}
