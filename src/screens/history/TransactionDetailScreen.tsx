import { formatSignedMoney } from '../../../domain/money';
import { Banner } from '../../components/common/Banner';
import { DiscardGuard } from '../../components/common/DiscardGuard';
import { HeaderTotal } from '../../components/common/HeaderTotal';
import { LoadableContent } from '../../components/common/LoadableContent';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import {
  ScreenContent,
  ScreenLayout,
} from '../../components/common/ScreenLayout';
import {
  NoteEditor,
  SaveNoteFooter,
} from '../../components/history/NoteEditor';
import { ReceiptPhotos } from '../../components/history/ReceiptPhotos';
import { RefusedEdits } from '../../components/history/RefusedEdits';
import { TagEditor } from '../../components/history/TagEditor';
import { TransactionFields } from '../../components/history/TransactionFields';
import { useNoteInput } from '../../hooks/history/useNoteInput';
import { useReceiptAttachment } from '../../hooks/history/useReceiptAttachment';
import { useTagInput } from '../../hooks/history/useTagInput';
import { useTransactionDetail } from '../../hooks/history/useTransactionDetail';
import { useServices } from '../../services/ServicesContext';
import type { RouteProps } from '../../types/routes';

export function TransactionDetailScreen({
  navigation,
  route,
}: RouteProps<'TransactionDetail'>) {
  const { mediaStore } = useServices();
  const {
    reference,
    row,
    account,
    annotationsQuery,
    annotation,
    knownTags,
    queuedEdits,
    saveChange,
  } = useTransactionDetail(route.params.row);
  const tagInput = useTagInput({
    tags: annotation.tags,
    knownTags,
    saveChange,
  });
  const receiptAttachment = useReceiptAttachment(reference);
  const noteInput = useNoteInput({
    row,
    savedNote: annotation.note,
    saveChange,
  });

  return (
    <ScreenLayout>
      <ScreenHeader title="Transaction" onBack={navigation.goBack}>
        {account && (
          <HeaderTotal text={formatSignedMoney(row.amount, account.currency)} />
        )}
      </ScreenHeader>
      <OfflineNotice />
      <ScreenContent>
        {row.status === 'removed' && (
          <Banner
            tone="neutral"
            message="The institution withdrew this transaction. It’s left out of totals and kept for your tags, note and photos."
          />
        )}
        <TransactionFields row={row} account={account} />
        <LoadableContent
          source={annotationsQuery}
          subject="your tags, note and photos"
        >
          {() => (
            <>
              <TagEditor
                tagInput={tagInput}
                isQueued={queuedEdits.some(
                  edit => edit.change.type !== 'setNote',
                )}
              />
              <RefusedEdits transactionId={row.id} />
              <NoteEditor
                noteInput={noteInput}
                isQueued={queuedEdits.some(
                  edit => edit.change.type === 'setNote',
                )}
              />
              {mediaStore ? (
                <ReceiptPhotos
                  reference={reference}
                  photoIds={annotation.photoIds}
                  receiptAttachment={receiptAttachment}
                />
              ) : (
                <Banner
                  tone="neutral"
                  message="Receipt photos aren’t available in this version of the app."
                />
              )}
            </>
          )}
        </LoadableContent>
      </ScreenContent>
      {annotationsQuery.data && (
        <>
          <SaveNoteFooter noteInput={noteInput} />
          <DiscardGuard
            hasUnsavedInput={
              noteInput.needsSaving ||
              tagInput.isDirty ||
              receiptAttachment.hasUnsavedPhoto
            }
            onDiscard={noteInput.discardDraft}
          />
        </>
      )}
    </ScreenLayout>
  );
}
