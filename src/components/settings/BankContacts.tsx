import CreditCard from 'lucide-react-native/icons/credit-card';
import Phone from 'lucide-react-native/icons/phone';
import { bankConfig } from '../../../domain/bankConfig';
import { useOpenDialer } from '../../hooks/useOpenDialer';
import { ActionRow } from '../common/ActionRow';
import { RowGroup } from '../common/RowGroup';

export function BankContacts() {
  const callSupport = useOpenDialer();
  const callLostCardLine = useOpenDialer(bankConfig.lostCardPhone);
  return (
    <RowGroup title={`Contact ${bankConfig.name}`}>
      <ActionRow
        icon={Phone}
        title="Customer service"
        detail={bankConfig.supportPhone}
        onPress={callSupport}
      />
      <ActionRow
        icon={CreditCard}
        title="Lost or stolen card"
        detail={bankConfig.lostCardPhone}
        onPress={callLostCardLine}
      />
    </RowGroup>
  );
}
