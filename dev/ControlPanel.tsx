import type { CSSProperties, ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';

import type { DevApi } from './devApi';

import type { FakeControlValues } from '@/test/fakes/fakeControls';

type ControlKey = keyof FakeControlValues;

const PHONE_POSITIONS = {
  London: { lat: 51.5, lon: -0.1 },
  Sydney: { lat: -33.8688, lon: 151.2093 },
  Nairobi: { lat: -1.2921, lon: 36.8219 },
};

function renderGroup(title: string, ...controls: ReactNode[]): ReactElement {
  return (
    <fieldset style={styles.group}>
      <legend style={styles.legend}>{title}</legend>
      {controls.map((control, index) => (
        <div key={index}>{control}</div>
      ))}
    </fieldset>
  );
}

function renderRow(label: string, control: ReactNode): ReactElement {
  return (
    <label style={styles.row}>
      {label}
      {control}
    </label>
  );
}

export function ControlPanel({
  api,
  onRestart,
}: {
  api: DevApi;
  onRestart: () => void;
}): ReactElement {
  const values = useStore(api.controls);
  const setValues = api.controls.setState;

  const renderSelect = <Key extends ControlKey>(
    label: string,
    key: Key,
    options: (FakeControlValues[Key] & string)[],
  ): ReactElement =>
    renderRow(
      label,
      <select
        value={String(values[key])}
        onChange={(event) => setValues({ [key]: event.target.value })}
      >
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>,
    );

  const renderSlider = (
    label: string,
    key: 'headingDeg' | 'pitchDeg' | 'rollDeg',
    min: number,
    max: number,
  ): ReactElement =>
    renderRow(
      `${label} ${values[key]}°`,
      <input
        type="range"
        min={min}
        max={max}
        step={0.5}
        value={values[key]}
        onChange={(event) => setValues({ [key]: event.target.valueAsNumber })}
      />,
    );

  const positionButtons = Object.entries(PHONE_POSITIONS).map(([name, position]) => (
    <button key={name} disabled={values.lat === position.lat} onClick={() => setValues(position)}>
      {name}
    </button>
  ));

  return (
    <aside style={styles.panel}>
      {renderGroup(
        'Data',
        <div style={styles.row}>
          <button onClick={() => void api.loadSampleSites().then(onRestart)}>
            Load sample sites
          </button>
          <button onClick={onRestart}>Restart</button>
          <button onClick={() => void api.resetData().then(onRestart)}>Reset</button>
        </div>,
        renderSelect('Database', 'database', ['working', 'writeFailure', 'openFailure']),
      )}
      {renderGroup(
        'Location',
        <div style={styles.row}>Phone is in {positionButtons}</div>,
        renderSelect('Outcome', 'location', ['fix', 'denied', 'blocked', 'servicesOff', 'hang']),
        renderRow(
          'Clock (UTC)',
          <input
            type="datetime-local"
            value={values.fixedTime.slice(0, 16)}
            onChange={({ target }) => setValues({ fixedTime: target.value && `${target.value}Z` })}
          />,
        ),
      )}
      {renderGroup(
        'Sensors',
        renderSelect('Compass', 'compass', ['working', 'missing', 'silent', 'uncalibrated']),
        renderSlider('Heading', 'headingDeg', 0, 359.5),
        renderSlider('Pitch (−90 is flat)', 'pitchDeg', -90, 90),
        renderSlider('Roll', 'rollDeg', -90, 90),
        renderSelect('iOS true heading accuracy', 'trueHeadingAccuracy', [
          'off',
          'unknown',
          '35',
          '50',
          '180',
        ]),
        renderRow(
          'Interference',
          <input
            type="checkbox"
            checked={values.hasInterference}
            onChange={(event) => setValues({ hasInterference: event.target.checked })}
          />,
        ),
        renderSelect('Camera', 'camera', ['granted', 'denied', 'blocked', 'mountError', 'hang']),
      )}
      {renderGroup(
        'Export',
        renderSelect('Failing step', 'exportFailure', [
          'none',
          'capture',
          'print',
          'printHang',
          'move',
          'share',
        ]),
        renderSelect('Region', 'regionCode', ['GB', 'US']),
        <small>To fail the export record, set Database to writeFailure.</small>,
      )}
    </aside>
  );
}

const styles = {
  panel: { display: 'grid', gap: 10, width: 350, maxHeight: '96vh', overflowY: 'auto' },
  group: {
    display: 'grid',
    gap: 8,
    margin: 0,
    border: 'none',
    borderRadius: 12,
    background: '#FFFFFF',
  },
  legend: { float: 'left', paddingTop: 6, fontWeight: 700, color: '#004080' },
  row: { display: 'flex', alignItems: 'center', justifyContent: 'space-between', gap: 8 },
} satisfies Record<string, CSSProperties>;
