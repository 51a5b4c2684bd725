import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import type { Coordinates, NearbyLocation } from '../../../domain/locations';
import { PAGE_PADDING } from '../../constants/theme';
import { usePalette } from '../../hooks/useTheme';
import { fitProjection, separatePoints } from '../../utils/plotProjection';
import { AppText } from '../common/AppText';
import { Surface } from '../common/Surface';
import { LocationPin, PIN_SIZE } from './LocationPin';

interface Props {
  center: Coordinates;
  centerName: string;
  /** Nearest first. */
  locations: NearbyLocation[];
}

const HEIGHT = 240;
const MAX_PIN_COUNT = 8;
const RING_SPACINGS_MILES = [0.1, 0.25, 0.5, 1, 2, 5, 10, 25];
const RING_NUMBERS = [4, 3, 2, 1];

export function LocationPlot({ center, centerName, locations }: Props) {
  const palette = usePalette();
  const width = useWindowDimensions().width - 2 * PAGE_PADDING;
  const nearest = locations.slice(0, MAX_PIN_COUNT);
  const { toPlotPoint, pointsPerMile } = fitProjection([center, ...nearest], {
    width,
    height: HEIGHT,
    margin: 1.5 * PIN_SIZE,
  });
  const origin = toPlotPoint(center);
  const [, ...pinPoints] = separatePoints(
    [origin, ...nearest.map(toPlotPoint)],
    PIN_SIZE,
  );
  const minSpacingMiles =
    (nearest.at(-1)?.distanceMiles ?? 0) / RING_NUMBERS.length;
  const spacingMiles =
    RING_SPACINGS_MILES.find(miles => miles >= minSpacingMiles) ??
    Math.ceil(minSpacingMiles);

  return (
    <Surface
      accessible
      role="img"
      aria-label={`Map of the locations nearest to ${centerName}, which are listed below`}
      style={styles.card}
    >
      <Svg width={width} height={HEIGHT}>
        {RING_NUMBERS.map(ringNumber => (
          <Circle
            key={ringNumber}
            cx={origin.x}
            cy={origin.y}
            r={ringNumber * spacingMiles * pointsPerMile}
            fill={palette.accentSurface}
            fillOpacity={0.4}
            stroke={palette.divider}
          />
        ))}
        <Line
          x1={origin.x}
          x2={origin.x}
          y1={0}
          y2={HEIGHT}
          stroke={palette.divider}
        />
        <Line
          x1={0}
          x2={width}
          y1={origin.y}
          y2={origin.y}
          stroke={palette.divider}
        />
        <Circle
          cx={origin.x}
          cy={origin.y}
          r={8}
          fill={palette.accent}
          stroke={palette.card}
          strokeWidth={3}
        />
      </Svg>
      {nearest.map((location, index) => {
        const { x, y } = pinPoints[index] ?? origin;
        return (
          <View key={location.id} style={[styles.pin, { left: x, top: y }]}>
            <LocationPin kind={location.kind} rank={index + 1} />
          </View>
        );
      })}
      <AppText
        variant="small"
        color="textMuted"
        align="center"
        style={styles.legend}
      >
        The dot is {centerName}. North is up, and rings are {spacingMiles} mi
        apart.
      </AppText>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  pin: { position: 'absolute', margin: -PIN_SIZE / 2 },
  legend: { padding: 8 },
});
