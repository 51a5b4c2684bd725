import sortBy from 'lodash/sortBy';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { Fragment } from 'react';
import { bankConfig } from '../../../domain/bankConfig';
import type { Card } from '../../../domain/cards';
import { CardControls } from '../../components/cards/CardControls';
import { CardFace } from '../../components/cards/CardFace';
import { CardOrder } from '../../components/cards/CardOrder';
import { Banner } from '../../components/common/Banner';
import { DetailRow } from '../../components/common/DetailRow';
import { EmptyState } from '../../components/common/EmptyState';
import { LoadableContent } from '../../components/common/LoadableContent';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import { RowGroup } from '../../components/common/RowGroup';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import {
  ScreenContent,
  ScreenLayout,
} from '../../components/common/ScreenLayout';
import { usePortfolio } from '../../hooks/accounts/usePortfolio';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOpenDialer } from '../../hooks/useOpenDialer';
import { useCardsQuery } from '../../store/queries/cards';

export function CardsScreen() {
  const cardsQuery = useCardsQuery();
  const accounts = usePortfolio().data?.accountsById;
  const isOnline = useIsOnline();
  const callSupport = useOpenDialer();
  const callLostCardLine = useOpenDialer(bankConfig.lostCardPhone);

  function renderCards(allCards: Card[]) {
    if (allCards.length === 0) {
      return (
        <EmptyState
          icon={CreditCard}
          title="No debit card yet"
          message="Call us to get one for your account."
          action={{ label: 'Call the bank', onPress: callSupport }}
        />
      );
    }
    // Newest first, so that a new order's status is at the top.
    const cards = sortBy(allCards, card => -card.createdAt);
    const closedCards = cards.filter(card => card.lifecycle === 'closed');
    return (
      <>
        {cards
          .filter(card => card.lifecycle !== 'closed')
          .map(card => (
            <Fragment key={card.id}>
              <CardFace
                card={card}
                accountName={accounts?.get(card.accountId)?.name}
              />
              {card.lifecycle === 'ordered' ? (
                <CardOrder card={card} />
              ) : (
                // The key closes a sheet whose change is live but whose response was lost.
                <CardControls
                  key={`${card.lifecycle}/${card.isOn}`}
                  card={card}
                />
              )}
            </Fragment>
          ))}
        {closedCards.length > 0 && (
          <RowGroup title="Earlier cards">
            {closedCards.map(card => (
              <DetailRow
                key={card.id}
                label={`Ending in ${card.mask}`}
                value="Closed"
              />
            ))}
          </RowGroup>
        )}
      </>
    );
  }

  return (
    <ScreenLayout>
      <ScreenHeader title="Cards" />
      <OfflineNotice />
      <ScreenContent>
        {!isOnline && (
          <Banner
            tone="warning"
            message={`Card controls need a connection. If your card is lost or stolen, call ${bankConfig.lostCardPhone}.`}
            action={{ label: 'Call', onPress: callLostCardLine }}
          />
        )}
        <LoadableContent source={cardsQuery} subject="your cards">
          {renderCards}
        </LoadableContent>
      </ScreenContent>
    </ScreenLayout>
  );
}
