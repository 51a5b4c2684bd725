import Navigation from 'lucide-react-native/icons/navigation';
import { StyleSheet, View } from 'react-native';
import type { NearbyLocation } from '../../../domain/locations';
import { useServices } from '../../services/ServicesContext';
import { showErrorToast } from '../../utils/toasts';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Chip } from '../common/Chip';
import { LocationPin } from './LocationPin';

interface Props {
  location: NearbyLocation;
  rank: number;
}

export function LocationRow({ location, rank }: Props) {
  const { externalApps } = useServices();
  const miles = location.distanceMiles.toFixed(1);
  return (
    <View testID="location-row" style={styles.row}>
      <LocationPin kind={location.kind} rank={rank} />
      <View style={styles.text}>
        <AppText variant="rowTitle">{location.name}</AppText>
        <AppText variant="detail" color="textSecondary">
          {location.address}
        </AppText>
        <AppText variant="detail" color="textMuted">
          {location.hours}
        </AppText>
        <View style={styles.footer}>
          {location.kind === 'branch' ? (
            <Badge label="Branch" />
          ) : (
            <Badge tone="highlight" label="ATM" />
          )}
          <AppText variant="label" isNumeric style={styles.distance}>
            {miles} miles
          </AppText>
          <Chip
            icon={Navigation}
            label="Directions"
            onPress={() =>
              externalApps.openDirections(location).catch(showErrorToast)
            }
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: 14,
    paddingTop: 12,
    paddingBottom: 4,
  },
  text: { flex: 1, gap: 2, paddingTop: 3 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  distance: { flexGrow: 1 },
});
