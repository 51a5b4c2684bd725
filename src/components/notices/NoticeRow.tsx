import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import type { Notice, NoticeTarget } from '../../../domain/notices';
import { useInstantFormatter } from '../../hooks/useInstantFormatter';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface Props {
  notice: Notice;
  isNew: boolean;
  onOpenTarget(target: NoticeTarget): void;
}

export function NoticeRow({
  notice: { title, body, createdAt, target },
  isNew,
  onOpenTarget,
}: Props) {
  const formatInstant = useInstantFormatter();
  const content = (
    <View style={styles.text}>
      <AppText variant="rowTitle">{title}</AppText>
      <AppText variant="message" color="textSecondary">
        {body}
      </AppText>
      <View style={styles.footer}>
        {isNew && <Badge tone="highlight" label="New" />}
        <AppText variant="small" color="textMuted">
          {formatInstant(createdAt)}
        </AppText>
      </View>
    </View>
  );

  return target ? (
    <Touchable onPress={() => onOpenTarget(target)} style={styles.row}>
      {content}
      <Icon icon={ChevronRight} color="textMuted" />
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, padding: 14 },
  text: { flex: 1, gap: 4 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
