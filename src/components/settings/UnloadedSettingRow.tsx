import type { Loadable } from '../../types/loadable';
import { ActionRow } from '../common/ActionRow';
import { RowContent, type RowContentProps } from '../common/RowContent';
import { Spinner } from '../common/Spinner';

interface Props extends Pick<RowContentProps, 'icon' | 'title'> {
  source: Loadable<unknown>;
}

/** Replaces a setting's row while `source` has no data, and says why. */
export function UnloadedSettingRow({ source, ...contentProps }: Props) {
  if (source.isPaused) {
    return (
      <RowContent
        detail="Connect to the internet to see this setting"
        {...contentProps}
      />
    );
  }
  if (source.error) {
    return (
      <ActionRow
        detail="We couldn’t load this setting. Tap to try again."
        onPress={source.refetch}
        {...contentProps}
      />
    );
  }
  return (
    <RowContent {...contentProps}>
      <Spinner />
    </RowContent>
  );
}
