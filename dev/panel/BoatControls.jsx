import { useEffect, useState } from 'react';

import { useStores } from '../../context/AppContext';
import { moveBoat } from '../moveBoat';

const SPEED_MPS = 9.4;
const STEP_INTERVAL_MS = 500;
const TIME_FACTORS = { Stopped: 0, 'Real time': 1, '10 times faster': 10, '60 times faster': 60 };

/** Runs a simulated boat at about 18 knots, towards the course's target if there is one. */
export default function BoatControls({ simulator }) {
  const courseStore = useStores().course;
  const [timeFactor, setTimeFactor] = useState(0);

  useEffect(() => {
    if (timeFactor === 0) return undefined;
    const updatePosition = (update) =>
      simulator.setState(({ position }) => ({ position: position && update(position) }));
    const seconds = (STEP_INTERVAL_MS / 1000) * timeFactor;
    const intervalId = setInterval(() => {
      const target = courseStore.getState().course?.target;
      updatePosition((position) => moveBoat(position, { target, speedMps: SPEED_MPS, seconds }));
    }, STEP_INTERVAL_MS);
    return () => {
      clearInterval(intervalId);
      updatePosition((position) => ({ ...position, speedMps: 0 }));
    };
  }, [courseStore, simulator, timeFactor]);

  return (
    <fieldset>
      <legend>Boat</legend>
      <label>
        Run the boat
        <select value={timeFactor} onChange={({ target }) => setTimeFactor(Number(target.value))}>
          {Object.entries(TIME_FACTORS).map(([label, factor]) => (
            <option key={label} value={factor}>
              {label}
            </option>
          ))}
        </select>
      </label>
      <p>It steers for the active course, or else holds its heading.</p>
    </fieldset>
  );
}
