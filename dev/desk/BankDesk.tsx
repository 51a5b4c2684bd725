import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { CalendarDate } from '../../domain/calendar';
import type { User } from '../../domain/users';
import type { DeviceControls } from '../browser/deviceControls';
import { SelectField } from './components/SelectField';
import { callDesk } from './deskClient';
import { AccessPanel } from './panels/AccessPanel';
import { AccountsPanel } from './panels/AccountsPanel';
import { CardPurchasesPanel } from './panels/CardPurchasesPanel';
import { CardsPanel } from './panels/CardsPanel';
import { DatePanel } from './panels/DatePanel';
import { DepositsPanel } from './panels/DepositsPanel';
import { DevicePanel } from './panels/DevicePanel';
import { LinkedPurchasesPanel } from './panels/LinkedPurchasesPanel';
import { LinksPanel } from './panels/LinksPanel';
import { LoginsPanel } from './panels/LoginsPanel';
import { MailPanel } from './panels/MailPanel';
import { NewCustomerPanel } from './panels/NewCustomerPanel';
import { PaymentsPanel } from './panels/PaymentsPanel';
import { TransactionPanel } from './panels/TransactionPanel';
import { TwoStepPanel } from './panels/TwoStepPanel';

interface BankDeskProps {
  deviceControls: DeviceControls | null;
  onRestart(): Promise<void>;
}

interface CustomerPanelsProps {
  customer: User;
  today: CalendarDate;
}

function CustomerPanels({ customer, today }: CustomerPanelsProps) {
  const { userId } = customer;
  const { data: details, error } = useQuery({
    queryKey: ['customerDetails', userId],
    queryFn: () => callDesk('getCustomerDetails', { userId }),
  });
  if (!details) {
    return <p className="hint">{error?.message ?? 'Loading…'}</p>;
  }
  return (
    <>
      <AccountsPanel userId={userId} accounts={details.ownAccounts} />
      {details.ownAccounts.length > 0 && (
        <TransactionPanel accounts={details.ownAccounts} />
      )}
      <CardsPanel accounts={details.ownAccounts} cards={details.cards} />
      <CardPurchasesPanel
        cards={details.cards.filter(card => card.mask !== null)}
        holds={details.holds}
      />
      <PaymentsPanel payments={details.processingPayments} />
      <DepositsPanel deposits={details.pendingDeposits} />
      <LinksPanel institutions={details.linkedInstitutions} />
      <LinkedPurchasesPanel accounts={details.linkedAccounts} today={today} />
      <AccessPanel customer={customer} />
      <TwoStepPanel customer={customer} />
    </>
  );
}

export function BankDesk({ deviceControls, onRestart }: BankDeskProps) {
  const [selectedUserId, setSelectedUserId] = useState<string | null>(null);
  const { data: overview, error } = useQuery({
    queryKey: ['bankOverview'],
    queryFn: () => callDesk('getBankOverview', {}),
  });
  const customers = overview?.customers ?? [];
  const customer =
    customers.find(({ userId }) => userId === selectedUserId) ?? customers[0];
  const customerLabels = Object.fromEntries(
    customers.map(({ userId, fullName, username }) => [
      userId,
      `${fullName} (${username})`,
    ]),
  );

  return (
    <main className="desk">
      <header>
        <div>
          <h1>Bank desk</h1>
          <p>Act as the bank and watch the app respond.</p>
        </div>
        {customer && (
          <SelectField
            label="Customer"
            labelsByValue={customerLabels}
            value={customer.userId}
            onChange={event => setSelectedUserId(event.target.value)}
          />
        )}
      </header>
      {error && <p role="alert">The bank isn’t answering: {error.message}</p>}
      <div className="columns">
        <div className="column">
          <LoginsPanel />
          {deviceControls && (
            <DevicePanel controls={deviceControls} onRestart={onRestart} />
          )}
          {overview && (
            <DatePanel today={overview.today} onRestart={onRestart} />
          )}
          {customer && <MailPanel address={customer.email} />}
          <NewCustomerPanel onEnroll={setSelectedUserId} />
        </div>
        <div className="column">
          {customer && overview && (
            <CustomerPanels
              key={customer.userId}
              customer={customer}
              today={overview.today}
            />
          )}
        </div>
      </div>
    </main>
  );
}
