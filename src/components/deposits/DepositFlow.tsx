import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { CheckSide } from '../../../domain/deposits';
import { useDepositForm } from '../../hooks/deposits/useDepositForm';
import { useKeyedRequest } from '../../hooks/requests/useKeyedRequest';
import type { RequestOptions } from '../../hooks/requests/useRequestOptions';
import { ReceiptStep } from '../requests/ReceiptStep';
import { CaptureStep } from './CaptureStep';
import { DepositFormStep } from './DepositFormStep';
import { DepositReviewStep } from './DepositReviewStep';
import { EndorsementStep } from './EndorsementStep';

interface Props {
  options: RequestOptions;
}

export function DepositFlow({ options }: Props) {
  const navigation = useNavigation();
  const [isFormOpen, setIsFormOpen] = useState(true);
  const [cameraSide, setCameraSide] = useState<CheckSide | null>(null);
  const form = useDepositForm(options, () => setIsFormOpen(false));
  const request = useKeyedRequest();
  const { front, back } = form.photos;
  const openForm = () => setIsFormOpen(true);

  function renderCamera(side: CheckSide, onCancel: () => void) {
    return (
      <CaptureStep
        side={side}
        onCancel={onCancel}
        onCaptured={photo => {
          form.setPhoto(side, photo);
          request.clearError();
          setCameraSide(null);
        }}
      />
    );
  }

  if (request.receipt) {
    return <ReceiptStep receipt={request.receipt} onDone={navigation.goBack} />;
  }
  if (isFormOpen) {
    return <DepositFormStep form={form} />;
  }
  if (!front) {
    return renderCamera('front', openForm);
  }
  if (cameraSide) {
    return renderCamera(cameraSide, () => setCameraSide(null));
  }
  if (!back) {
    return (
      <EndorsementStep
        onContinue={() => setCameraSide('back')}
        onCancel={openForm}
      />
    );
  }
  return (
    <DepositReviewStep
      form={form}
      photos={{ front, back }}
      request={request}
      onRetake={setCameraSide}
      onEdit={openForm}
    />
  );
}
