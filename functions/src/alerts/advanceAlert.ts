import type { Account } from '../../../domain/accounts';
import type { MinorUnits } from '../../../domain/money';
import { DAY_MS } from '../../../domain/time';

const MIN_FIRING_INTERVAL_MS = DAY_MS;
/** Precedes every `balanceVersion`. */
const NO_VERSION = -1;

type BalanceReading = Pick<Account, 'availableBalance' | 'balanceVersion'>;

export interface AlertState {
  armed: boolean;
  lastFiredAt: number | null;
  /** When a crossing that came too soon after the last firing is due. */
  heldCrossingDueAt: number | null;
  /** The highest `balanceVersion` seen, and its available balance. */
  latestVersion: number;
  latestBalance: MinorUnits | null;
  /** The `latestVersion` at the last firing. */
  firedVersion: number;
}

/** Disarmed until a reading is at or above the threshold. */
export function createAlertState(lastFiredAt: number | null): AlertState {
  return {
    armed: false,
    lastFiredAt,
    heldCrossingDueAt: null,
    latestVersion: NO_VERSION,
    latestBalance: null,
    firedVersion: NO_VERSION,
  };
}

/**
 * A late reading never replaces a newer balance, but it can still show that
 * the balance recovered after the last firing.
 */
function applyReading(
  state: AlertState,
  { availableBalance, balanceVersion }: BalanceReading,
  threshold: MinorUnits,
): AlertState {
  const isRecovery =
    balanceVersion > state.firedVersion &&
    availableBalance !== null &&
    availableBalance >= threshold;
  const isLatest = balanceVersion > state.latestVersion;
  return {
    ...state,
    armed: state.armed || isRecovery,
    latestVersion: isLatest ? balanceVersion : state.latestVersion,
    latestBalance: isLatest ? availableBalance : state.latestBalance,
  };
}

interface AlertInput {
  threshold: MinorUnits;
  /** Readings may repeat and arrive in any order, also across calls. */
  readings: readonly BalanceReading[];
  now: number;
}

interface AlertStep {
  state: AlertState;
  /** The balance to tell the customer; null unless the alert fires. */
  firedBalance: MinorUnits | null;
}

export function advanceAlert(
  previous: AlertState,
  { threshold, readings, now }: AlertInput,
): AlertStep {
  const state = readings.reduce<AlertState>(
    (current, reading) => applyReading(current, reading, threshold),
    { ...previous, heldCrossingDueAt: null },
  );
  const { armed, lastFiredAt, latestBalance, latestVersion } = state;
  if (!armed || latestBalance === null || latestBalance >= threshold) {
    return { state, firedBalance: null };
  }
  const dueAt =
    lastFiredAt === null ? now : lastFiredAt + MIN_FIRING_INTERVAL_MS;
  if (now < dueAt) {
    return {
      state: { ...state, heldCrossingDueAt: dueAt },
      firedBalance: null,
    };
  }
  return {
    state: {
      ...state,
      armed: false,
      lastFiredAt: now,
      firedVersion: latestVersion,
    },
    firedBalance: latestBalance,
  };
}
