import ChartLine from 'lucide-react-native/icons/chart-line';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDayPhrase } from '../../../domain/calendarText';
import { formatMoney } from '../../../domain/money';
import type { Forecast } from '../../../domain/outlook/forecast';
import { useOutlook } from '../../hooks/outlook/useOutlook';
import { toAccountOption } from '../../utils/accountText';
import { AppText } from '../common/AppText';
import { EmptyState } from '../common/EmptyState';
import { Icon } from '../common/Icon';
import { LoadableContent } from '../common/LoadableContent';
import { RowContent } from '../common/RowContent';
import { RowGroup } from '../common/RowGroup';
import { SelectSheet } from '../common/SelectField';
import { Surface } from '../common/Surface';
import { Touchable } from '../common/Touchable';
import { BalanceChart } from './BalanceChart';
import { ForecastCaveats } from './ForecastCaveats';
import { ForecastRow } from './ForecastRow';
import { UpcomingShortfalls } from './ShortfallWarnings';

function AccountForecast({
  forecast,
  onChangeAccount,
}: {
  forecast: Forecast;
  onChangeAccount(): void;
}) {
  const { account, start, lines, lowest } = forecast;
  return (
    <>
      <Surface style={styles.card}>
        <Touchable
          accessibilityHint="Choose another account"
          onPress={onChangeAccount}
          style={styles.heading}
        >
          <View style={styles.headingText}>
            <AppText variant="amount">{account.name}</AppText>
            <AppText
              variant="detail"
              color={lowest.balance < 0 ? 'error' : 'textMuted'}
            >
              Lowest: {formatMoney(lowest.balance, account.currency)}{' '}
              {formatDayPhrase(lowest.date, start.date)}
            </AppText>
          </View>
          <Icon icon={ChevronDown} color="text" />
        </Touchable>
        <BalanceChart forecast={forecast} />
        <AppText variant="detail" color="textMuted" style={styles.note}>
          Everyday spending is not included.
        </AppText>
      </Surface>
      <UpcomingShortfalls accountId={account.id} />
      <ForecastCaveats account={account} />
      <RowGroup title="Coming up" trailingText="Balance after">
        {lines.map((line, index) => (
          <ForecastRow
            key={index}
            line={line}
            currency={account.currency}
            today={start.date}
          />
        ))}
        {lines.length === 0 && (
          <RowContent
            title="Nothing expected"
            detail="Scheduled payments and regular bills will appear here."
          />
        )}
      </RowGroup>
    </>
  );
}

export function UpcomingPane() {
  const outlook = useOutlook();
  const [accountId, setAccountId] = useState<string>();
  const [isChoosing, setIsChoosing] = useState(false);
  const forecasts = outlook.data?.forecasts ?? [];
  const forecast =
    forecasts.find(({ account }) => account.id === accountId) ?? forecasts[0];

  if (!forecast) {
    return (
      <LoadableContent source={outlook} subject="your outlook">
        {() => (
          <EmptyState
            icon={ChartLine}
            title="Nothing to forecast"
            message="Open or link a checking or savings account."
          />
        )}
      </LoadableContent>
    );
  }
  return (
    <>
      <AccountForecast
        forecast={forecast}
        onChangeAccount={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <SelectSheet
          title="Account"
          options={forecasts.map(({ account }) => toAccountOption(account))}
          value={forecast.account.id}
          onChange={setAccountId}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 12 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 14,
    paddingBottom: 6,
  },
  headingText: { flex: 1, gap: 2 },
  note: { paddingHorizontal: 14, paddingTop: 8 },
});
