import { Image, StyleSheet, View } from 'react-native';
import { formatDateWithWeekday } from '../../../domain/calendarText';
import { CHECK_SIDES, type CheckSide } from '../../../domain/deposits';
import { formatMoney } from '../../../domain/money';
import { cornerRadius } from '../../constants/theme';
import type {
  CheckPhoto,
  DepositForm,
} from '../../hooks/deposits/useDepositForm';
import { useSendDeposit } from '../../hooks/deposits/useSendDeposit';
import type { KeyedRequest } from '../../hooks/requests/useKeyedRequest';
import { useReviewBack } from '../../hooks/requests/useReviewBack';
import { toJpegDataUri } from '../../utils/base64';
import { SIDE_TITLES } from '../../utils/depositText';
import { ActionButton } from '../common/ActionButton';
import { DetailList } from '../common/DetailList';
import { ScreenContent } from '../common/ScreenLayout';
import { StepHeader } from '../common/StepHeader';
import { SummaryBox } from '../common/SummaryBox';
import { ConfirmFooter } from '../requests/ConfirmFooter';
import { DepositFields } from './DepositFields';

interface Props {
  form: DepositForm;
  photos: Record<CheckSide, CheckPhoto>;
  request: KeyedRequest;
  onRetake(side: CheckSide): void;
  onEdit(): void;
}

export function DepositReviewStep({
  form,
  photos,
  request,
  onRetake,
  onEdit,
}: Props) {
  const sendDeposit = useSendDeposit();
  const handleBack = useReviewBack(request, onEdit);
  const { amount, receivedOn } = form;

  function handleSubmit() {
    if (amount !== undefined) {
      request.submitRequest(
        `${formatMoney(amount)} check deposit`,
        requestKey =>
          sendDeposit({
            requestKey,
            accountId: form.values.accountId,
            amount,
            ...photos,
          }),
      );
    }
  }

  return (
    <>
      <StepHeader title="Review deposit" step="review" onBack={handleBack} />
      <ScreenContent>
        {request.mayHaveReachedBank && amount !== undefined ? (
          <SummaryBox caption="Check deposit" amount={amount} />
        ) : (
          <DepositFields form={form} />
        )}
        {CHECK_SIDES.map(side => (
          <View key={side}>
            <Image
              accessible
              aria-label={SIDE_TITLES[side]}
              source={{ uri: toJpegDataUri(photos[side].jpegBase64) }}
              resizeMode="cover"
              style={styles.photo}
            />
            <ActionButton
              variant="text"
              label={`Retake ${side}`}
              isDisabled={request.mayHaveReachedBank}
              onPress={() => onRetake(side)}
            />
          </View>
        ))}
        {receivedOn && (
          <DetailList
            valuesByLabel={{
              'Counts as received': formatDateWithWeekday(receivedOn),
            }}
          />
        )}
      </ScreenContent>
      <ConfirmFooter
        request={request}
        label="Submit deposit"
        isDisabled={amount === undefined || form.isOverLimit}
        onPress={handleSubmit}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // Crops the portrait photo to the area around the guide frame.
  photo: {
    width: '100%',
    aspectRatio: 3 / 2,
    borderRadius: cornerRadius.card,
  },
});
