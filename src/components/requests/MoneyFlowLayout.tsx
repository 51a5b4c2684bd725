import { useNavigation } from '@react-navigation/native';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';
import { bankConfig } from '../../../domain/bankConfig';
import {
  type RequestOptions,
  useRequestOptions,
} from '../../hooks/requests/useRequestOptions';
import { useOpenDialer } from '../../hooks/useOpenDialer';
import { EmptyState } from '../common/EmptyState';
import { LoadableContent } from '../common/LoadableContent';
import { ScreenHeader } from '../common/ScreenHeader';
import { ScreenLayout } from '../common/ScreenLayout';

interface Props {
  title: string;
  needsTwoAccounts?: boolean;
  needsPayees?: boolean;
  children(options: RequestOptions): ReactNode;
}

/** Shows the flow once the customer's accounts are loaded and sufficient. */
export function MoneyFlowLayout({
  title,
  needsTwoAccounts,
  needsPayees = false,
  children,
}: Props) {
  const navigation = useNavigation();
  const optionsQuery = useRequestOptions(needsPayees);
  const callSupport = useOpenDialer();
  const options = optionsQuery.data;

  if (
    options?.fundingAccounts.length &&
    (!needsTwoAccounts || options.ownAccounts.length > 1)
  ) {
    return <ScreenLayout>{children(options)}</ScreenLayout>;
  }
  return (
    <ScreenLayout>
      <ScreenHeader title={title} onBack={navigation.goBack} />
      <LoadableContent source={optionsQuery} subject="this form">
        {() => (
          <EmptyState
            icon={Landmark}
            title="Open an account first"
            message={`This needs ${needsTwoAccounts ? 'two accounts' : 'a checking or savings account'} at ${bankConfig.name}. Linked accounts are view-only.`}
            action={{ label: 'Call the bank', onPress: callSupport }}
          />
        )}
      </LoadableContent>
    </ScreenLayout>
  );
}
