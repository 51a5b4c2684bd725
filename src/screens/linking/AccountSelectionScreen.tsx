import CircleCheck from 'lucide-react-native/icons/circle-check';
import { formatCount } from '../../../domain/text';
import { ActionButton } from '../../components/common/ActionButton';
import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { EmptyState } from '../../components/common/EmptyState';
import { LoadableContent } from '../../components/common/LoadableContent';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import {
  ScreenContent,
  ScreenFooter,
  ScreenLayout,
} from '../../components/common/ScreenLayout';
import { LinkableAccountGroup } from '../../components/linking/LinkableAccountGroup';
import { useAccountSelection } from '../../hooks/linking/useAccountSelection';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { RouteProps } from '../../types/routes';
import { showSuccessToast } from '../../utils/toasts';

export function AccountSelectionScreen({
  navigation,
  route,
}: RouteProps<'AccountSelection'>) {
  const { institutionId, institutionName } = route.params;
  const isOnline = useIsOnline();
  const selection = useAccountSelection(institutionId, accountCount => {
    if (accountCount > 0) {
      showSuccessToast(`${formatCount(accountCount, 'account')} linked`);
    }
    navigation.popTo('Tabs');
  });

  return (
    <ScreenLayout>
      <ScreenHeader
        title="Choose accounts"
        onBack={() => navigation.popTo('Tabs')}
      />
      <OfflineNotice />
      <ScreenContent>
        <LoadableContent
          source={selection.linkableAccounts}
          subject="these accounts"
        >
          {accounts =>
            accounts.length === 0 ? (
              <EmptyState
                icon={CircleCheck}
                title="Nothing more to add"
                message={`${institutionName} lists no other accounts for this login.`}
              />
            ) : (
              <>
                <AppText color="textSecondary">
                  Which {institutionName} accounts do you want to see in
                  Tributary?
                </AppText>
                {accounts.map(account => (
                  <LinkableAccountGroup
                    key={account.providerAccountId}
                    account={account}
                    linkedAccounts={selection.linkedAccounts}
                    choice={selection.getChoice(account)}
                    onChange={choice => selection.setChoice(account, choice)}
                  />
                ))}
              </>
            )
          }
        </LoadableContent>
      </ScreenContent>
      {selection.linkableAccounts.data && (
        <ScreenFooter>
          <Banner tone="error" message={selection.errorMessage} />
          <ActionButton
            label="Done"
            isBusy={selection.isSaving}
            isDisabled={!isOnline}
            onPress={selection.saveSelection}
          />
        </ScreenFooter>
      )}
    </ScreenLayout>
  );
}
