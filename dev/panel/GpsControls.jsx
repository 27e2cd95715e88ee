import { useStore } from 'zustand';

import { formatCoordinates, parseCoordinates } from '../../domain/coordinates';
import { DEFAULT_POSITION } from '../simulator';

const PRESETS = {
  'Off Mud Island': DEFAULT_POSITION,
  'Off Manly Harbour': { ...DEFAULT_POSITION, lat: -27.452, lon: 153.197 },
  'Off Cairns': { ...DEFAULT_POSITION, lat: -16.87, lon: 145.83 },
  'Weak signal': { ...DEFAULT_POSITION, accuracyM: 240 },
  'No fix': null,
};

/** Moves the simulated GPS. */
export default function GpsControls({ simulator }) {
  const position = useStore(simulator, (state) => state.position);

  function moveToTypedPosition({ target }) {
    const { lat, lon, error } = parseCoordinates(target.value);
    if (!error) simulator.setState({ position: { ...DEFAULT_POSITION, lat, lon } });
  }

  return (
    <fieldset>
      <legend>GPS</legend>
      <p>{position ? formatCoordinates(position) : 'No fix'}</p>
      {Object.entries(PRESETS).map(([label, preset]) => (
        <button key={label} onClick={() => simulator.setState({ position: preset })}>
          {label}
        </button>
      ))}
      <input aria-label="Move GPS to" placeholder="-27.4, 153.2" onChange={moveToTypedPosition} />
    </fieldset>
  );
}
