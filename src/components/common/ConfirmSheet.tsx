import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../utils/errors';
import { type Action, ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Banner } from './Banner';
import { BottomSheet } from './BottomSheet';
import { IconTile } from './IconTile';

interface Props extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  message: string;
  confirm: Action;
  alternative?: Action;
  isDestructive?: boolean;
  cancelLabel?: string;
  /** The failure of the last confirmation. */
  error?: unknown;
  onClose(): void;
}

export function ConfirmSheet({
  icon,
  title,
  message,
  confirm,
  alternative,
  isDestructive,
  cancelLabel = 'Cancel',
  error,
  onClose,
  children,
}: Props) {
  // Closing during the request would hide its outcome.
  const handleClose = () => !confirm.isBusy && onClose();
  return (
    <BottomSheet title={title} isTitleHidden onClose={handleClose}>
      <View style={styles.summary}>
        <IconTile
          icon={icon}
          tone={isDestructive ? 'warning' : 'neutral'}
          size="medium"
        />
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
      {children}
      {Boolean(error) && (
        <Banner tone="error" message={getErrorMessage(error)} />
      )}
      <View style={styles.actions}>
        <ActionButton
          variant={isDestructive ? 'destructive' : 'primary'}
          {...confirm}
        />
        {alternative && <ActionButton variant="secondary" {...alternative} />}
        <ActionButton
          variant="text"
          label={cancelLabel}
          isDisabled={confirm.isBusy}
          onPress={onClose}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: 10, paddingHorizontal: 8 },
  actions: { gap: 8 },
});
