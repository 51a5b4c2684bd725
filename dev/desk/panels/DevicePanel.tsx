import { type ChangeEvent, useSyncExternalStore } from 'react';
import { MINUTE_MS } from '../../../domain/time';
import type {
  AppVisibility,
  BiometryType,
} from '../../../src/services/deviceServices';
import { BIOMETRY_LABELS } from '../../browser/biometryLabels';
import type { DeviceControls } from '../../browser/deviceControls';
import {
  PERMISSION_LABELS,
  PERMISSION_STATE_LABELS,
  type PermissionName,
  type PermissionState,
} from '../../browser/permissionLabels';
import { Panel } from '../components/Panel';
import { SelectField } from '../components/SelectField';
import { useDeskAction } from '../useDeskAction';

interface DevicePanelProps {
  controls: DeviceControls;
  onRestart(): Promise<void>;
}

const VISIBILITY_LABELS: Record<AppVisibility, string> = {
  active: 'On screen',
  inactive: 'App switcher',
  background: 'Background',
};

const PERMISSION_NAMES = Object.keys(PERMISSION_LABELS) as PermissionName[];

// Below the lock timeout, above it, and above the session's idle timeout.
const BACKGROUND_MINUTE_COUNTS = [1, 6, 16];

export function DevicePanel({ controls, onRestart }: DevicePanelProps) {
  const action = useDeskAction();
  const state = useSyncExternalStore(controls.watchState, controls.getState);

  function handleBiometryChange({ target }: ChangeEvent<HTMLSelectElement>) {
    controls.setBiometryType(
      target.value === 'none' ? null : (target.value as BiometryType),
    );
  }

  function handleVisibilityChange({ target }: ChangeEvent<HTMLSelectElement>) {
    controls.setVisibility(target.value as AppVisibility);
  }

  function handleLeave(minuteCount: number) {
    action.runTask(`Back after ${minuteCount} min.`, () =>
      controls.leaveFor(minuteCount * MINUTE_MS),
    );
  }

  function handleChangeEnrollment() {
    action.runTask(
      'Another face or finger is enrolled.',
      controls.changeEnrollment,
    );
  }

  function handleReinstall() {
    action.runTask('Reinstalled.', async () => {
      await controls.clearAppData();
      await onRestart();
    });
  }

  return (
    <Panel title="Device" action={action}>
      <div className="row">
        <SelectField
          label="Biometrics"
          labelsByValue={{ none: 'None', ...BIOMETRY_LABELS }}
          value={state.biometryType ?? 'none'}
          onChange={handleBiometryChange}
        />
        <SelectField
          label="Visibility"
          labelsByValue={VISIBILITY_LABELS}
          value={state.visibility}
          onChange={handleVisibilityChange}
        />
        <label className="checkbox">
          <input
            type="checkbox"
            checked={state.isOffline}
            onChange={event => controls.setOffline(event.target.checked)}
          />
          Offline
        </label>
      </div>
      <div className="row">
        {PERMISSION_NAMES.map(name => (
          <SelectField
            key={name}
            label={`${PERMISSION_LABELS[name]} permission`}
            labelsByValue={PERMISSION_STATE_LABELS}
            value={state.permissions[name]}
            onChange={({ target }) =>
              controls.setPermission(name, target.value as PermissionState)
            }
          />
        ))}
      </div>
      <div className="row">
        {BACKGROUND_MINUTE_COUNTS.map(minuteCount => (
          <button key={minuteCount} onClick={() => handleLeave(minuteCount)}>
            Leave for {minuteCount} min
          </button>
        ))}
      </div>
      <div className="row">
        <button disabled={!state.biometryType} onClick={handleChangeEnrollment}>
          Add a face or finger
        </button>
        <button onClick={() => action.runTask('Restarted.', onRestart)}>
          Restart
        </button>
        <button className="destructive" onClick={handleReinstall}>
          Reinstall
        </button>
      </div>
    </Panel>
  );
}
