import Landmark from 'lucide-react-native/icons/landmark';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import type { InstitutionGroup } from '../../../domain/portfolio';
import { InstitutionAccounts } from '../../components/accounts/InstitutionAccounts';
import { ActionRow } from '../../components/common/ActionRow';
import { DetailRow } from '../../components/common/DetailRow';
import { EmptyState } from '../../components/common/EmptyState';
import { LoadableContent } from '../../components/common/LoadableContent';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import { RowGroup } from '../../components/common/RowGroup';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import {
  ScreenContent,
  ScreenLayout,
} from '../../components/common/ScreenLayout';
import { RemoveInstitutionSheet } from '../../components/linking/RemoveInstitutionSheet';
import { usePortfolio } from '../../hooks/accounts/usePortfolio';
import { useRefresh } from '../../hooks/accounts/useRefresh';
import { useInstantFormatter } from '../../hooks/useInstantFormatter';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { RouteProps } from '../../types/routes';

export function InstitutionDetailScreen({
  navigation,
  route,
}: RouteProps<'InstitutionDetail'>) {
  const { institutionId } = route.params;
  const portfolio = usePortfolio();
  const group = portfolio.data?.groups.find(
    ({ institution }) => institution.id === institutionId,
  );
  const refresh = useRefresh();
  const formatInstant = useInstantFormatter();
  const isOnline = useIsOnline();
  // Held in state, because `group` disappears before the removal responds.
  const [groupToRemove, setGroupToRemove] = useState<InstitutionGroup | null>(
    null,
  );
  const institutionName = group?.institution.name ?? 'Institution';

  return (
    <ScreenLayout>
      <ScreenHeader title={institutionName} onBack={navigation.goBack} />
      <OfflineNotice />
      {group ? (
        <ScreenContent refresh={refresh}>
          <InstitutionAccounts group={group} />
          <RowGroup
            title="Connection"
            footnote="Linked accounts are view-only. Tributary can’t move their money."
          >
            <DetailRow
              label="Status"
              value={
                group.institution.syncFailure ? 'Not updating' : 'Connected'
              }
            />
            <DetailRow
              label="Last synced"
              value={formatInstant(group.institution.lastSyncAt)}
            />
          </RowGroup>
          <RowGroup>
            <ActionRow
              icon={Plus}
              title="Add more accounts"
              isDisabled={!isOnline}
              onPress={() =>
                navigation.navigate('AccountSelection', {
                  institutionId,
                  institutionName,
                })
              }
            />
            <ActionRow
              icon={Trash}
              tone="error"
              title="Remove institution"
              isDisabled={!isOnline}
              onPress={() => setGroupToRemove(group)}
            />
          </RowGroup>
        </ScreenContent>
      ) : (
        <LoadableContent source={portfolio} subject="this institution">
          {() => (
            <EmptyState
              icon={Landmark}
              title="No longer linked"
              message="This institution was removed."
            />
          )}
        </LoadableContent>
      )}
      {groupToRemove && (
        <RemoveInstitutionSheet
          group={groupToRemove}
          onRemoved={navigation.goBack}
          onClose={() => setGroupToRemove(null)}
        />
      )}
    </ScreenLayout>
  );
}
