import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { ActionButton } from '../../components/common/ActionButton';
import { Banner } from '../../components/common/Banner';
import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { DiscardGuard } from '../../components/common/DiscardGuard';
import { IconButton } from '../../components/common/IconButton';
import { OfflineReason } from '../../components/common/OfflineReason';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import {
  ScreenContent,
  ScreenFooter,
  ScreenLayout,
} from '../../components/common/ScreenLayout';
import { AffectedPayments } from '../../components/payees/AffectedPayments';
import { PayeeFields } from '../../components/payees/PayeeFields';
import { PasswordSheet } from '../../components/session/PasswordSheet';
import { usePayeeEditor } from '../../hooks/payees/usePayeeEditor';
import { useGoBackWhen } from '../../hooks/useGoBackWhen';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { RouteProps } from '../../types/routes';
import { getErrorMessage } from '../../utils/errors';

export function PayeeFormScreen({
  navigation,
  route,
}: RouteProps<'PayeeForm'>) {
  const { kind, payee } = route.params;
  const editor = usePayeeEditor(kind, payee);
  const {
    form,
    saveMutation,
    deleteMutation,
    detailsToConfirm,
    affectedPayments,
  } = editor;
  const isDisabled = !useIsOnline();
  const [isDeleting, setIsDeleting] = useState(false);
  useGoBackWhen(editor.isFinished);

  return (
    <ScreenLayout>
      <ScreenHeader
        title={payee ? 'Edit payee' : `Add a ${kind}`}
        onBack={navigation.goBack}
        actions={
          payee && (
            <IconButton
              icon={Trash}
              label="Delete payee"
              isDisabled={isDisabled}
              onPress={() => setIsDeleting(true)}
            />
          )
        }
      />
      <ScreenContent>
        <PayeeFields form={form} />
      </ScreenContent>
      <ScreenFooter>
        <Banner
          tone="error"
          message={saveMutation.error && getErrorMessage(saveMutation.error)}
        />
        <OfflineReason />
        <ActionButton
          label="Save payee"
          isBusy={saveMutation.isPending}
          isDisabled={isDisabled}
          onPress={form.submitForm}
        />
      </ScreenFooter>
      {detailsToConfirm && (
        <ConfirmSheet
          icon={CalendarClock}
          title="Update scheduled payments?"
          message="They will be sent with the new details."
          confirm={{
            label: 'Save changes',
            onPress: () => saveMutation.mutate(detailsToConfirm),
          }}
          onClose={editor.cancelConfirmation}
        >
          <AffectedPayments
            title="Scheduled payments"
            source={affectedPayments}
          />
        </ConfirmSheet>
      )}
      {payee && isDeleting && (
        <ConfirmSheet
          icon={Trash}
          isDestructive
          title={`Delete ${payee.name}?`}
          message="Payments that are already on their way aren’t affected."
          error={deleteMutation.error}
          confirm={{
            label: 'Delete',
            isBusy: deleteMutation.isPending,
            isDisabled: !affectedPayments.data,
            onPress: () => deleteMutation.mutate({ payeeId: payee.id }),
          }}
          onClose={() => setIsDeleting(false)}
        >
          <AffectedPayments
            title="These will be cancelled"
            source={affectedPayments}
          />
        </ConfirmSheet>
      )}
      {editor.passwordPrompt && <PasswordSheet {...editor.passwordPrompt} />}
      <DiscardGuard hasUnsavedInput={form.dirty && !editor.isFinished} />
    </ScreenLayout>
  );
}
