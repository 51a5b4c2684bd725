import type { AlertSettings } from '../../../domain/alerts';
import { type AlertState, createAlertState } from './advanceAlert';

interface ServerFields extends AlertState {
  /** Identifies the settings that the state was computed for. */
  settingsKey: string;
  /** Firestore's commit time of those settings, which is not business time. */
  settingsCommittedAt: number;
}

/** An alert holds only its settings until the server first evaluates it. */
export type AlertRecord = AlertSettings & Partial<ServerFields>;
type EvaluatedAlert = AlertSettings & ServerFields;

/** Omits `channel`, so changing it keeps a held crossing. */
function getSettingsKey({ accountId, threshold, enabled }: AlertSettings) {
  return [accountId, threshold, enabled].join('/');
}

export function hasCurrentState(alert: AlertRecord): alert is EvaluatedAlert {
  return alert.settingsKey === getSettingsKey(alert);
}

/** Keeps `lastFiredAt`, so an edit does not lift the 24-hour limit. */
export function resetState(
  alert: AlertRecord,
  settingsCommittedAt: number,
): EvaluatedAlert {
  return {
    ...alert,
    ...createAlertState(alert.lastFiredAt ?? null),
    settingsKey: getSettingsKey(alert),
    settingsCommittedAt,
  };
}
