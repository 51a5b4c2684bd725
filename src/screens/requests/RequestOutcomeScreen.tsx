import WifiOff from 'lucide-react-native/icons/wifi-off';
import { EmptyState } from '../../components/common/EmptyState';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ReceiptStep } from '../../components/requests/ReceiptStep';
import type { RouteProps } from '../../types/routes';

export function RequestOutcomeScreen({
  navigation,
  route,
}: RouteProps<'RequestOutcome'>) {
  const { description, receipt } = route.params;
  return (
    <ScreenLayout>
      {receipt ? (
        <ReceiptStep receipt={receipt} onDone={navigation.goBack} />
      ) : (
        <>
          <ScreenHeader title="Not sent" onBack={navigation.goBack} />
          <EmptyState
            icon={WifiOff}
            tone="warning"
            title={`Your ${description} wasn’t sent`}
            message="It was interrupted, or the bank didn’t accept it. No money moved."
            action={{ label: 'Done', onPress: navigation.goBack }}
          />
        </>
      )}
    </ScreenLayout>
  );
}
