import { formatDate } from '../../../domain/calendarText';
import { formatMoney } from '../../../domain/money';
import type { Movement } from '../../../domain/movements/movement';
import type { Loadable } from '../../types/loadable';
import { joinDetails } from '../../utils/detailText';
import { FREQUENCY_LABELS } from '../../utils/movementText';
import { DetailRow } from '../common/DetailRow';
import { LoadableContent } from '../common/LoadableContent';
import { RowGroup } from '../common/RowGroup';

interface Props {
  title: string;
  source: Loadable<Movement[]>;
}

export function AffectedPayments({ title, source }: Props) {
  return (
    <LoadableContent source={source} subject="your scheduled payments">
      {payments =>
        payments.length > 0 && (
          <RowGroup title={title}>
            {payments.map(({ id, sendOn, repeat, amount }) => (
              <DetailRow
                key={id}
                label={formatDate(sendOn)}
                value={joinDetails([
                  repeat && FREQUENCY_LABELS[repeat.frequency],
                  formatMoney(amount),
                ])}
              />
            ))}
          </RowGroup>
        )
      }
    </LoadableContent>
  );
}
