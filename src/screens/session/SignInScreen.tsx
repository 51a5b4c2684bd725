import MapPin from 'lucide-react-native/icons/map-pin';
import { useRef } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { bankConfig } from '../../../domain/bankConfig';
import { ActionButton } from '../../components/common/ActionButton';
import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { Wordmark } from '../../components/common/BrandMark';
import { PasswordField } from '../../components/common/PasswordField';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import {
  ScreenContent,
  ScreenLayout,
} from '../../components/common/ScreenLayout';
import { TextField } from '../../components/common/TextField';
import { SignInCodeSheet } from '../../components/session/SignInCodeSheet';
import { useSignInForm } from '../../hooks/session/useSignInForm';
import { useOpenDialer } from '../../hooks/useOpenDialer';
import type { RouteProps } from '../../types/routes';

export function SignInScreen({ navigation }: RouteProps<'SignIn'>) {
  const {
    form,
    exitMessage,
    errorMessage,
    needsSupport,
    codeRequest,
    cancelCodeRequest,
  } = useSignInForm();
  const callSupport = useOpenDialer();
  const passwordInput = useRef<TextInput>(null);

  return (
    <ScreenLayout>
      <ScreenHeader title={<Wordmark />}>
        <AppText color="headerTextSecondary">
          All your accounts, at every bank, in one view.
        </AppText>
      </ScreenHeader>
      <ScreenContent>
        <AppText role="heading" variant="largeTitle" style={styles.title}>
          Welcome
        </AppText>
        <AppText color="textSecondary">
          Use the same username and password as for internet banking.
        </AppText>
        {errorMessage ? (
          <Banner
            tone="error"
            message={errorMessage}
            action={
              needsSupport ? { label: 'Call', onPress: callSupport } : undefined
            }
          />
        ) : (
          <Banner tone="neutral" message={exitMessage} />
        )}
        <TextField
          label="Username"
          autoCapitalize="none"
          autoComplete="username"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordInput.current?.focus()}
          {...form.getTextFieldProps('username')}
        />
        <PasswordField
          ref={passwordInput}
          onSubmitEditing={form.submitForm}
          {...form.getTextFieldProps('password')}
        />
        <ActionButton
          label="Sign in"
          isBusy={form.isSubmitting}
          onPress={form.submitForm}
        />
        <AppText variant="detail" color="textMuted" align="center">
          Enrollment in {bankConfig.name} digital banking is required. To enroll
          or reset your password, call {bankConfig.supportPhone}.
        </AppText>
        <ActionButton
          variant="text"
          icon={MapPin}
          label="Find a branch or ATM"
          onPress={() => navigation.navigate('Finder')}
        />
      </ScreenContent>
      {codeRequest && (
        <SignInCodeSheet {...codeRequest} onClose={cancelCodeRequest} />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: 12, marginBottom: -10 },
});
