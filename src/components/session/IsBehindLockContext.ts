import { createContext } from 'react';

/** True for the screens that the Unlock screen currently covers. */
export const IsBehindLockContext = createContext(false);
