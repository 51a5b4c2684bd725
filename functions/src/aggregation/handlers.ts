import type { linkingCallables } from '../../../domain/callables/linking';
import type { CallableHandler, CallableHandlers } from '../context';
import { completeLink } from './completeLink';
import { listLinkableAccounts } from './linkableAccounts';
import { startLink } from './linkSessions';
import {
  callProvider,
  requireProvider,
  rethrowAsRefusal,
} from './providerClient';
import { removeInstitution } from './removeInstitution';
import { selectAccounts } from './selectAccounts';
import { refreshInstitutions } from './sync';

const MAX_SEARCH_RESULT_COUNT = 50;

const searchInstitutions: CallableHandler<'searchInstitutions'> = async (
  context,
  { query },
) => {
  const provider = requireProvider(context);
  const institutions = await callProvider(() =>
    provider.searchInstitutions({ query }),
  ).catch(rethrowAsRefusal);
  return { institutions: institutions.slice(0, MAX_SEARCH_RESULT_COUNT) };
};

export const aggregationHandlers: CallableHandlers<
  keyof typeof linkingCallables
> = {
  searchInstitutions,
  startLink,
  completeLink,
  listLinkableAccounts,
  selectAccounts,
  refreshInstitutions,
  removeInstitution,
};
