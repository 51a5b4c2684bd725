import { useState } from 'react';
import { MAX_PASSCODE_ATTEMPTS } from '../../../domain/passcode';
import { isRefusal } from '../../../domain/refusals';
import { type Credentials, credentialsSchema } from '../../../domain/session';
import { useStoreDispatch, useStoreSelector } from '../../store';
import {
  type ExitReason,
  selectExitReason,
  selectSavedUsername,
} from '../../store/slices/session';
import { signIn } from '../../store/thunks/signIn';
import { getErrorMessage } from '../../utils/errors';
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
  const [codeRequest, setCodeRequest] = useState<{
    credentials: Credentials;
    message: string;
  } | null>(null);
  const form = useSchemaForm({
    schema: credentialsSchema,
    initialValues: { username, password: '' },
    async onSubmit(credentials) {
      try {
        await dispatch(signIn(credentials));
      } catch (failure) {
        if (!isRefusal(failure, 'codeRequired')) {
          throw failure;
        }
        setCodeRequest({ credentials, message: getErrorMessage(failure) });
      }
    },
  });
  const error = form.submitError;

  return {
    form,
    codeRequest,
    cancelCodeRequest: () => setCodeRequest(null),
    exitMessage: exitReason && EXIT_MESSAGES[exitReason],
    errorMessage: form.submitErrorMessage,
    needsSupport:
      isRefusal(error, 'accountLocked') || isRefusal(error, 'notEnrolled'),
  };
}
