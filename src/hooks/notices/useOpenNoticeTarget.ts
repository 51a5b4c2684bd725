import { useNavigation } from '@react-navigation/native';
import type { NoticeTarget } from '../../../domain/notices';
import { usePayeesQuery } from '../../store/queries/payees';

export function useOpenNoticeTarget(): (target: NoticeTarget) => void {
  const navigation = useNavigation();
  const payees = usePayeesQuery().data;

  function openPayee(payeeId: string) {
    const payee = payees?.find(candidate => candidate.id === payeeId);
    if (payee) {
      navigation.navigate('PayeeForm', { kind: payee.kind, payee });
    } else {
      navigation.navigate('Pay');
    }
  }

  return ({ type, id }) => {
    switch (type) {
      case 'transfer':
      case 'payment':
        return navigation.navigate('MovementDetail', { type, id });
      case 'deposit':
        return navigation.navigate('DepositDetail', { depositId: id });
      case 'account':
        return navigation.navigate('AccountDetail', { accountId: id });
      case 'card':
        return navigation.navigate(
          'Tabs',
          { screen: 'CardsTab' },
          { pop: true },
        );
      case 'payee':
        return openPayee(id);
      case 'institution':
        return navigation.navigate('InstitutionDetail', { institutionId: id });
    }
  };
}
