import { bankConfig } from '../../domain/bankConfig';
import { formatMoney, toMinorUnits } from '../../domain/money';
import type { Portfolio } from '../../domain/portfolio';
import { formatCount } from '../../domain/text';
import { joinDetails } from './detailText';

const ZERO = toMinorUnits(0);
const EMPTY_TOTAL = {
  currency: bankConfig.currency,
  net: ZERO,
  held: ZERO,
  owed: ZERO,
};

export function describeNetTotal({
  totals,
  staleAccounts,
  uncountedAccounts,
}: Portfolio) {
  const [{ currency, net, held, owed } = EMPTY_TOTAL, ...otherTotals] = totals;
  const uncountedNames = uncountedAccounts
    .map(account => account.name)
    .join(', ');
  return {
    mainTotal: formatMoney(net, currency),
    otherTotals: otherTotals.map(total =>
      formatMoney(total.net, total.currency),
    ),
    breakdown: joinDetails([
      owed > 0 && `${formatMoney(held, currency)} held`,
      owed > 0 && `${formatMoney(owed, currency)} owed`,
      staleAccounts.length > 0 &&
        `${formatCount(staleAccounts.length, 'account')} stale`,
      uncountedNames && `Leaves out ${uncountedNames} (balance unavailable)`,
    ]),
  };
}
