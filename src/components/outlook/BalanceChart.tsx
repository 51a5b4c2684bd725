import { area, curveStepAfter, line } from 'd3-shape';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { addDays, toEpochDay } from '../../../domain/calendar';
import { formatDate } from '../../../domain/calendarText';
import { formatMoney, getCurrencySymbol } from '../../../domain/money';
import type { BalancePoint, Forecast } from '../../../domain/outlook/forecast';
import { FORECAST_DAY_COUNT } from '../../../domain/outlook/series';
import { getLastForecastDate } from '../../../domain/outlook/upcomingItems';
import { PAGE_PADDING } from '../../constants/theme';
import { usePalette } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';

interface Props {
  forecast: Forecast;
}

const HEIGHT = 124;
const INSET = 14;

/** Fills the width of a card. The dashed line marks zero. */
export function BalanceChart({
  forecast: { account, start, lines, lowest },
}: Props) {
  const palette = usePalette();
  const width = useWindowDimensions().width - 2 * PAGE_PADDING;
  const today = start.date;
  const end = {
    date: getLastForecastDate(today),
    balance: (lines.at(-1) ?? start).balance,
  };
  // Pay and a bill on the same date would otherwise draw a zero-width spike.
  const closingPoints = lines.filter(
    (point, index) =>
      point.date !== lines[index + 1]?.date || point.balance === lowest.balance,
  );
  const points = [start, ...closingPoints, end];
  const minBalance = Math.min(lowest.balance, 0);
  const maxBalance = Math.max(...points.map(point => point.balance), 1);

  const getX = ({ date }: BalancePoint) =>
    INSET +
    ((toEpochDay(date) - toEpochDay(today)) / (FORECAST_DAY_COUNT - 1)) *
      (width - 2 * INSET);
  const getY = ({ balance }: { balance: number }) =>
    INSET / 2 +
    ((maxBalance - balance) / (maxBalance - minBalance)) * (HEIGHT - INSET);
  const zeroY = getY({ balance: 0 });
  const describePoint = ({ balance, date }: BalancePoint) =>
    `${formatMoney(balance, account.currency)} on ${formatDate(date, today)}`;

  return (
    <View
      accessible
      role="img"
      aria-label={`Balance chart. It starts at ${describePoint(start)}, is lowest at ${describePoint(lowest)}, and ends at ${describePoint(end)}.`}
    >
      <View>
        <Svg width={width} height={HEIGHT}>
          <Path
            d={area(getX, zeroY, getY).curve(curveStepAfter)(points) ?? ''}
            fill={palette.accentSurface}
          />
          <Line
            x1={INSET}
            x2={width - INSET}
            y1={zeroY}
            y2={zeroY}
            stroke={palette.fieldOutline}
            strokeDasharray="3 3"
          />
          <Path
            d={line(getX, getY).curve(curveStepAfter)(points) ?? ''}
            fill="none"
            stroke={palette.accent}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
          <Circle
            cx={getX(lowest)}
            cy={getY(lowest)}
            r={5.5}
            fill={lowest.balance < 0 ? palette.error : palette.accent}
            stroke={palette.card}
            strokeWidth={2}
          />
        </Svg>
        <AppText
          variant="small"
          color="textSecondary"
          maxFontSizeMultiplier={1}
          style={[styles.zeroLabel, { bottom: HEIGHT - zeroY }]}
        >
          {getCurrencySymbol(account.currency)}0
        </AppText>
      </View>
      <View style={styles.dates}>
        {[
          'Today',
          formatDate(addDays(today, FORECAST_DAY_COUNT / 2 - 1), today),
          formatDate(end.date, today),
        ].map(label => (
          <AppText
            key={label}
            variant="small"
            color="textMuted"
            maxFontSizeMultiplier={1.3}
          >
            {label}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  zeroLabel: { position: 'absolute', right: INSET + 4 },
  dates: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: INSET,
  },
});
