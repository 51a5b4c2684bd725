import { MAX_PASSCODE_ATTEMPTS } from '../../../domain/passcode';
import { isRefusal } from '../../../domain/refusals';
import { credentialsSchema } from '../../../domain/session';
import { useStoreDispatch, useStoreSelector } from '../../store';
import {
  type ExitReason,
  selectExitReason,
  selectSavedUsername,
} from '../../store/slices/session';
import { signIn } from '../../store/thunks/signIn';
import { useSchemaForm } from '../useSchemaForm';

const EXIT_MESSAGES: Record<ExitReason, string> = {
  sessionEnded: 'Your session has ended. Sign in to continue.',
  signedOut: 'You’re signed out.',
  passcodeAttemptsExceeded: `You were signed out after ${MAX_PASSCODE_ATTEMPTS} wrong passcodes. Sign in to set a new one.`,
  passcodeForgotten: 'Sign in to set a new passcode.',
};

export function useSignInForm() {
  const dispatch = useStoreDispatch();
  const username = useStoreSelector(selectSavedUsername);
  const exitReason = useStoreSelector(selectExitReason);
  const form = useSchemaForm({
    schema: credentialsSchema,
    initialValues: { username, password: '' },
    onSubmit: credentials => dispatch(signIn(credentials)),
  });
  const error = form.submitError;

  return {
    form,
    exitMessage: exitReason && EXIT_MESSAGES[exitReason],
    errorMessage: form.submitErrorMessage,
    needsSupport:
      isRefusal(error, 'accountLocked') || isRefusal(error, 'notEnrolled'),
  };
}
