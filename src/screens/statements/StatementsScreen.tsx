import orderBy from 'lodash/orderBy';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { formatMonth } from '../../../domain/calendarText';
import { formatMoney } from '../../../domain/money';
import { ActionRow } from '../../components/common/ActionRow';
import { EmptyState } from '../../components/common/EmptyState';
import { LoadableContent } from '../../components/common/LoadableContent';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import { RowGroup } from '../../components/common/RowGroup';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import {
  ScreenContent,
  ScreenLayout,
} from '../../components/common/ScreenLayout';
import { SelectField } from '../../components/common/SelectField';
import { usePortfolio } from '../../hooks/accounts/usePortfolio';
import { useStatementsQuery } from '../../store/queries/statements';
import type { RouteProps } from '../../types/routes';
import { toAccountOption } from '../../utils/accountText';
import { addDependency } from '../../utils/loadable';

export function StatementsScreen({ navigation }: RouteProps<'Statements'>) {
  const portfolio = usePortfolio();
  const accounts =
    portfolio.data?.accounts.filter(account => account.source === 'own') ?? [];
  const statementsQuery = addDependency(useStatementsQuery(), portfolio);
  const [selectedId, setSelectedId] = useState<string>();
  const accountId = selectedId ?? accounts[0]?.id;
  const statements = orderBy(
    statementsQuery.data?.filter(
      statement => statement.accountId === accountId,
    ),
    'month',
    'desc',
  );

  return (
    <ScreenLayout>
      <ScreenHeader title="Statements" onBack={navigation.goBack} />
      <OfflineNotice />
      <ScreenContent>
        {accountId !== undefined && (
          <SelectField
            label="Account"
            options={accounts.map(toAccountOption)}
            value={accountId}
            onChange={setSelectedId}
          />
        )}
        <LoadableContent source={statementsQuery} subject="your statements">
          {() =>
            statements.length === 0 ? (
              <EmptyState
                icon={FileText}
                title="No statements yet"
                message="Statements appear after your first cycle"
              />
            ) : (
              <RowGroup>
                {statements.map(statement => (
                  <ActionRow
                    key={statement.id}
                    icon={FileText}
                    title={formatMonth(statement.month)}
                    detail={`Closing balance ${formatMoney(statement.closingBalance)}`}
                    onPress={() =>
                      navigation.navigate('StatementViewer', { statement })
                    }
                  />
                ))}
              </RowGroup>
            )
          }
        </LoadableContent>
      </ScreenContent>
    </ScreenLayout>
  );
}
