import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DeviceSecurity } from '../../services/storage/deviceSecurity';

export type ExitReason =
  | 'sessionEnded'
  | 'signedOut'
  | 'passcodeAttemptsExceeded'
  | 'passcodeForgotten';

type SessionPhase =
  | 'starting'
  | 'startFailed'
  | 'signedOut'
  | 'passcodeSetup'
  | 'biometricOffer'
  | 'active';

interface SessionState {
  phase: SessionPhase;
  exitReason: ExitReason | null;
  /** Mirrors the keychain record. */
  security: DeviceSecurity | null;
}

const initialState: SessionState = {
  phase: 'starting',
  exitReason: null,
  security: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setSecurity(state, action: PayloadAction<DeviceSecurity | null>) {
      state.security = action.payload;
    },
    setPhase(state, action: PayloadAction<SessionPhase>) {
      state.phase = action.payload;
      state.exitReason = null;
    },
    returnToSignIn(state, action: PayloadAction<ExitReason>) {
      state.phase = 'signedOut';
      state.exitReason = action.payload;
    },
  },
  selectors: {
    selectPhase: state => state.phase,
    selectExitReason: state => state.exitReason,
    selectSecurity: state => state.security,
    selectSessionId: state => state.security?.sessionId ?? null,
    selectSavedUsername: state => state.security?.username ?? '',
  },
});

export const { setSecurity, setPhase, returnToSignIn } = sessionSlice.actions;
export const {
  selectPhase,
  selectExitReason,
  selectSecurity,
  selectSessionId,
  selectSavedUsername,
} = sessionSlice.selectors;
