import { useState } from 'react';
import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import {
  ScreenContent,
  ScreenLayout,
} from '../../components/common/ScreenLayout';
import { Segments } from '../../components/common/Segments';
import { RecurringPane } from '../../components/outlook/RecurringPane';
import { SpendingPane } from '../../components/outlook/SpendingPane';
import { UpcomingPane } from '../../components/outlook/UpcomingPane';
import { useOutlookHistory } from '../../hooks/outlook/useOutlookHistory';
import { useWindowSize } from '../../hooks/useWindowSize';

const PANES = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'recurring', label: 'Recurring' },
  { value: 'spending', label: 'Spending' },
] as const;

const SUBTITLES = {
  upcoming: 'The next 30 days, across every bank',
  recurring: 'Pay, bills and subscriptions',
  spending: 'Money in and out, across every bank',
};

export function OutlookScreen() {
  const [pane, setPane] = useState<keyof typeof SUBTITLES>('upcoming');
  const { isPartial } = useOutlookHistory();
  const { isShort } = useWindowSize();
  return (
    <ScreenLayout>
      <ScreenHeader title="Outlook">
        {!isShort && (
          <AppText color="headerTextSecondary">{SUBTITLES[pane]}</AppText>
        )}
      </ScreenHeader>
      <OfflineNotice />
      <ScreenContent>
        <Segments options={PANES} value={pane} onChange={setPane} />
        {isPartial && (
          <Banner
            tone="warning"
            message="Offline, this uses only your recent history, so some items may be missing."
          />
        )}
        {pane === 'upcoming' && <UpcomingPane />}
        {pane === 'recurring' && <RecurringPane />}
        {pane === 'spending' && <SpendingPane />}
      </ScreenContent>
    </ScreenLayout>
  );
}
