import { formatDate } from '../../../domain/calendarText';
import { formatSignedMoney } from '../../../domain/money';
import type { Pairing } from '../../../domain/outlook/pairing';
import { ActionButton } from '../../components/common/ActionButton';
import { AppText } from '../../components/common/AppText';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import { RowContent } from '../../components/common/RowContent';
import { RowGroup } from '../../components/common/RowGroup';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import {
  ScreenContent,
  ScreenLayout,
} from '../../components/common/ScreenLayout';
import { usePortfolio } from '../../hooks/accounts/usePortfolio';
import { useDismissal } from '../../hooks/outlook/useDismissal';
import type { RouteProps } from '../../types/routes';
import { joinDetails } from '../../utils/accountText';

function PairingGroup({ outgoing, incoming }: Pairing) {
  const accounts = usePortfolio().data?.accountsById;
  const { isDismissed, buttonProps } = useDismissal({
    kind: 'pairing',
    targetId: outgoing.id,
    accountId: outgoing.accountId,
  });
  return (
    <RowGroup title={isDismissed ? 'Counted as money in and out' : 'Left out'}>
      {[outgoing, incoming].map(row => {
        const account = accounts?.get(row.accountId);
        return (
          <RowContent
            key={row.id}
            title={row.description}
            detail={joinDetails([account?.name, formatDate(row.date)])}
          >
            <AppText variant="amount" isNumeric>
              {formatSignedMoney(row.amount, account?.currency)}
            </AppText>
          </RowContent>
        );
      })}
      <ActionButton
        variant="text"
        label={isDismissed ? 'Pair again' : 'Undo pairing'}
        {...buttonProps}
      />
    </RowGroup>
  );
}

export function PairingsScreen({ navigation, route }: RouteProps<'Pairings'>) {
  return (
    <ScreenLayout>
      <ScreenHeader title="Between your accounts" onBack={navigation.goBack} />
      <OfflineNotice />
      <ScreenContent>
        <AppText color="textSecondary">
          These look like money moved between your own accounts, so they aren’t
          counted as income or spending.
        </AppText>
        {route.params.pairings.map(pairing => (
          <PairingGroup key={pairing.outgoing.id} {...pairing} />
        ))}
      </ScreenContent>
    </ScreenLayout>
  );
}
