import {
  type PropsWithChildren,
  type ReactNode,
  useDeferredValue,
  useEffect,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStoreSelector } from '../../store';
import { selectIsLocked } from '../../store/slices/lock';
import { IsBehindLockContext } from './IsBehindLockContext';

interface Props extends PropsWithChildren {
  unlockScreen: ReactNode;
}

/** Hides `children` without unmounting them, so half-filled forms survive. */
export function LockGate({ unlockScreen, children }: Props) {
  const isLocked = useStoreSelector(selectIsLocked);

  // On opening, the keypad renders first and the hidden screens follow it.
  const shouldMountChildren = useDeferredValue(true, !isLocked);

  useEffect(() => {
    if (isLocked) {
      Keyboard.dismiss();
    }
  }, [isLocked]);

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isLocked}
        style={[styles.content, isLocked && styles.hidden]}
      >
        <IsBehindLockContext value={isLocked}>
          {shouldMountChildren && children}
        </IsBehindLockContext>
      </View>
      {isLocked && <View style={StyleSheet.absoluteFill}>{unlockScreen}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
