import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import type { Coordinates, NearbyLocation } from '../../../domain/locations';
import { usePalette } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Surface } from '../common/Surface';
import { LocationPin, PIN_SIZE } from './LocationPin';

interface Props {
  center: Coordinates;
  centerName: string;
  /** Nearest first. */
  locations: NearbyLocation[];
}

const PLOT_SIZE = 240;
const MIDDLE = PLOT_SIZE / 2;
const OUTER_RADIUS = MIDDLE - PIN_SIZE / 2;
const MAX_PIN_COUNT = 8;
const SCALES_MILES = [0.25, 0.5, 1, 1.5, 2, 3, 5, 10, 15, 25, 50, 75];

/** Returns radians clockwise from north. The earth is flat enough at this scale. */
function getBearing(from: Coordinates, to: Coordinates): number {
  return Math.atan2(
    (to.lng - from.lng) * Math.cos((from.lat * Math.PI) / 180),
    to.lat - from.lat,
  );
}

export function LocationPlot({ center, centerName, locations }: Props) {
  const palette = usePalette();
  const nearest = locations.slice(0, MAX_PIN_COUNT);
  const farthestMiles = nearest.at(-1)?.distanceMiles ?? 0;
  const scaleMiles =
    SCALES_MILES.find(miles => miles >= farthestMiles) ??
    Math.ceil(farthestMiles);

  const pins = nearest.map((location, index) => {
    const bearing = getBearing(center, location);
    const radius = (location.distanceMiles / scaleMiles) * OUTER_RADIUS;
    const position = {
      left: OUTER_RADIUS + radius * Math.sin(bearing),
      top: OUTER_RADIUS - radius * Math.cos(bearing),
    };
    return (
      <View key={location.id} style={[styles.pin, position]}>
        <LocationPin kind={location.kind} rank={index + 1} />
      </View>
    );
  });

  return (
    <Surface
      accessible
      role="img"
      aria-label={`Map of the locations nearest to ${centerName}, which are listed below`}
      style={styles.card}
    >
      <AppText variant="smallLabel" color="textMuted">
        N
      </AppText>
      <View>
        <Svg width={PLOT_SIZE} height={PLOT_SIZE}>
          <Circle
            cx={MIDDLE}
            cy={MIDDLE}
            r={OUTER_RADIUS}
            fill={palette.page}
            stroke={palette.divider}
          />
          <Circle
            cx={MIDDLE}
            cy={MIDDLE}
            r={OUTER_RADIUS / 2}
            fill={palette.accentSurface}
            stroke={palette.divider}
          />
          <Line
            x1={MIDDLE}
            x2={MIDDLE}
            y1={0}
            y2={PLOT_SIZE}
            stroke={palette.divider}
          />
          <Line
            x1={0}
            x2={PLOT_SIZE}
            y1={MIDDLE}
            y2={MIDDLE}
            stroke={palette.divider}
          />
          <Circle
            cx={MIDDLE}
            cy={MIDDLE}
            r={7}
            fill={palette.accent}
            stroke={palette.card}
            strokeWidth={2}
          />
        </Svg>
        {/* Reversed, so that the nearest pin is drawn on top. */}
        {pins.reverse()}
      </View>
      <AppText variant="small" color="textMuted" align="center">
        The outer ring is {scaleMiles} mi from {centerName}
      </AppText>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: 10 },
  pin: { position: 'absolute' },
});
