import { useState } from 'react';
import type { InstitutionListing } from '../../../domain/callables/linking';
import type { Institution } from '../../../domain/institutions';
import { collapseWhitespace } from '../../../domain/text';
import { useInstitutionSearchQuery } from '../../store/queries/institutions';
import { usePortfolio } from '../accounts/usePortfolio';
import { useDebouncedValue } from '../useDebouncedValue';

const SEARCH_DEBOUNCE_MS = 200;

export function useInstitutionSearch() {
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(
    collapseWhitespace(searchText).toLowerCase(),
    SEARCH_DEBOUNCE_MS,
  );
  const listings = useInstitutionSearchQuery(query);
  const portfolio = usePortfolio();

  function findLinkedInstitution(
    listing: InstitutionListing,
  ): Institution | undefined {
    return portfolio.data?.groups
      .map(group => group.institution)
      .find(
        institution =>
          institution.providerInstitutionId === listing.providerInstitutionId,
      );
  }

  return { searchText, setSearchText, listings, findLinkedInstitution };
}
