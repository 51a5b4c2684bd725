import type { Account } from '../../../domain/accounts';
import type { LinkableAccount } from '../../../domain/callables/linking';
import type { AccountChoice } from '../../hooks/linking/useAccountSelection';
import {
  describeBalance,
  formatAccountName,
  formatMask,
} from '../../utils/accountText';
import { joinDetails } from '../../utils/detailText';
import { ChoiceRow } from '../common/ChoiceRow';
import { RowGroup } from '../common/RowGroup';

interface Props {
  account: LinkableAccount;
  linkedAccounts: Account[];
  choice: AccountChoice;
  onChange(choice: AccountChoice): void;
}

export function LinkableAccountGroup({
  account,
  linkedAccounts,
  choice,
  onChange,
}: Props) {
  const isAskingForMatch =
    choice.isIncluded && account.possibleMatchIds.length > 0;
  const possibleMatches = linkedAccounts.filter(({ id }) =>
    account.possibleMatchIds.includes(id),
  );
  return (
    <RowGroup>
      <ChoiceRow
        role="checkbox"
        title={account.name}
        detail={joinDetails([
          formatMask(account.mask),
          describeBalance(account).amount,
        ])}
        isChecked={choice.isIncluded}
        onPress={() => onChange({ ...choice, isIncluded: !choice.isIncluded })}
      />
      {isAskingForMatch &&
        possibleMatches.map(match => (
          <ChoiceRow
            key={match.id}
            role="radio"
            title={`This is ${formatAccountName(match)}`}
            detail={`Last balance ${describeBalance(match).amount}. Keeps its history.`}
            isChecked={choice.matchedAccountId === match.id}
            onPress={() => onChange({ ...choice, matchedAccountId: match.id })}
          />
        ))}
      {isAskingForMatch && (
        <ChoiceRow
          role="radio"
          title="This is a different account"
          isChecked={choice.matchedAccountId === null}
          onPress={() => onChange({ ...choice, matchedAccountId: null })}
        />
      )}
    </RowGroup>
  );
}
