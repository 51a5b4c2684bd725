import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import type { RequestReceipt } from '../../../domain/callables/requests';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { ScreenContent, ScreenFooter } from '../common/ScreenLayout';
import { StepHeader } from '../common/StepHeader';
import { DepositDetails } from '../deposits/DepositDetails';
import { MovementDetails } from '../movements/MovementDetails';

interface Props {
  receipt: RequestReceipt;
  onDone(): void;
}

function getHeadline({ type, status }: RequestReceipt): string {
  switch (type) {
    case 'deposit':
      return 'Deposit submitted';
    case 'transfer':
      return status === 'scheduled'
        ? 'Transfer scheduled'
        : 'Transfer complete';
    case 'payment':
      return status === 'scheduled'
        ? 'Payment scheduled'
        : 'Payment on its way';
  }
}

export function ReceiptStep({ receipt, onDone }: Props) {
  return (
    <>
      <StepHeader title="Receipt" step="receipt" onBack={onDone} />
      <ScreenContent>
        <View style={styles.headline}>
          <IconTile icon={CircleCheck} tone="success" size="medium" />
          <AppText role="heading" variant="title" align="center">
            {getHeadline(receipt)}
          </AppText>
        </View>
        {receipt.type === 'deposit' ? (
          <DepositDetails deposit={receipt} />
        ) : (
          <MovementDetails movement={receipt} />
        )}
      </ScreenContent>
      <ScreenFooter>
        <ActionButton label="Done" onPress={onDone} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center', gap: 8 },
});
