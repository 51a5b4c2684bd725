import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { Movement } from '../../../domain/movements/movement';
import { ActionButton } from '../../components/common/ActionButton';
import { EmptyState } from '../../components/common/EmptyState';
import { LoadableContent } from '../../components/common/LoadableContent';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import { RowGroup } from '../../components/common/RowGroup';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import {
  ScreenContent,
  ScreenLayout,
} from '../../components/common/ScreenLayout';
import { MovementRow } from '../../components/movements/MovementRow';
import { usePortfolio } from '../../hooks/accounts/usePortfolio';
import { usePastMovements } from '../../hooks/movements/usePastMovements';
import { useScheduledMovementsQuery } from '../../store/queries/movements';
import type { RouteProps } from '../../types/routes';

export function MovementsScreen({ navigation }: RouteProps<'Movements'>) {
  const accounts = usePortfolio().data?.accountsById;
  const scheduled = useScheduledMovementsQuery();
  const past = usePastMovements();
  // Until either list has loaded, one loading or error state stands for both.
  const hasLoadedList =
    Boolean(scheduled.data ?? past.query.data) || past.movements.length > 0;

  function renderGroup(title: string, movements: Movement[]) {
    return (
      movements.length > 0 && (
        <RowGroup title={title}>
          {movements.map(movement => (
            <MovementRow
              key={movement.id}
              movement={movement}
              accounts={accounts}
            />
          ))}
        </RowGroup>
      )
    );
  }

  return (
    <ScreenLayout>
      <ScreenHeader title="Payments and transfers" onBack={navigation.goBack} />
      <OfflineNotice />
      <ScreenContent>
        {hasLoadedList && (
          <LoadableContent source={scheduled} subject="what’s coming up">
            {movements => renderGroup('Coming up', movements)}
          </LoadableContent>
        )}
        {renderGroup('Past', past.movements)}
        <LoadableContent
          source={past.query}
          subject="your payments and transfers"
        >
          {movements =>
            movements.length === 0 ? (
              <EmptyState
                icon={CalendarClock}
                title="Nothing here yet"
                message="Payments and transfers appear here, scheduled and past."
                action={{
                  label: 'Make a payment',
                  onPress: () => navigation.popTo('Pay'),
                }}
              />
            ) : (
              past.hasMore && (
                <ActionButton
                  variant="text"
                  label="Show older"
                  onPress={past.loadMore}
                />
              )
            )
          }
        </LoadableContent>
      </ScreenContent>
    </ScreenLayout>
  );
}
