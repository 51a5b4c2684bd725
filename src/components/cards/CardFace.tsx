import Lock from 'lucide-react-native/icons/lock';
import Nfc from 'lucide-react-native/icons/nfc';
import { View } from 'react-native';
import {
  type Card,
  type CardStatus,
  getCardStatus,
} from '../../../domain/cards';
import { cornerRadius, type Tone } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { BrandMark } from '../common/BrandMark';
import { HeaderBackdrop } from '../common/HeaderBackdrop';
import { Icon } from '../common/Icon';

interface Props {
  card: Card;
  accountName: string | undefined;
}

const STATUSES: Record<CardStatus, { label: string; tone: Tone }> = {
  active: { label: 'Active', tone: 'success' },
  off: { label: 'Off', tone: 'warning' },
  ordered: { label: 'Not activated', tone: 'neutral' },
  reordered: { label: 'Reordered', tone: 'neutral' },
  closed: { label: 'Closed', tone: 'error' },
};

export function CardFace({ card, accountName }: Props) {
  const styles = useStyles();
  const status = getCardStatus(card);
  const cardName = card.mask
    ? `Debit card ending in ${card.mask}`
    : 'New debit card';
  return (
    <View
      accessible
      role="img"
      aria-label={`${cardName}, ${STATUSES[status].label}`}
      style={styles.card}
    >
      <HeaderBackdrop />
      <View style={styles.line}>
        <BrandMark size={32} />
        <Badge {...STATUSES[status]} />
      </View>
      <View style={styles.line}>
        <View style={styles.chip} />
        <Icon
          icon={status === 'off' ? Lock : Nfc}
          color="headerTextSecondary"
          size={24}
        />
      </View>
      <AppText
        variant="title"
        color="headerText"
        isNumeric
        maxFontSizeMultiplier={1}
      >
        {card.mask ? `•••• ${card.mask}` : 'New card'}
      </AppText>
      <View style={styles.line}>
        <AppText
          variant="detail"
          color="headerTextSecondary"
          style={styles.accountName}
        >
          {accountName}
        </AppText>
        <AppText variant="caption" color="headerText">
          Debit
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  card: {
    minHeight: 200,
    justifyContent: 'space-between',
    gap: 10,
    padding: 20,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: cornerRadius.card,
    borderColor: palette.divider,
  },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
  },
  chip: {
    width: 40,
    height: 30,
    borderRadius: 6,
    backgroundColor: palette.cardChip,
  },
  accountName: { flex: 1 },
}));
