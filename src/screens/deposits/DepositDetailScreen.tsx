import Search from 'lucide-react-native/icons/search';
import { EmptyState } from '../../components/common/EmptyState';
import { LoadableContent } from '../../components/common/LoadableContent';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import {
  ScreenContent,
  ScreenLayout,
} from '../../components/common/ScreenLayout';
import { CheckThumbnails } from '../../components/deposits/CheckThumbnails';
import { DepositDetails } from '../../components/deposits/DepositDetails';
import { useDepositsQuery } from '../../store/queries/deposits';
import type { RouteProps } from '../../types/routes';

export function DepositDetailScreen({
  navigation,
  route,
}: RouteProps<'DepositDetail'>) {
  const depositsQuery = useDepositsQuery();
  const deposit = depositsQuery.data?.find(
    ({ id }) => id === route.params.depositId,
  );
  return (
    <ScreenLayout>
      <ScreenHeader title="Check deposit" onBack={navigation.goBack} />
      <OfflineNotice />
      <LoadableContent source={depositsQuery} subject="this deposit">
        {() =>
          deposit ? (
            <ScreenContent>
              <DepositDetails deposit={deposit} />
              <CheckThumbnails deposit={deposit} />
            </ScreenContent>
          ) : (
            <EmptyState
              icon={Search}
              title="Not on this phone yet"
              message="This deposit will appear once we hear from the bank."
            />
          )
        }
      </LoadableContent>
    </ScreenLayout>
  );
}
