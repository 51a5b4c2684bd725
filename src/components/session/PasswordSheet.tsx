import { callables } from '../../../domain/callables';
import type { PasswordPrompt } from '../../hooks/session/usePasswordGate';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../services/ServicesContext';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { BottomSheet } from '../common/BottomSheet';
import { PasswordField } from '../common/PasswordField';

export function PasswordSheet({ onConfirmed, onClose }: PasswordPrompt) {
  const { backend } = useServices();
  const form = useSchemaForm({
    schema: callables.confirmPassword.request,
    initialValues: { password: '' },
    onSubmit: request =>
      backend.call('confirmPassword', request).then(onConfirmed),
  });
  return (
    <BottomSheet title="Confirm it’s you" onClose={onClose}>
      <AppText color="textSecondary" align="center">
        This change needs your internet banking password.
      </AppText>
      <Banner tone="error" message={form.submitErrorMessage} />
      <PasswordField
        autoFocus
        onSubmitEditing={form.submitForm}
        {...form.getTextFieldProps('password')}
      />
      <ActionButton
        label="Continue"
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
      <ActionButton variant="text" label="Cancel" onPress={onClose} />
    </BottomSheet>
  );
}
