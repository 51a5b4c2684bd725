import type { Order } from '../../../domain/movements/order';
import { findShortfallAfterOrder } from '../../../domain/outlook/shortfall';
import { useOutlook } from '../../hooks/outlook/useOutlook';
import { ShortfallWarning } from './ShortfallWarning';

/** Warns about `accountId`, or about every account if it is omitted. */
export function UpcomingShortfalls({ accountId }: { accountId?: string }) {
  return useOutlook()
    .data?.shortfalls.filter(
      ({ account }) => accountId === undefined || account.id === accountId,
    )
    .map(shortfall => (
      <ShortfallWarning
        key={shortfall.account.id}
        shortfall={shortfall}
        cause="With what’s coming up"
      />
    ));
}

export function OrderShortfall({ order }: { order: Order }) {
  const outlook = useOutlook().data;
  const shortfall =
    outlook && findShortfallAfterOrder(order, outlook.sources, outlook.alerts);
  return (
    shortfall && (
      <ShortfallWarning
        shortfall={shortfall}
        cause={`With this ${order.type} and what else is coming up`}
        isAnnounced
      />
    )
  );
}
