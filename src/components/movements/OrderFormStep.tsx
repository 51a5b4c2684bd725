import { useNavigation } from '@react-navigation/native';
import { getLatestSendDate } from '../../../domain/movements/orderRules';
import type { Frequency } from '../../hooks/movements/orderFormSchema';
import type { OrderForm } from '../../hooks/movements/useOrderForm';
import type { RequestOptions } from '../../hooks/requests/useRequestOptions';
import { useIsOnline } from '../../hooks/useIsOnline';
import { toAccountOption } from '../../utils/accountText';
import {
  describePayeeDestination,
  FREQUENCY_LABELS,
} from '../../utils/movementText';
import { ActionButton } from '../common/ActionButton';
import { AmountField } from '../common/AmountField';
import { DateField } from '../common/DateField';
import { DiscardGuard } from '../common/DiscardGuard';
import { OfflineReason } from '../common/OfflineReason';
import { ScreenContent, ScreenFooter } from '../common/ScreenLayout';
import { SelectField } from '../common/SelectField';
import { StepHeader } from '../common/StepHeader';
import { TextField } from '../common/TextField';

interface Props {
  form: OrderForm;
  options: RequestOptions;
}

const FREQUENCIES: Frequency[] = [
  'never',
  'weekly',
  'everyTwoWeeks',
  'monthly',
];

function ScheduleFields({ form, options: { today } }: Props) {
  const { values, setFieldValue, getFieldError } = form;
  return (
    <>
      <DateField
        label="Send on"
        value={values.sendOn}
        minimumDate={today}
        maximumDate={getLatestSendDate(today)}
        error={getFieldError('sendOn')}
        onChange={date => setFieldValue('sendOn', date)}
      />
      <SelectField
        label="Repeats"
        options={FREQUENCIES.map(value => ({
          value,
          title: FREQUENCY_LABELS[value],
        }))}
        value={values.frequency}
        onChange={frequency => setFieldValue('frequency', frequency)}
      />
      {values.frequency !== 'never' && (
        <>
          <DateField
            label="Ends"
            placeholder="When you stop it"
            value={values.endOn}
            minimumDate={values.sendOn}
            error={getFieldError('endOn')}
            onChange={date => setFieldValue('endOn', date)}
          />
          {values.endOn && (
            <ActionButton
              variant="text"
              label="Remove end date"
              onPress={() => setFieldValue('endOn', null)}
            />
          )}
        </>
      )}
    </>
  );
}

export function OrderFormStep({ form, options }: Props) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { values, setFieldValue, getFieldError } = form;
  const isTransfer = values.type === 'transfer';
  const destinations = isTransfer
    ? options.ownAccounts.map(toAccountOption)
    : options.payees.map(payee => ({
        value: payee.id,
        title: payee.name,
        detail: describePayeeDestination(payee),
      }));

  return (
    <>
      <StepHeader
        title={isTransfer ? 'Transfer' : 'Payment'}
        step="form"
        onBack={navigation.goBack}
      />
      <ScreenContent>
        <SelectField
          label="From"
          options={options.fundingAccounts.map(toAccountOption)}
          value={values.fromAccountId}
          hint={form.fromAccount && toAccountOption(form.fromAccount).detail}
          error={getFieldError('fromAccountId')}
          onChange={accountId => setFieldValue('fromAccountId', accountId)}
        />
        <SelectField
          label="To"
          options={destinations}
          value={values.destinationId}
          error={getFieldError('destinationId')}
          onChange={destinationId =>
            setFieldValue('destinationId', destinationId)
          }
        />
        <AmountField
          label="Amount"
          {...form.getTextFieldProps('amount')}
          hint={form.limitHint}
          error={getFieldError('amount')}
        />
        <ScheduleFields form={form} options={options} />
        {!isTransfer && (
          <TextField
            label="Memo (optional)"
            enterKeyHint="done"
            {...form.getTextFieldProps('memo')}
          />
        )}
      </ScreenContent>
      <ScreenFooter>
        <OfflineReason />
        <ActionButton
          label="Review and confirm"
          isDisabled={form.hasViolation || !isOnline}
          onPress={form.submitForm}
        />
      </ScreenFooter>
      <DiscardGuard hasUnsavedInput={form.dirty} />
    </>
  );
}
