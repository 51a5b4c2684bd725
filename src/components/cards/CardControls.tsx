import CreditCard from 'lucide-react-native/icons/credit-card';
import Power from 'lucide-react-native/icons/power';
import { useState } from 'react';
import type { Card } from '../../../domain/cards';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ActionRow } from '../common/ActionRow';
import { RowGroup } from '../common/RowGroup';
import { SwitchRow } from '../common/SwitchRow';
import { ReorderSheet } from './ReorderSheet';
import { SwitchCardSheet } from './SwitchCardSheet';

interface Props {
  card: Card;
}

export function CardControls({ card }: Props) {
  const isDisabled = !useIsOnline();
  const [openSheet, setOpenSheet] = useState<
    'turnOn' | 'turnOff' | 'reorder' | null
  >(null);
  const isReordered = card.lifecycle === 'reordered';
  const handleClose = () => setOpenSheet(null);
  return (
    <>
      <RowGroup>
        <SwitchRow
          icon={Power}
          title="Card on"
          detail={
            card.isOn
              ? 'Turn it off if you misplace it'
              : 'Off: new purchases are declined'
          }
          isOn={card.isOn}
          isDisabled={isDisabled}
          onChange={isOn => setOpenSheet(isOn ? 'turnOn' : 'turnOff')}
        />
        <ActionRow
          icon={CreditCard}
          title={isReordered ? 'Report lost or stolen' : 'Reorder card'}
          detail={
            isReordered
              ? 'A replacement is already ordered'
              : 'Lost, stolen or damaged'
          }
          isDisabled={isDisabled}
          onPress={() => setOpenSheet('reorder')}
        />
      </RowGroup>
      {openSheet === 'reorder' && (
        <ReorderSheet card={card} onClose={handleClose} />
      )}
      {openSheet && openSheet !== 'reorder' && (
        <SwitchCardSheet
          cardId={card.id}
          shouldTurnOn={openSheet === 'turnOn'}
          onClose={handleClose}
        />
      )}
    </>
  );
}
