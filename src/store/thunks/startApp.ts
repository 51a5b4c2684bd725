import { MAX_PASSCODE_ATTEMPTS } from '../../../domain/passcode';
import { SESSION_IDLE_TIMEOUT_MS } from '../../../domain/session';
import type { DeviceSecurity } from '../../services/storage/deviceSecurity';
import { logFailure, runInBackground } from '../../utils/errors';
import type { Thunk } from '..';
import { setHasNetwork } from '../slices/connection';
import { type ExitReason, setPhase, setSecurity } from '../slices/session';
import { exitSession } from './exitSession';

function findExitReason(
  security: DeviceSecurity,
  hasNetwork: boolean,
  nowEpochMs: number,
): ExitReason | null {
  if (security.failedPasscodes >= MAX_PASSCODE_ATTEMPTS) {
    return 'passcodeAttemptsExceeded';
  }
  if (!security.passcodeHash) {
    return 'signedOut';
  }
  // Offline, signing in is impossible, so the passcode opens the cache.
  const isIdle = nowEpochMs - security.lastActiveAt >= SESSION_IDLE_TIMEOUT_MS;
  return isIdle && hasNetwork ? 'sessionEnded' : null;
}

function clearPreviousInstall(): Thunk {
  return async (_dispatch, _getState, { backend, biometrics, storage }) => {
    if (await storage.isFreshInstall()) {
      await Promise.all([backend.deleteTokens(), biometrics.disable()]);
      await storage.initializeInstall();
    }
  };
}

/** Chooses the first screen from local state alone, with no network request. */
export function startApp(): Thunk {
  return async (
    dispatch,
    _getState,
    { clock, fileSharer, network, storage },
  ) => {
    // Shared files are unencrypted, and a customer may never sign out.
    runInBackground('deleteTemporaryFiles', fileSharer.deleteTemporaryFiles());
    try {
      await dispatch(clearPreviousInstall());
      const [security, hasNetwork] = await Promise.all([
        storage.security.read(),
        network.isConnected(),
        storage.loadEncryptionKey(),
      ]);
      dispatch(setHasNetwork(hasNetwork));
      dispatch(setSecurity(security));
      if (!security?.sessionId) {
        dispatch(setPhase('signedOut'));
        return;
      }
      const exitReason = findExitReason(
        security,
        hasNetwork,
        clock.getEpochMs(),
      );
      if (exitReason) {
        dispatch(exitSession(exitReason));
      } else {
        dispatch(setPhase('active'));
      }
    } catch (error) {
      logFailure('startApp', error);
      dispatch(setPhase('startFailed'));
    }
  };
}
