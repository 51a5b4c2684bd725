import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import type { AnnotationChange } from '../../../domain/history/annotations';
import { useEditQueue } from '../../store/queries/editQueue';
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

export function RefusedEdits({ transactionId }: Props) {
  const { refusedEdits, removeEdit, setRefusalMessage } = useEditQueue();
  return refusedEdits
    .filter(
      edit =>
        transactionId === undefined || edit.transactionId === transactionId,
    )
    .map(({ id, change, description, refusalMessage }) => (
      <Surface key={id}>
        <RowContent
          icon={CircleAlert}
          tone="error"
          title={TITLES[change.type]}
          detail={`${description}: ${refusalMessage}`}
        />
        <AppText selectable style={styles.text}>
          {change.type === 'setNote' ? change.note : change.tag}
        </AppText>
        <View style={styles.actions}>
          <ActionButton
            variant="text"
            label="Discard"
            onPress={() => removeEdit(id).catch(showErrorToast)}
          />
          <ActionButton
            variant="text"
            label="Retry"
            onPress={() => setRefusalMessage(id, null).catch(showErrorToast)}
          />
        </View>
      </Surface>
    ));
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: 14 },
  actions: { flexDirection: 'row', justifyContent: 'flex-end' },
});
