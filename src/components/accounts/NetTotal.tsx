import { View } from 'react-native';
import type { Portfolio } from '../../../domain/portfolio';
import { joinDetails, toSpokenText } from '../../utils/detailText';
import { describeNetTotal } from '../../utils/netTotalText';
import { AppText } from '../common/AppText';
import { HeaderTotal } from '../common/HeaderTotal';

interface Props {
  portfolio: Portfolio;
}

export function NetTotal({ portfolio }: Props) {
  const { mainTotal, otherTotals, breakdown } = describeNetTotal(portfolio);
  const spokenTotals = [mainTotal, ...otherTotals].join(' and ');
  return (
    <View
      accessible
      role="group"
      aria-label={toSpokenText(
        joinDetails([`Net total ${spokenTotals}`, breakdown]),
      )}
    >
      <AppText color="headerTextSecondary">Net total</AppText>
      <HeaderTotal text={mainTotal} />
      {otherTotals.map(total => (
        <AppText key={total} variant="heading" color="headerText" isNumeric>
          and {total}
        </AppText>
      ))}
      {breakdown !== '' && (
        <AppText
          variant="detail"
          color="headerTextSecondary"
          maxFontSizeMultiplier={1.4}
        >
          {breakdown}
        </AppText>
      )}
    </View>
  );
}
