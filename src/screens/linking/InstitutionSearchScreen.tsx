import Landmark from 'lucide-react-native/icons/landmark';
import Link from 'lucide-react-native/icons/link';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import {
  type InstitutionListing,
  type LinkTarget,
  MAX_INSTITUTION_QUERY_LENGTH,
} from '../../../domain/callables/linking';
import { ActionRow } from '../../components/common/ActionRow';
import { Badge } from '../../components/common/Badge';
import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { EmptyState } from '../../components/common/EmptyState';
import { LoadableContent } from '../../components/common/LoadableContent';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import { RowGroup } from '../../components/common/RowGroup';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import {
  ScreenContent,
  ScreenLayout,
} from '../../components/common/ScreenLayout';
import { SearchField } from '../../components/common/SearchField';
import { useInstitutionSearch } from '../../hooks/linking/useInstitutionSearch';
import type { RouteProps } from '../../types/routes';

interface LinkedListing extends InstitutionListing {
  institutionId: string;
}

export function InstitutionSearchScreen({
  navigation,
}: RouteProps<'InstitutionSearch'>) {
  const { searchText, setSearchText, listings, findLinkedInstitution } =
    useInstitutionSearch();
  const [linked, setLinked] = useState<LinkedListing | null>(null);

  function openProviderSignIn(institutionName: string, target: LinkTarget) {
    setLinked(null);
    navigation.navigate('ProviderSignIn', { institutionName, target });
  }

  function startNewLink({ name, providerInstitutionId }: InstitutionListing) {
    openProviderSignIn(name, { mode: 'new', providerInstitutionId });
  }

  function startReconnect({ name, institutionId }: LinkedListing) {
    openProviderSignIn(name, { mode: 'reconnect', institutionId });
  }

  function handleSelect(listing: InstitutionListing) {
    const institution = findLinkedInstitution(listing);
    if (institution) {
      setLinked({ ...listing, institutionId: institution.id });
    } else {
      startNewLink(listing);
    }
  }

  return (
    <ScreenLayout>
      <ScreenHeader title="Link an account" onBack={navigation.goBack} />
      <OfflineNotice />
      <ScreenContent>
        <SearchField
          label="Search institutions"
          placeholder="Bank, credit union or card"
          maxLength={MAX_INSTITUTION_QUERY_LENGTH}
          value={searchText}
          onChangeText={setSearchText}
        />
        <LoadableContent source={listings} subject="the list of institutions">
          {results =>
            results.length === 0 ? (
              <EmptyState
                icon={Search}
                title="No institution found"
                message="Check the spelling, or try a shorter name."
              />
            ) : (
              <RowGroup footnote="You sign in on a secure page. Tributary never sees that password.">
                {results.map(listing => (
                  <ActionRow
                    key={listing.providerInstitutionId}
                    icon={Landmark}
                    title={listing.name}
                    badge={
                      findLinkedInstitution(listing) && (
                        <Badge tone="success" label="Linked" />
                      )
                    }
                    onPress={() => handleSelect(listing)}
                  />
                ))}
              </RowGroup>
            )
          }
        </LoadableContent>
      </ScreenContent>
      {linked && (
        <ConfirmSheet
          icon={Link}
          title={`${linked.name} is already linked`}
          message="Reconnect to refresh that link and keep its history."
          confirm={{
            label: 'Reconnect',
            onPress: () => startReconnect(linked),
          }}
          alternative={{
            label: 'Link a different login',
            onPress: () => startNewLink(linked),
          }}
          onClose={() => setLinked(null)}
        />
      )}
    </ScreenLayout>
  );
}
