import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import type { Account } from '../../../domain/accounts';
import { type BalanceAlert, isBelowThreshold } from '../../../domain/alerts';
import { useAlertForm } from '../../hooks/alerts/useAlertForm';
import { useGoBackWhen } from '../../hooks/useGoBackWhen';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useDeleteAlertMutation } from '../../store/queries/alerts';
import { toAccountOption } from '../../utils/accountText';
import { ActionButton } from '../common/ActionButton';
import { AmountField } from '../common/AmountField';
import { Banner } from '../common/Banner';
import { ChoiceRow } from '../common/ChoiceRow';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { DiscardGuard } from '../common/DiscardGuard';
import { OfflineReason } from '../common/OfflineReason';
import { RowGroup } from '../common/RowGroup';
import { ScreenContent, ScreenFooter } from '../common/ScreenLayout';
import { SelectField } from '../common/SelectField';

interface Props {
  accounts: Account[];
  initialAccount: Account;
  alert: BalanceAlert | undefined;
}

const CHANNELS = [
  {
    channel: 'push',
    title: 'Push',
    detail: 'A notification while Tributary is running',
  },
  { channel: 'email', title: 'Email', detail: 'To your address on file' },
];

export function AlertEditor({ accounts, initialAccount, alert }: Props) {
  const [accountId, setAccountId] = useState(initialAccount.id);
  const [isDeleting, setIsDeleting] = useState(false);
  const account = accounts.find(({ id }) => id === accountId) ?? initialAccount;
  const form = useAlertForm(account, alert);
  const deleteMutation = useDeleteAlertMutation();
  const isDisabled = !useIsOnline();
  const isFinished = form.isSaved || deleteMutation.isSuccess;
  useGoBackWhen(isFinished);

  return (
    <>
      <ScreenContent>
        <SelectField
          label="Account"
          options={accounts.map(toAccountOption)}
          value={accountId}
          hint={toAccountOption(account).detail}
          onChange={setAccountId}
        />
        <AmountField
          label="Alert me below"
          currency={account.currency}
          hint={`We compare this with the available ${account.type === 'credit' ? 'credit' : 'balance'}.`}
          {...form.getTextFieldProps('threshold')}
        />
        {form.threshold !== undefined &&
          isBelowThreshold(account, form.threshold) && (
            <Banner
              tone="warning"
              message="This account is already below that amount. We’ll alert you after it recovers and then drops again."
            />
          )}
        <RowGroup title="Send by">
          {CHANNELS.map(({ channel, ...text }) => (
            <ChoiceRow
              key={channel}
              role="radio"
              isChecked={form.values.channel === channel}
              onPress={() => form.setFieldValue('channel', channel)}
              {...text}
            />
          ))}
        </RowGroup>
        {alert && (
          <ActionButton
            variant="text"
            icon={Trash}
            label="Delete alert"
            isDisabled={isDisabled}
            onPress={() => setIsDeleting(true)}
          />
        )}
      </ScreenContent>
      <ScreenFooter>
        <Banner tone="error" message={form.submitErrorMessage} />
        <OfflineReason />
        <ActionButton
          label="Save alert"
          isBusy={form.isSubmitting}
          isDisabled={isDisabled}
          onPress={form.submitForm}
        />
      </ScreenFooter>
      {alert && isDeleting && (
        <ConfirmSheet
          icon={Trash}
          isDestructive
          title="Delete this alert?"
          message="We’ll stop telling you when this balance is low."
          error={deleteMutation.error}
          confirm={{
            label: 'Delete',
            isBusy: deleteMutation.isPending,
            onPress: () => deleteMutation.mutate(alert.id),
          }}
          onClose={() => setIsDeleting(false)}
        />
      )}
      <DiscardGuard
        hasUnsavedInput={
          (form.dirty || accountId !== initialAccount.id) && !isFinished
        }
      />
    </>
  );
}
