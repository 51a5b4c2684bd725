import { useNavigation } from '@react-navigation/native';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { formatDate } from '../../../domain/calendarText';
import { useDraftCleanup } from '../../hooks/history/useDraftCleanup';
import { useToday } from '../../hooks/useToday';
import { type NoteDraft, useNoteDrafts } from '../../store/queries/noteDrafts';
import { joinDetails } from '../../utils/detailText';
import { ActionRow } from '../common/ActionRow';
import { FreezeWhileBlurred } from '../common/FreezeWhileBlurred';
import { Surface } from '../common/Surface';

function UnfinishedNote({ draft }: { draft: NoteDraft }) {
  const { row } = draft;
  const navigation = useNavigation();
  const today = useToday();
  const { isObsolete } = useDraftCleanup(draft);

  if (isObsolete) {
    return null;
  }
  return (
    <Surface>
      <ActionRow
        icon={StickyNote}
        tone="warning"
        title="Finish your note"
        detail={joinDetails([row.description, formatDate(row.date, today)])}
        onPress={() => navigation.navigate('TransactionDetail', { row })}
      />
    </Surface>
  );
}

/** Lists the notes that a restart or an ended session interrupted. */
export function UnfinishedNotes() {
  const { drafts } = useNoteDrafts();
  return (
    <FreezeWhileBlurred>
      {drafts.map(draft => (
        <UnfinishedNote key={draft.row.id} draft={draft} />
      ))}
    </FreezeWhileBlurred>
  );
}
