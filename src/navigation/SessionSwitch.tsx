import { FatalError } from '../components/common/FatalError';
import { BackgroundTasks } from '../components/session/BackgroundTasks';
import { LockGate } from '../components/session/LockGate';
import { BrandCover } from '../components/session/PrivacyCover';
import { BiometricOfferScreen } from '../screens/session/BiometricOfferScreen';
import { PasscodeSetupScreen } from '../screens/session/PasscodeSetupScreen';
import { UnlockScreen } from '../screens/session/UnlockScreen';
import { useStoreDispatch, useStoreSelector } from '../store';
import { CustomerScopeProvider } from '../store/CustomerScopeProvider';
import { selectPhase } from '../store/slices/session';
import { startApp } from '../store/thunks/startApp';
import { CustomerNavigator } from './CustomerNavigator';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';
import { VisitorNavigator } from './VisitorNavigator';

/** Mounts only the screens that the session's phase permits. */
export function SessionSwitch() {
  const dispatch = useStoreDispatch();
  const phase = useStoreSelector(selectPhase);

  switch (phase) {
    case 'starting':
      return <BrandCover />;
    case 'startFailed':
      return (
        <FatalError
          message="Tributary couldn’t use this phone’s storage. Check that the phone has free space."
          onRetry={() => dispatch(startApp())}
        />
      );
    case 'signedOut':
      return (
        <ThemedNavigationContainer>
          <VisitorNavigator />
        </ThemedNavigationContainer>
      );
    case 'passcodeSetup':
      return <PasscodeSetupScreen />;
    case 'biometricOffer':
      return <BiometricOfferScreen />;
    case 'active':
      return (
        <CustomerScopeProvider>
          <LockGate unlockScreen={<UnlockScreen />}>
            <ThemedNavigationContainer>
              <CustomerNavigator />
              <BackgroundTasks />
            </ThemedNavigationContainer>
          </LockGate>
        </CustomerScopeProvider>
      );
  }
}
