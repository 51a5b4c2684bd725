import Building from 'lucide-react-native/icons/building';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Payee, PayeeKind } from '../../../domain/payees';
import { ActionButton } from '../../components/common/ActionButton';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { LoadableContent } from '../../components/common/LoadableContent';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import { RowContent } from '../../components/common/RowContent';
import { RowGroup } from '../../components/common/RowGroup';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import {
  ScreenContent,
  ScreenLayout,
} from '../../components/common/ScreenLayout';
import { Segments } from '../../components/common/Segments';
import { Touchable } from '../../components/common/Touchable';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePayeesQuery } from '../../store/queries/payees';
import type { RouteProps } from '../../types/routes';
import { joinDetails, toSpokenText } from '../../utils/detailText';
import { describePayeeDestination } from '../../utils/movementText';

const TABS = [
  { value: 'company', label: 'Companies' },
  { value: 'person', label: 'People' },
] as const;

const KINDS = {
  company: {
    icon: Building,
    title: 'No companies yet',
    message: 'Add a company once, then pay its bills in a few taps.',
  },
  person: {
    icon: User,
    title: 'No people yet',
    message: 'All you need is their email address or mobile number.',
  },
};

export function PayScreen({ navigation }: RouteProps<'Pay'>) {
  const payeesQuery = usePayeesQuery();
  const isDisabled = !useIsOnline();
  const [kind, setKind] = useState<PayeeKind>('company');
  const addAction = {
    label: 'Add a payee',
    isDisabled,
    onPress: () => navigation.navigate('PayeeForm', { kind }),
  };

  function renderPayee(payee: Payee) {
    const destination = describePayeeDestination(payee);
    return (
      <View key={payee.id} style={styles.row}>
        <Touchable
          aria-label={toSpokenText(joinDetails([payee.name, destination]))}
          disabled={isDisabled}
          onPress={() => navigation.navigate('Payment', { payeeId: payee.id })}
          style={styles.payee}
        >
          <RowContent
            icon={KINDS[kind].icon}
            title={payee.name}
            detail={destination}
          />
        </Touchable>
        <IconButton
          icon={Pencil}
          color="textMuted"
          label={`Edit ${payee.name}`}
          isDisabled={isDisabled}
          onPress={() => navigation.navigate('PayeeForm', { kind, payee })}
        />
      </View>
    );
  }

  function renderPayees(allPayees: Payee[]) {
    const payees = allPayees.filter(payee => payee.kind === kind);
    return payees.length === 0 ? (
      <EmptyState {...KINDS[kind]} action={addAction} />
    ) : (
      <>
        <RowGroup title="Choose who to pay">{payees.map(renderPayee)}</RowGroup>
        <ActionButton variant="secondary" icon={Plus} {...addAction} />
      </>
    );
  }

  return (
    <ScreenLayout>
      <ScreenHeader
        title="Pay"
        onBack={navigation.goBack}
        actions={
          <IconButton
            icon={CalendarClock}
            label="Scheduled and past"
            onPress={() => navigation.navigate('Movements')}
          />
        }
      />
      <OfflineNotice />
      <ScreenContent>
        <Segments options={TABS} value={kind} onChange={setKind} />
        <LoadableContent source={payeesQuery} subject="your payees">
          {renderPayees}
        </LoadableContent>
      </ScreenContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 6 },
  payee: { flex: 1 },
});
