import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import {
  type Payee,
  type PayeeDetails,
  payeeDetailsSchema,
  type PayeeKind,
  formatMobileNumber,
} from '../../../domain/payees';
import { useServices } from '../../services/ServicesContext';
import { useCallableMutation } from '../../store/queries/callableMutation';
import { useScheduledMovementsQuery } from '../../store/queries/movements';
import { generateId } from '../../utils/generateId';
import { deriveLoadable } from '../../utils/loadable';
import { showSuccessToast } from '../../utils/toasts';
import { usePasswordGate } from '../session/usePasswordGate';
import { useSchemaForm } from '../useSchemaForm';

export type PayeeEditor = ReturnType<typeof usePayeeEditor>;

function getInitialValues(kind: PayeeKind, payee: Payee | undefined) {
  const company = payee?.kind === 'company' ? payee : undefined;
  const person = payee?.kind === 'person' ? payee : undefined;
  return {
    kind,
    name: payee?.name ?? '',
    billerAccount: company?.billerAccount ?? '',
    address: company?.address ?? '',
    email: person?.email ?? '',
    mobile: person?.mobile ? formatMobileNumber(person.mobile) : '',
  };
}

export function usePayeeEditor(kind: PayeeKind, payee: Payee | undefined) {
  const { backend } = useServices();
  const { prompt: passwordPrompt, sendWithPassword } = usePasswordGate();
  const scheduled = useScheduledMovementsQuery();
  const [payeeId] = useState(() => payee?.id ?? generateId());
  const [detailsToConfirm, setDetailsToConfirm] = useState<PayeeDetails | null>(
    null,
  );
  const affectedPayments = scheduled.data?.filter(
    movement => movement.type === 'payment' && movement.payeeId === payeeId,
  );

  const deleteMutation = useCallableMutation('deletePayee');
  const saveMutation = useMutation({
    mutationFn: (details: PayeeDetails) =>
      sendWithPassword(() => backend.call('savePayee', { payeeId, details })),
    onMutate: () => setDetailsToConfirm(null),
    onSuccess: saved => saved && showSuccessToast(`${saved.name} saved`),
  });

  const form = useSchemaForm({
    schema: payeeDetailsSchema,
    initialValues: getInitialValues(kind, payee),
    onSubmit: details =>
      !payee || affectedPayments?.length === 0
        ? saveMutation.mutate(details)
        : setDetailsToConfirm(details),
  });

  return {
    form,
    saveMutation,
    deleteMutation,
    passwordPrompt,
    affectedPayments: deriveLoadable(affectedPayments, [scheduled]),
    detailsToConfirm,
    cancelConfirmation: () => setDetailsToConfirm(null),
    isFinished: Boolean(saveMutation.data) || deleteMutation.isSuccess,
  };
}
