import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useAccountsQuery } from '../../store/queries/accounts';
import { type NoteDraft, useNoteDrafts } from '../../store/queries/noteDrafts';
import { useAnnotations } from './useAnnotations';

/** Deletes a draft that changes nothing, or whose account was removed. */
export function useDraftCleanup({ row, text, previousNote }: NoteDraft): {
  isObsolete: boolean;
} {
  const { deleteDraft } = useNoteDrafts();
  const { data: accounts, isFromCache } = useAccountsQuery();
  const savedNote = useAnnotations().data?.get(row.id)?.note;
  // On a covered screen, the customer may still be editing the draft.
  const isFocused = useIsFocused();
  const isAccountRemoved =
    accounts?.every(({ id }) => id !== row.accountId) ?? false;
  const isObsolete =
    isAccountRemoved || [previousNote, savedNote].includes(text.trim());

  const deleteOwnDraft = useEffectEvent(() => deleteDraft(row.id));
  useEffect(() => {
    if (isObsolete && isFocused && !isFromCache) {
      deleteOwnDraft();
    }
  }, [isObsolete, isFocused, isFromCache]);

  return { isObsolete };
}
