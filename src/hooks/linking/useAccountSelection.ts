import { useState } from 'react';
import type { LinkableAccount } from '../../../domain/callables/linking';
import { useCallableMutation } from '../../store/queries/callableMutation';
import { useLinkableAccountsQuery } from '../../store/queries/institutions';
import { getErrorMessage } from '../../utils/errors';
import { addDependency } from '../../utils/loadable';
import { usePortfolio } from '../accounts/usePortfolio';

export interface AccountChoice {
  isIncluded: boolean;
  /** Null means a new account; undefined means not answered yet. */
  matchedAccountId: string | null | undefined;
}

export function useAccountSelection(
  institutionId: string,
  onSaved: (accountCount: number) => void,
) {
  const portfolio = usePortfolio();
  // Without the linked accounts, an ambiguous account could only be added anew.
  const linkableAccounts = addDependency(
    useLinkableAccountsQuery(institutionId),
    portfolio,
  );
  const linkedAccounts = portfolio.data?.accounts ?? [];
  const mutation = useCallableMutation('selectAccounts');
  const [choices, setChoices] = useState(new Map<string, AccountChoice>());
  const [validationMessage, setValidationMessage] = useState<string | null>(
    null,
  );

  function getChoice(account: LinkableAccount): AccountChoice {
    const isAmbiguous = account.possibleMatchIds.length > 0;
    return (
      choices.get(account.providerAccountId) ?? {
        isIncluded: true,
        matchedAccountId: isAmbiguous ? undefined : null,
      }
    );
  }

  function setChoice(account: LinkableAccount, choice: AccountChoice) {
    setValidationMessage(null);
    setChoices(new Map(choices).set(account.providerAccountId, choice));
  }

  function validateSelection(included: LinkableAccount[]): string | null {
    const unanswered = included.find(
      account => getChoice(account).matchedAccountId === undefined,
    );
    if (unanswered) {
      return `Tell us whether ${unanswered.name} is an account you already linked.`;
    }
    const hasLinkedAccounts = linkedAccounts.some(
      account => account.institutionId === institutionId,
    );
    return included.length === 0 && !hasLinkedAccounts
      ? 'Choose at least one account.'
      : null;
  }

  function saveSelection() {
    const included = (linkableAccounts.data ?? []).filter(
      account => getChoice(account).isIncluded,
    );
    const message = validateSelection(included);
    setValidationMessage(message);
    if (message) {
      return;
    }
    const selections = included.map(account => ({
      providerAccountId: account.providerAccountId,
      matchedAccountId: getChoice(account).matchedAccountId ?? null,
    }));
    mutation.mutate(
      { institutionId, selections },
      { onSuccess: () => onSaved(selections.length) },
    );
  }

  return {
    linkableAccounts,
    linkedAccounts,
    getChoice,
    setChoice,
    saveSelection,
    isSaving: mutation.isPending,
    errorMessage:
      validationMessage ?? (mutation.error && getErrorMessage(mutation.error)),
  };
}
