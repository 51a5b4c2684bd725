import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { formatMoney } from '../../../domain/money';
import type { InstitutionGroup } from '../../../domain/portfolio';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { joinDetails } from '../../utils/detailText';
import { Icon } from '../common/Icon';
import { SectionCaption } from '../common/SectionCaption';
import { Touchable } from '../common/Touchable';
import { InstitutionAccounts } from './InstitutionAccounts';

interface Props {
  group: InstitutionGroup;
  onOpenInstitution(): void;
}

export function InstitutionSection({ group, onOpenInstitution }: Props) {
  const { institution, totals } = group;
  const caption = (
    <View style={styles.caption}>
      <SectionCaption
        title={institution.name}
        trailingText={joinDetails(
          totals.map(total => formatMoney(total.net, total.currency)),
        )}
      />
    </View>
  );
  return (
    <View role="region" aria-label={institution.name} style={styles.section}>
      {institution.source === 'own' ? (
        <View style={styles.heading}>{caption}</View>
      ) : (
        <Touchable
          accessibilityHint="Manage this link"
          onPress={onOpenInstitution}
          style={styles.heading}
        >
          {caption}
          <Icon icon={ChevronRight} color="textMuted" size={16} />
        </Touchable>
      )}
      <InstitutionAccounts group={group} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The heading's touch target supplies the space between sections.
  section: { marginTop: -12 },
  heading: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
  },
  caption: { flex: 1 },
});
