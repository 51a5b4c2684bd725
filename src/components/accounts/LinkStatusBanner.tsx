import { useNavigation } from '@react-navigation/native';
import type { Institution, SyncFailure } from '../../../domain/institutions';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Banner } from '../common/Banner';

interface Props {
  institution: Institution;
}

const FAILURE_MESSAGES: Record<SyncFailure, string> = {
  loginRequired: 'Sign in again to update',
  revoked: 'Access was turned off at this institution',
  outage: 'This institution isn’t responding. We’ll keep trying.',
  rateLimited: 'This institution is limiting updates. We’ll keep trying.',
};

export function LinkStatusBanner({ institution }: Props) {
  const navigation = useNavigation();
  const isDisabled = !useIsOnline();
  const { id: institutionId, name: institutionName, syncFailure } = institution;

  function handleReconnect() {
    navigation.navigate('ProviderSignIn', {
      institutionName,
      target: { mode: 'reconnect', institutionId },
    });
  }

  function handleChooseAccounts() {
    navigation.navigate('AccountSelection', { institutionId, institutionName });
  }

  if (syncFailure) {
    return (
      <Banner
        tone="warning"
        message={FAILURE_MESSAGES[syncFailure]}
        action={{ label: 'Reconnect', isDisabled, onPress: handleReconnect }}
      />
    );
  }
  if (institution.needsAccountSelection) {
    return (
      <Banner
        tone="neutral"
        message="One step left to finish linking"
        action={{
          label: 'Choose accounts',
          isDisabled,
          onPress: handleChooseAccounts,
        }}
      />
    );
  }
  return null;
}
