import Search from 'lucide-react-native/icons/search';
import { EmptyState } from '../../components/common/EmptyState';
import { LoadableContent } from '../../components/common/LoadableContent';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import {
  ScreenContent,
  ScreenLayout,
} from '../../components/common/ScreenLayout';
import { CancelMovementActions } from '../../components/movements/CancelMovementActions';
import { MovementDetails } from '../../components/movements/MovementDetails';
import { useMovementQuery } from '../../store/queries/movements';
import type { RouteProps } from '../../types/routes';

export function MovementDetailScreen({
  navigation,
  route,
}: RouteProps<'MovementDetail'>) {
  const { type, listedMovement } = route.params;
  const query = useMovementQuery(route.params);
  return (
    <ScreenLayout>
      <ScreenHeader
        title={type === 'transfer' ? 'Transfer' : 'Payment'}
        onBack={navigation.goBack}
      />
      <OfflineNotice />
      <LoadableContent
        source={{
          ...query,
          data: query.data === undefined ? listedMovement : query.data,
        }}
        subject={`this ${type}`}
      >
        {movement =>
          movement ? (
            <>
              <ScreenContent>
                <MovementDetails movement={movement} />
              </ScreenContent>
              <CancelMovementActions movement={movement} />
            </>
          ) : (
            <EmptyState
              icon={Search}
              title="Not found"
              message={`We have no record of this ${type}.`}
            />
          )
        }
      </LoadableContent>
    </ScreenLayout>
  );
}
