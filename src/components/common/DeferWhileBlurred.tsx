import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, useDeferredValue } from 'react';

/** Renders a covered screen's updates last, so they never delay the open one. */
export function DeferWhileBlurred({ children }: PropsWithChildren) {
  const deferredChildren = useDeferredValue(children);
  return useIsFocused() ? children : deferredChildren;
}
