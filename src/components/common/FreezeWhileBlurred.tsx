import { useIsFocused } from '@react-navigation/native';
import { memo, type PropsWithChildren } from 'react';

const Freezable = memo(
  ({ children }: PropsWithChildren<{ isFrozen: boolean }>) => children,
  (_previousProps, nextProps) => nextProps.isFrozen,
);

/**
 * Ignores new `children` while another screen covers this one. The navigator's
 * `freezeOnBlur` skips the screen directly below the focused one.
 */
export function FreezeWhileBlurred({ children }: PropsWithChildren) {
  return <Freezable isFrozen={!useIsFocused()}>{children}</Freezable>;
}
