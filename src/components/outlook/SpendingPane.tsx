import { useState } from 'react';
import { bankConfig } from '../../../domain/bankConfig';
import { formatMonth } from '../../../domain/calendarText';
import { usePortfolio } from '../../hooks/accounts/usePortfolio';
import { useSpending } from '../../hooks/outlook/useSpending';
import { Chip, ChipGroup } from '../common/Chip';
import { LoadableContent } from '../common/LoadableContent';
import { SelectField } from '../common/SelectField';
import { SpendingReport } from './SpendingReport';

export function SpendingPane() {
  const [currency, setCurrency] = useState<string>(bankConfig.currency);
  const [month, setMonth] = useState<string>();
  const spendingQuery = useSpending(currency);
  const accounts = usePortfolio().data?.accounts ?? [];
  const currencies = [
    ...new Set([...accounts.map(account => account.currency), currency]),
  ];
  const flows = spendingQuery.data?.flows ?? [];
  const selectedFlow = flows.find(flow => flow.month === month) ?? flows[0];

  return (
    <LoadableContent source={spendingQuery} subject="your spending">
      {spending =>
        selectedFlow && (
          <>
            <SelectField
              label="Month"
              isLabelHidden
              options={flows.map(flow => ({
                value: flow.month,
                title: formatMonth(flow.month),
              }))}
              value={selectedFlow.month}
              onChange={setMonth}
            />
            {currencies.length > 1 && (
              <ChipGroup>
                {currencies.map(code => (
                  <Chip
                    key={code}
                    label={code}
                    isChecked={code === currency}
                    onPress={() => setCurrency(code)}
                  />
                ))}
              </ChipGroup>
            )}
            <SpendingReport
              spending={spending}
              selectedFlow={selectedFlow}
              currency={currency}
            />
          </>
        )
      }
    </LoadableContent>
  );
}
