import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import type { AnnotationChange } from '../../../domain/history/annotations';
import { useAnnotations } from '../../hooks/history/useAnnotations';
import { type QueuedEdit, useEditQueue } from '../../store/queries/editQueue';
import { joinDetails } from '../../utils/detailText';
import { showErrorToast } from '../../utils/toasts';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { RowContent } from '../common/RowContent';
import { Surface } from '../common/Surface';

interface Props {
  /** Omit to list the refused edits of every transaction. */
  transactionId?: string;
}

const TITLES: Record<AnnotationChange['type'], string> = {
  addTag: 'A tag wasn’t added',
  removeTag: 'A tag wasn’t removed',
  setNote: 'A note wasn’t saved',
};

function RefusedEdit({
  edit,
  showsDescription,
}: {
  edit: QueuedEdit;
  showsDescription: boolean;
}) {
  const { id, transactionId, change, description, refusalMessage } = edit;
  const { removeEdit, retryEdit } = useEditQueue();
  const savedNote = useAnnotations().data?.get(transactionId)?.note ?? '';
  return (
    <Surface>
      <RowContent
        icon={CircleAlert}
        tone="error"
        title={TITLES[change.type]}
        detail={joinDetails([showsDescription && description, refusalMessage])}
      />
      <View style={styles.texts}>
        <AppText selectable>
          {change.type === 'setNote' ? change.note : change.tag}
        </AppText>
        {change.type === 'setNote' && savedNote !== '' && (
          <AppText selectable variant="detail" color="textMuted">
            Saved note: {savedNote}
          </AppText>
        )}
      </View>
      <View style={styles.actions}>
        <ActionButton
          variant="text"
          label="Discard"
          onPress={() => removeEdit(id).catch(showErrorToast)}
        />
        <ActionButton
          variant="text"
          label="Retry"
          onPress={() => retryEdit(edit, savedNote).catch(showErrorToast)}
        />
      </View>
    </Surface>
  );
}

export function RefusedEdits({ transactionId }: Props) {
  const { refusedEdits } = useEditQueue();
  const isAcrossTransactions = transactionId === undefined;
  return refusedEdits
    .filter(
      edit => isAcrossTransactions || edit.transactionId === transactionId,
    )
    .map(edit => (
      <RefusedEdit
        key={edit.id}
        edit={edit}
        showsDescription={isAcrossTransactions}
      />
    ));
}

const styles = StyleSheet.create({
  texts: { gap: 6, paddingHorizontal: 14 },
  actions: { flexDirection: 'row', justifyContent: 'flex-end' },
});
