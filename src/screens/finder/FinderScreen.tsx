import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { LoadableContent } from '../../components/common/LoadableContent';
import { RowGroup } from '../../components/common/RowGroup';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import {
  ScreenContent,
  ScreenLayout,
} from '../../components/common/ScreenLayout';
import { Segments } from '../../components/common/Segments';
import { TextField } from '../../components/common/TextField';
import { LocationPlot } from '../../components/finder/LocationPlot';
import { LocationRow } from '../../components/finder/LocationRow';
import { useFinder } from '../../hooks/finder/useFinder';
import { useOpenSettingsAction } from '../../hooks/useOpenSettingsAction';
import type { RouteProps } from '../../types/routes';

const KIND_OPTIONS = [
  { value: 'both', label: 'Both' },
  { value: 'branch', label: 'Branches' },
  { value: 'atm', label: 'ATMs' },
] as const;

const POSITION_FAILURES = {
  denied:
    'Location access is off for Tributary. Enter a ZIP code above, or allow it in the phone’s settings.',
  unavailable: 'We couldn’t find your location. Enter a ZIP code above.',
};

export function FinderScreen({ navigation }: RouteProps<'Finder'>) {
  const finder = useFinder();
  const openSettingsAction = useOpenSettingsAction();
  const { form, positionFailure, unknownZipMessage } = finder;

  function renderResults() {
    if (positionFailure) {
      return (
        <EmptyState
          icon={MapPin}
          title="Search by ZIP code"
          message={POSITION_FAILURES[positionFailure]}
          action={positionFailure === 'denied' ? openSettingsAction : undefined}
        />
      );
    }
    if (unknownZipMessage) {
      return (
        <EmptyState
          icon={MapPin}
          tone="error"
          title="Unknown ZIP code"
          message={unknownZipMessage}
        />
      );
    }
    return (
      <LoadableContent source={finder.results} subject="branches and ATMs">
        {({ center, locations }) =>
          locations.length === 0 ? (
            <EmptyState
              icon={MapPin}
              title="Nothing nearby"
              message="Try another ZIP code or filter."
            />
          ) : (
            <>
              <LocationPlot
                center={center}
                centerName={finder.zip ?? 'you'}
                locations={locations}
              />
              <RowGroup title="Nearest first">
                {locations.map((location, index) => (
                  <LocationRow
                    key={location.id}
                    location={location}
                    rank={index + 1}
                  />
                ))}
              </RowGroup>
            </>
          )
        }
      </LoadableContent>
    );
  }

  return (
    <ScreenLayout>
      <ScreenHeader
        title="Branches and ATMs"
        onBack={navigation.goBack}
        actions={
          <IconButton
            icon={LocateFixed}
            label="Use my location"
            onPress={finder.searchByPosition}
          />
        }
      />
      <ScreenContent>
        <TextField
          label="ZIP code"
          inputMode="numeric"
          autoComplete="postal-code"
          enterKeyHint="search"
          onSubmitEditing={form.submitForm}
          trailing={
            <IconButton
              icon={Search}
              color="highlightText"
              label="Search"
              onPress={form.submitForm}
            />
          }
          {...form.getTextFieldProps('zip')}
        />
        <Segments
          options={KIND_OPTIONS}
          value={finder.kind}
          onChange={finder.setKind}
        />
        {renderResults()}
      </ScreenContent>
    </ScreenLayout>
  );
}
