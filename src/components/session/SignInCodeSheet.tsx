import { useMutation } from '@tanstack/react-query';
import { z } from 'zod';
import { type Credentials, signInCodeSchema } from '../../../domain/session';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useStoreDispatch } from '../../store';
import { signIn } from '../../store/thunks/signIn';
import { getErrorMessage } from '../../utils/errors';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { BottomSheet } from '../common/BottomSheet';
import { TextField } from '../common/TextField';

interface Props {
  credentials: Credentials;
  message: string;
  onClose(): void;
}

const codeFormSchema = z.object({ code: signInCodeSchema });

export function SignInCodeSheet({ credentials, message, onClose }: Props) {
  const dispatch = useStoreDispatch();
  const form = useSchemaForm({
    schema: codeFormSchema,
    initialValues: { code: '' },
    onSubmit: ({ code }) => dispatch(signIn(credentials, code)),
  });
  // The server answers a resend with a refusal that says what it did.
  const resend = useMutation({
    mutationFn: () => dispatch(signIn(credentials)),
    onMutate: () => form.resetForm(),
  });

  return (
    <BottomSheet title="Check your email" onClose={onClose}>
      {resend.error ? (
        <Banner tone="neutral" message={getErrorMessage(resend.error)} />
      ) : (
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      )}
      <Banner tone="error" message={form.submitErrorMessage} />
      <TextField
        label="Code"
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={form.submitForm}
        {...form.getTextFieldProps('code')}
      />
      <ActionButton
        label="Continue"
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
      <ActionButton
        variant="text"
        label="Send a new code"
        isBusy={resend.isPending}
        onPress={resend.mutate}
      />
    </BottomSheet>
  );
}
