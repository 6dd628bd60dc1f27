import type { ReactElement } from 'react';

import type { LocationPermission, PositionFailure } from '@/platform';

import { DEFAULT_COORDINATES, type FakeDevice } from '../../fakes/FakeDevice';
import { useDeviceState } from './useDeviceState';

const DISTANCES_M = [0, 40, 600];

const PERMISSION_LABELS: Record<LocationPermission, string> = {
  granted: 'Granted',
  approximate: 'Approximate only',
  denied: 'Denied',
  blocked: 'Blocked',
};

const FAILURE_LABELS = {
  '': 'None',
  services_off: 'Location services off',
  timeout: 'Timeout',
  stale: 'Stale fix',
  unavailable: 'No signal',
};

interface NumberInputProps {
  label: string;
  onChange: (value: number) => void;
  value: number;
}

function NumberInput({
  label,
  onChange,
  value,
}: NumberInputProps): ReactElement {
  return (
    <label>
      {label}
      <input
        onChange={({ target }) => onChange(target.valueAsNumber || 0)}
        step="any"
        type="number"
        value={value}
      />
    </label>
  );
}

function Checkbox({
  isChecked,
  label,
  onChange,
}: {
  isChecked: boolean;
  label: string;
  onChange: (isChecked: boolean) => void;
}): ReactElement {
  return (
    <label className="checkbox">
      <input
        checked={isChecked}
        onChange={({ target }) => onChange(target.checked)}
        type="checkbox"
      />
      {label}
    </label>
  );
}

function renderOptions(labels: Record<string, string>): ReactElement[] {
  return Object.entries(labels).map(([value, label]) => (
    <option key={value} value={value}>
      {label}
    </option>
  ));
}

export function DeviceControls({
  device,
}: {
  device: FakeDevice;
}): ReactElement {
  const state = useDeviceState(device);
  const { position } = state;
  const isRelative = 'metersFromVenue' in position;
  const setDistance = (metersFromVenue: number): void =>
    device.update({ position: { metersFromVenue } });

  return (
    <section>
      <h2>Phone</h2>
      <div className="row">
        {DISTANCES_M.map((meters) => (
          <button
            aria-pressed={isRelative && position.metersFromVenue === meters}
            key={meters}
            onClick={() => setDistance(meters)}
            type="button"
          >
            {meters === 0 ? 'At the venue' : `${meters} m away`}
          </button>
        ))}
        <button
          aria-pressed={!isRelative}
          onClick={() => device.update({ position: DEFAULT_COORDINATES })}
          type="button"
        >
          Coordinates
        </button>
      </div>
      <div className="fields">
        {isRelative ? (
          <NumberInput
            label="Meters from the current shift’s venue"
            onChange={setDistance}
            value={position.metersFromVenue}
          />
        ) : (
          <div className="fields">
            <NumberInput
              label="Latitude"
              onChange={(lat) =>
                device.update({ position: { ...position, lat } })
              }
              value={position.lat}
            />
            <NumberInput
              label="Longitude"
              onChange={(lng) =>
                device.update({ position: { ...position, lng } })
              }
              value={position.lng}
            />
          </div>
        )}
        <NumberInput
          label="Accuracy in meters"
          onChange={(accuracy) => device.update({ accuracy })}
          value={state.accuracy}
        />
        <label>
          Location permission
          <select
            onChange={({ target }) =>
              device.update({ permission: target.value as LocationPermission })
            }
            value={state.permission}
          >
            {renderOptions(PERMISSION_LABELS)}
          </select>
        </label>
        <label>
          Location failure
          <select
            onChange={({ target }) =>
              device.update({
                positionFailure:
                  target.value === ''
                    ? null
                    : (target.value as PositionFailure),
              })
            }
            value={state.positionFailure ?? ''}
          >
            {renderOptions(FAILURE_LABELS)}
          </select>
        </label>
      </div>
      <div className="row">
        <Checkbox
          isChecked={!state.isOnline}
          label="Offline"
          onChange={(isOffline) => device.update({ isOnline: !isOffline })}
        />
        <Checkbox
          isChecked={state.notificationsDenied}
          label="Notifications denied"
          onChange={(notificationsDenied) =>
            device.update({ notificationsDenied })
          }
        />
        <Checkbox
          isChecked={state.isMocked}
          label="Mock location"
          onChange={(isMocked) => device.update({ isMocked })}
        />
      </div>
    </section>
  );
}
