import { DetailRow } from './DetailRow';
import { RowGroup } from './RowGroup';

interface Props {
  /** A label without a value gets no row. */
  valuesByLabel: Record<string, string | false | null | undefined>;
}

export function DetailList({ valuesByLabel }: Props) {
  return (
    <RowGroup>
      {Object.entries(valuesByLabel).map(([label, value]) =>
        value ? <DetailRow key={label} label={label} value={value} /> : null,
      )}
    </RowGroup>
  );
}
